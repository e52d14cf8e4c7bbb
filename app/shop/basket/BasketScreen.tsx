import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { showErrorToast, showToast } from '@/components/Toast';
import { useBasket, useIsBasketUpdating, useSetBasketQty, type BasketLine } from '@/lib/api/basket';
import { useFormat } from '@/lib/format/useFormat';

import { BrowseShopState } from '../BrowseShopState';
import { PriceSummary } from '../PriceSummary';
import { BasketLineCard } from './BasketLineCard';

export function BasketScreen({ navigation }: ScreenProps<'Basket'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const basketQuery = useBasket();
  const { mutateAsync: setBasketQty } = useSetBasketQty();
  const isUpdating = useIsBasketUpdating();
  const basket = basketQuery.data;

  const changeQty = (productId: string, qty: number) => {
    setBasketQty({ productId, qty }).catch(showErrorToast);
  };
  const removeLine = ({ productId, qty, maxQty }: BasketLine) => {
    const undoAction = {
      label: t('common.undo'),
      onPress: () => changeQty(productId, Math.min(qty, maxQty)),
    };
    setBasketQty({ productId, qty: 0 }).then(
      () =>
        showToast({ message: t('shop.lineRemoved'), action: maxQty > 0 ? undoAction : undefined }),
      showErrorToast,
    );
  };

  const footer = basket?.lines.length ? (
    <Button
      requiresConnection
      label={t('shop.checkOut', { total: formatMoney(basket.total) })}
      disabled={!basket.canCheckOut}
      isLoading={isUpdating}
      onPress={() => navigation.navigate('Checkout')}
    />
  ) : null;

  return (
    <Screen
      title={t('shop.basketTitle')}
      updatedAt={basketQuery.dataUpdatedAt}
      onRefresh={basketQuery.refetch}
      footer={footer}
    >
      <QueryView query={basketQuery} skeleton={<CardListSkeleton />}>
        {({ lines, ...totals }) =>
          lines.length === 0 ? (
            <BrowseShopState
              title={t('shop.basketEmptyTitle')}
              message={t('shop.basketEmptyMessage')}
            />
          ) : (
            <>
              {lines.some((line) => line.qty > line.maxQty) && (
                <Notice tone="warning" message={t('shop.basketBlocked')} />
              )}
              {lines.map((line) => (
                <BasketLineCard
                  key={line.productId}
                  line={line}
                  onChangeQty={(qty) => changeQty(line.productId, qty)}
                  onRemove={() => removeLine(line)}
                />
              ))}
              <PriceSummary totals={totals} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
