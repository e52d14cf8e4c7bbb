import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Shipment } from '@/lib/api/tracking';
import { useFormat } from '@/lib/format/useFormat';

import { Badge } from '../Badge';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Text } from '../Text';
import type { TouchableProps } from '../Touchable';
import { ShipmentProgress } from './ShipmentProgress';
import { appearanceByStatus } from './statusAppearance';

/** "Ankara → İstanbul", if the operator supplied both ends. */
export function formatRoute({ origin, destination }: Shipment): string | undefined {
  return origin && destination ? `${origin} → ${destination}` : undefined;
}

type Props = Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  shipment: Shipment;
  /** The member's own name for the shipment. */
  label?: string | null;
};

/** A shipment's status at a glance. Opens its detail. */
export function ShipmentCard({ shipment, label, ...accessibilityProps }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const navigation = useNavigation();
  const { trackingNo, status, events } = shipment;
  const { icon, tone } = appearanceByStatus[status];
  const statusLabel = t(`tracking.shortStatus.${status}`);
  const [latestEvent] = events;
  // The place says more than a description that only repeats the badge.
  const eventText =
    latestEvent?.description === statusLabel ? latestEvent.place : latestEvent?.description;

  return (
    <Card
      onPress={() => navigation.navigate('ShipmentDetail', { trackingNo })}
      {...accessibilityProps}
    >
      <CardHeader
        icon={icon}
        tone={tone}
        title={label ?? trackingNo}
        subtitle={label ? trackingNo : formatRoute(shipment)}
        trailing={<Badge tone={tone} label={statusLabel} />}
      />
      <ShipmentProgress status={status} />
      {latestEvent && (
        <Text variant="caption" color="textSecondary">
          {`${eventText} · ${formatDateTime(latestEvent.time)}`}
        </Text>
      )}
    </Card>
  );
}
