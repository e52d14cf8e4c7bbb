import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { QueryFallback, type QueryState } from '@/components/QueryView';
import { ShipmentCard } from '@/components/shipment/ShipmentCard';
import { CardListSkeleton } from '@/components/Skeleton';
import type { TrackingResult } from '@/lib/api/tracking';
import { addRecentNumbers } from '@/lib/tracking/recentNumbersStore';
import { isTrackingNumber } from '@/lib/tracking/trackingNumbers';

import { getNotFoundReason } from './getNotFoundReason';

type Props = { entries: string[]; query: QueryState<TrackingResult[]> };

/** One card per entry, in input order. */
export function TrackingResults({ entries, query }: Props) {
  const results = query.data;

  useEffect(() => {
    const foundResults = results?.filter(({ shipment }) => shipment !== null) ?? [];
    addRecentNumbers(foundResults.map(({ trackingNo }) => trackingNo));
  }, [results]);

  if (!results && entries.some(isTrackingNumber)) {
    return <QueryFallback query={query} skeleton={<CardListSkeleton count={entries.length} />} />;
  }
  return entries.map((entry) => {
    const shipment = results?.find(({ trackingNo }) => trackingNo === entry)?.shipment;
    return shipment ? (
      <ShipmentCard key={entry} shipment={shipment} />
    ) : (
      <NotFoundCard key={entry} entry={entry} />
    );
  });
}

function NotFoundCard({ entry }: { entry: string }) {
  const { t } = useTranslation();
  return (
    <Card accessible>
      <CardHeader
        icon="help"
        tone="neutral"
        title={entry}
        subtitle={t(`tracking.notFoundHint.${getNotFoundReason(entry)}`)}
        trailing={<Badge tone="neutral" label={t('tracking.notFound')} />}
      />
    </Card>
  );
}
