import { useTranslation } from 'react-i18next';

import { copyText } from '@/components/copyText';
import { HeroCard } from '@/components/HeroCard';
import { IconButton } from '@/components/IconButton';
import { PickupCodeButton } from '@/components/lockers/PickupCodeButton';
import { formatRoute } from '@/components/shipment/ShipmentCard';
import { ShipmentProgress } from '@/components/shipment/ShipmentProgress';
import { isOnTheWay } from '@/components/shipment/statusAppearance';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Shipment } from '@/lib/api/tracking';
import { useFormat } from '@/lib/format/useFormat';

/** When the shipment is expected, or when it reached its current status. */
function useTimingText({ status, estimatedDeliveryDate, lastUpdate }: Shipment): string {
  const { t } = useTranslation();
  const { today, formatRecentTime, formatWeekdayDate } = useFormat();
  const isAwaited = isOnTheWay(status) && status !== 'in_locker';

  // An estimate that has passed would only mislead.
  if (!isAwaited || !estimatedDeliveryDate || estimatedDeliveryDate < today) {
    return t('tracking.lastUpdate', { time: formatRecentTime(lastUpdate) });
  }
  return estimatedDeliveryDate === today
    ? t('tracking.expectedToday')
    : t('tracking.expectedOn', { date: formatWeekdayDate(estimatedDeliveryDate) });
}

export function ShipmentHero({ shipment, label }: { shipment: Shipment; label?: string | null }) {
  const { t } = useTranslation();
  const timingText = useTimingText(shipment);
  const route = formatRoute(shipment);

  return (
    <HeroCard>
      <Column gap="xxs">
        {label ? (
          <Text variant="small" color="onHeroSecondary">
            {label}
          </Text>
        ) : null}
        <Text role="heading" aria-live="polite" variant="title" color="onHero">
          {t(`tracking.status.${shipment.status}`)}
        </Text>
        <Text variant="small" color="onHero">
          {timingText}
        </Text>
      </Column>
      <ShipmentProgress isOnHero status={shipment.status} />
      <Row gap="sm">
        <Column fill>
          <Text isUnbreakable variant="bodyStrong" color="onHero">
            {shipment.trackingNo}
          </Text>
          {route && (
            <Text variant="caption" color="onHeroSecondary">
              {route}
            </Text>
          )}
        </Column>
        <IconButton
          icon="copy-outline"
          variant="onHero"
          label={t('tracking.copyNumber')}
          onPress={() => copyText(shipment.trackingNo)}
        />
      </Row>
      {shipment.status === 'in_locker' && <PickupCodeButton trackingNo={shipment.trackingNo} />}
    </HeroCard>
  );
}
