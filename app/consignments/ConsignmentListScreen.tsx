import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ParcelIllustration } from '@/components/illustrations/ParcelIllustration';
import { List } from '@/components/List';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { useConsignments } from '@/lib/api/consignments';
import { useCountries } from '@/lib/api/postalCodes';
import { useFollowedShipments } from '@/lib/realtime/followedShipments';

import { ConsignmentCard } from './ConsignmentCard';

export function ConsignmentListScreen({ navigation }: ScreenProps<'Consignments'>) {
  const { t } = useTranslation();
  const query = useConsignments();
  // Cards name their country; loading the names now saves a second round of requests.
  useCountries();
  const openConsignments = query.data?.filter(({ closedAt }) => !closedAt) ?? [];
  useFollowedShipments(openConsignments.flatMap(({ barcode }) => barcode ?? []));

  return (
    <Screen
      title={t('consignments.list.title')}
      isScrollable={false}
      updatedAt={query.dataUpdatedAt}
      footer={
        query.data && (
          <Button
            icon="add"
            label={t('consignments.list.send')}
            onPress={() => navigation.navigate('SendParcel')}
          />
        )
      }
    >
      <List
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ConsignmentCard consignment={item} />}
        onRefresh={query.refetch}
        nextPageQuery={query}
        fallback={
          <QueryView query={query} skeleton={<CardListSkeleton />}>
            {() => (
              <EmptyState
                illustration={<ParcelIllustration />}
                title={t('consignments.list.emptyTitle')}
                message={t('consignments.list.emptyMessage')}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
