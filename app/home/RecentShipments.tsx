import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Section';
import { ShipmentCard } from '@/components/shipment/ShipmentCard';
import { useTrackingResults } from '@/lib/api/tracking';
import { useRecentNumbersStore } from '@/lib/tracking/recentNumbersStore';

const MAX_CARD_COUNT = 3;

/** A guest's latest lookups with their live status. */
export function RecentShipments() {
  const { t } = useTranslation();
  const recentNumbers = useRecentNumbersStore((state) => state.recentNumbers);
  const { data: results = [] } = useTrackingResults(recentNumbers.slice(0, MAX_CARD_COUNT));
  if (results.length === 0) return null;

  return (
    <Section title={t('home.recentlyTracked')}>
      {results.map(
        ({ trackingNo, shipment }) =>
          shipment && <ShipmentCard key={trackingNo} shipment={shipment} />,
      )}
    </Section>
  );
}
