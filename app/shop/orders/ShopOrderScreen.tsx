import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchIllustration } from '@/components/illustrations/SearchIllustration';
import { PayButton } from '@/components/payment/PayButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { DetailSkeleton } from '@/components/Skeleton';
import { isNotFoundError } from '@/lib/api/errors';
import { useShopOrder } from '@/lib/api/shopOrders';

import { OrderPaymentSheet } from '../OrderPaymentSheet';
import { OrderDetails } from './OrderDetails';

export function ShopOrderScreen({ route, navigation }: ScreenProps<'ShopOrder'>) {
  const { t } = useTranslation();
  const orderQuery = useShopOrder(route.params.orderId);
  const order = orderQuery.data;

  const renderAction = () => {
    if (order?.status === 'pending_payment') {
      return (
        <PayButton
          amount={order.total}
          renderSheet={({ isOpen, onClose }) => (
            <OrderPaymentSheet order={isOpen ? order : undefined} onClose={onClose} />
          )}
        />
      );
    }
    const trackingNo = order?.trackingNo;
    if (!trackingNo) return null;
    return (
      <Button
        icon="cube"
        label={t('shop.track')}
        onPress={() => navigation.navigate('ShipmentDetail', { trackingNo })}
      />
    );
  };

  return (
    <Screen
      title={t('shop.orderTitle')}
      updatedAt={orderQuery.dataUpdatedAt}
      onRefresh={orderQuery.refetch}
      footer={renderAction()}
    >
      {isNotFoundError(orderQuery.error) ? (
        <EmptyState
          illustration={<SearchIllustration />}
          title={t('shop.orderNotFoundTitle')}
          message={t('common.unknownLinkMessage')}
          action={{ label: t('shop.ordersTitle'), onPress: () => navigation.popTo('ShopOrders') }}
        />
      ) : (
        <QueryView query={orderQuery} skeleton={<DetailSkeleton />}>
          {(loadedOrder) => <OrderDetails order={loadedOrder} />}
        </QueryView>
      )}
    </Screen>
  );
}
