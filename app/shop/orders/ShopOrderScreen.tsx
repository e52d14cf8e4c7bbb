import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchIllustration } from '@/components/illustrations/SearchIllustration';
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
  const [isPaying, setIsPaying] = useState(false);
  const order = orderQuery.data;
  const trackingNo = order?.trackingNo;

  const footer =
    order?.status === 'pending_payment' ? (
      <Button
        requiresConnection
        icon="lock-closed"
        label={t('shop.payNow')}
        onPress={() => setIsPaying(true)}
      />
    ) : (
      trackingNo && (
        <Button
          icon="cube"
          label={t('shop.track')}
          onPress={() => navigation.navigate('ShipmentDetail', { trackingNo })}
        />
      )
    );

  return (
    <Screen
      title={t('shop.orderTitle')}
      updatedAt={orderQuery.dataUpdatedAt}
      onRefresh={orderQuery.refetch}
      footer={footer}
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
      <OrderPaymentSheet order={isPaying ? order : undefined} onClose={() => setIsPaying(false)} />
    </Screen>
  );
}
