import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/EmptyState';
import { SearchIllustration } from '@/components/illustrations/SearchIllustration';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { DetailSkeleton } from '@/components/Skeleton';
import { useConsignment } from '@/lib/api/consignments';
import { isNotFoundError } from '@/lib/api/errors';
import { useCountries } from '@/lib/api/postalCodes';
import { useFollowedShipments } from '@/lib/realtime/followedShipments';

import { ConsignmentDetails } from './ConsignmentDetails';
import { PrimaryAction } from './PrimaryAction';

export function ConsignmentDetailScreen({ route, navigation }: ScreenProps<'ConsignmentDetail'>) {
  const { t } = useTranslation();
  const { consignmentId, isNew = false } = route.params;
  const query = useConsignment(consignmentId);
  const { data: consignment, error } = query;
  // A foreign address names its country; loading the names now saves a second round of requests.
  useCountries();
  useFollowedShipments(consignment?.barcode ? [consignment.barcode] : []);

  return (
    <Screen
      title={t(`consignments.kinds.${consignment?.kind ?? 'unknown'}`)}
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={consignment && <PrimaryAction consignment={consignment} />}
    >
      {isNotFoundError(error) ? (
        <EmptyState
          illustration={<SearchIllustration />}
          title={t('consignments.detail.notFoundTitle')}
          message={t('common.unknownLinkMessage')}
          action={{
            label: t('consignments.list.title'),
            onPress: () => navigation.popTo('Consignments'),
          }}
        />
      ) : (
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {(loaded) => <ConsignmentDetails consignment={loaded} isNew={isNew} />}
        </QueryView>
      )}
    </Screen>
  );
}
