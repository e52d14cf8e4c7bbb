import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { appearanceByStatus } from '@/components/shipment/statusAppearance';
import { Timeline, type TimelineEntry } from '@/components/Timeline';
import type { Shipment } from '@/lib/api/tracking';
import { useFormat } from '@/lib/format/useFormat';

export function ShipmentHistory({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const entries = shipment.events.map((event, index): TimelineEntry => ({
    title: event.description,
    detail: [formatDateTime(event.time), event.place].filter(Boolean).join(' · '),
    state: index === 0 ? 'current' : 'past',
  }));

  return (
    <Section title={t('tracking.history')}>
      {entries.length > 0 ? (
        <Timeline entries={entries} tone={appearanceByStatus[shipment.status].tone} />
      ) : (
        <Notice message={t('tracking.noEvents')} />
      )}
    </Section>
  );
}
