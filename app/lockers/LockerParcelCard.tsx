import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { LockerParcel } from '@/lib/api/lockerParcels';
import { useFormat } from '@/lib/format/useFormat';
import { useNow } from '@/lib/format/useNow';
import { formatTimeLeft, getCurrentStatus, isReady } from '@/lib/lockers/expiry';

import { appearanceByStatus } from './statusAppearance';
import { useParcelLabel } from './useParcelLabel';

export function LockerParcelCard({ parcel }: { parcel: LockerParcel }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const navigation = useNavigation();
  const { trackingNo, locker, updatedAt } = parcel;
  const label = useParcelLabel(trackingNo);
  const now = useNow();
  const status = getCurrentStatus(parcel, now);
  const { icon, tone } = appearanceByStatus[status];

  return (
    <Card onPress={() => navigation.navigate('LockerParcel', { trackingNo })}>
      <CardHeader
        icon={icon}
        tone={tone}
        title={t('lockers.lockerName', { name: locker.name })}
        subtitle={label ?? trackingNo}
        trailing={<Badge tone={tone} label={t(`lockers.shortStatus.${status}`)} />}
      />
      {isReady(parcel, now) ? (
        <Row wrap gap="sm" justify="space-between">
          <Text variant="captionStrong" color="warning">
            {formatTimeLeft(t, parcel.expiresAt, now)}
          </Text>
          <Text variant="smallStrong" color="brand">
            {t('lockers.showCode')}
          </Text>
        </Row>
      ) : (
        <Text variant="caption" color="textSecondary">
          {`${t(`lockers.status.${status}`)} · ${formatDateTime(updatedAt)}`}
        </Text>
      )}
    </Card>
  );
}
