import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { SearchIllustration } from '@/components/illustrations/SearchIllustration';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useShareShipment } from '@/components/shipment/useShareShipment';
import { DetailSkeleton } from '@/components/Skeleton';
import { useArchive } from '@/lib/api/archive';
import { useTrackingResults } from '@/lib/api/tracking';

import { AddToArchiveButton, SavedEntryActions } from './ArchiveActions';
import { getNotFoundReason } from './getNotFoundReason';
import { ShipmentHero } from './ShipmentHero';
import { ShipmentHistory } from './ShipmentHistory';

export function ShipmentDetailScreen({ route, navigation }: ScreenProps<'ShipmentDetail'>) {
  const { t } = useTranslation();
  // A link may have been retyped in lower case.
  const trackingNo = route.params.trackingNo.toUpperCase();
  const resultsQuery = useTrackingResults([trackingNo]);
  const shareShipment = useShareShipment();
  const shipment = resultsQuery.data?.[0]?.shipment;
  const archiveEntry = useArchive().data?.find((entry) => entry.trackingNo === trackingNo);
  const archiveActions = archiveEntry ? (
    <SavedEntryActions entry={archiveEntry} />
  ) : (
    <AddToArchiveButton trackingNo={trackingNo} />
  );

  return (
    <Screen
      title={t('tracking.shipmentTitle')}
      updatedAt={resultsQuery.dataUpdatedAt}
      onRefresh={resultsQuery.refetch}
      footer={shipment && archiveActions}
      actions={
        shipment && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareShipment(trackingNo)}
          />
        )
      }
    >
      <QueryView query={resultsQuery} skeleton={<DetailSkeleton />}>
        {() =>
          shipment ? (
            <>
              <ShipmentHero shipment={shipment} label={archiveEntry?.label} />
              <ShipmentHistory shipment={shipment} />
            </>
          ) : (
            <EmptyState
              illustration={<SearchIllustration />}
              title={t('tracking.notFound')}
              message={`${trackingNo}\n${t(`tracking.notFoundHint.${getNotFoundReason(trackingNo)}`)}`}
              action={{
                label: t('tracking.trackAnother'),
                onPress: () => navigation.popTo('Track'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
