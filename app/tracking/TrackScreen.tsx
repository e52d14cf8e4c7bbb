import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { useTrackingResults } from '@/lib/api/tracking';
import { useTrackingInputStore } from '@/lib/tracking/trackingInputStore';
import { isTrackingNumber } from '@/lib/tracking/trackingNumbers';

import { RecentNumbers } from './RecentNumbers';
import { TrackingForm } from './TrackingForm';
import { TrackingResults } from './TrackingResults';

export function TrackScreen() {
  const { t } = useTranslation();
  const entries = useTrackingInputStore((state) => state.submittedEntries);
  const resultsQuery = useTrackingResults(entries.filter(isTrackingNumber));
  const { isEnabled, refetch, dataUpdatedAt } = resultsQuery;

  return (
    <Screen
      title={t('tracking.title')}
      updatedAt={dataUpdatedAt}
      onRefresh={async () => isEnabled && refetch()}
    >
      <TrackingForm onSubmitUnchanged={() => isEnabled && void refetch()} />
      {entries.length > 0 ? (
        <TrackingResults entries={entries} query={resultsQuery} />
      ) : (
        <RecentNumbers />
      )}
    </Screen>
  );
}
