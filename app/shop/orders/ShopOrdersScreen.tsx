import { useTranslation } from 'react-i18next';

import { List } from '@/components/List';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { useShopOrders } from '@/lib/api/shopOrders';

import { BrowseShopState } from '../BrowseShopState';
import { ShopOrderCard } from './ShopOrderCard';

export function ShopOrdersScreen() {
  const { t } = useTranslation();
  const ordersQuery = useShopOrders();
  return (
    <Screen
      title={t('shop.ordersTitle')}
      isScrollable={false}
      updatedAt={ordersQuery.dataUpdatedAt}
    >
      <List
        data={ordersQuery.data}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => <ShopOrderCard order={item} />}
        onRefresh={ordersQuery.refetch}
        nextPageQuery={ordersQuery}
        fallback={
          ordersQuery.data ? (
            <BrowseShopState
              title={t('shop.ordersEmptyTitle')}
              message={t('shop.ordersEmptyMessage')}
            />
          ) : (
            <QueryFallback query={ordersQuery} skeleton={<CardListSkeleton />} />
          )
        }
      />
    </Screen>
  );
}
