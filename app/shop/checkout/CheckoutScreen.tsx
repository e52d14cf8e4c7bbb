import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { useBasket } from '@/lib/api/basket';
import { useProvinces } from '@/lib/api/postalCodes';
import { useSavedRecipients } from '@/lib/api/savedItems';
import { useShopOrders } from '@/lib/api/shopOrders';
import { useHasSettled } from '@/lib/api/useHasSettled';

import { StampIllustration } from '../StampIllustration';
import { CheckoutForm } from './CheckoutForm';

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const basketQuery = useBasket();
  // The latest order only suggests an address, so the form also opens if it fails to load.
  const ordersQuery = useShopOrders();
  const hasOrdersSettled = useHasSettled(ordersQuery);
  // The address fields need these, and mount only once the basket has loaded.
  useSavedRecipients();
  useProvinces();
  const basket = basketQuery.data;

  if (basket?.canCheckOut && hasOrdersSettled) {
    return (
      <CheckoutForm basket={basket} previousAddress={ordersQuery.data?.[0]?.address ?? undefined} />
    );
  }
  return (
    <Screen title={t('shop.checkoutTitle')}>
      {basket && !basket.canCheckOut ? (
        <EmptyState
          illustration={<StampIllustration />}
          title={t(basket.itemCount > 0 ? 'shop.basketChangedTitle' : 'shop.basketEmptyTitle')}
          message={t(basket.itemCount > 0 ? 'shop.basketBlocked' : 'shop.basketEmptyMessage')}
          action={{ label: t('shop.viewBasket'), onPress: () => navigation.popTo('Basket') }}
        />
      ) : (
        <QueryFallback query={basketQuery} skeleton={<CardListSkeleton count={2} />} />
      )}
    </Screen>
  );
}
