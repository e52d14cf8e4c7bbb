import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { LockerParcel } from '@/lib/api/lockerParcels';
import { useFormat } from '@/lib/format/useFormat';
import { useNow } from '@/lib/format/useNow';
import { formatTimeLeft, getCurrentStatus, isReady } from '@/lib/lockers/expiry';
import { createThemedStyles, radius, sizes, space } from '@/theme';

import { appearanceByStatus } from './statusAppearance';
import { useParcelLabel } from './useParcelLabel';

export function LockerParcelCard({ parcel }: { parcel: LockerParcel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormat();
  const navigation = useNavigation();
  const { trackingNo, locker, expiresAt, updatedAt } = parcel;
  const label = useParcelLabel(trackingNo);
  const now = useNow();
  const status = getCurrentStatus(parcel, now);
  const { icon, tone } = appearanceByStatus[status];
  // The server may not have recorded the expiry yet.
  const statusTime = (status === 'expired_returned' && expiresAt) || updatedAt;

  return (
    <Card onPress={() => navigation.navigate('LockerParcel', { trackingNo })}>
      <CardHeader
        icon={icon}
        tone={tone}
        title={label ?? trackingNo}
        subtitle={t('lockers.lockerName', { name: locker.name })}
      />
      <Row wrap gap="xs" justify="space-between">
        <Badge tone={tone} label={t(`lockers.shortStatus.${status}`)} />
        {isReady(parcel, now) ? (
          <Text variant="captionStrong" color="warning">
            {formatTimeLeft(t, parcel.expiresAt, now)}
          </Text>
        ) : (
          <Text variant="caption" color="textSecondary">
            {formatDateTime(statusTime)}
          </Text>
        )}
      </Row>
      {/* Not a Button: the whole card is one, and buttons cannot nest. */}
      {status === 'ready' && (
        <Row gap="sm" justify="center" style={styles.action}>
          <Icon name="qr-code" size={20} color="onAccent" />
          <Text variant="smallStrong" color="onAccent">
            {t('lockers.showCode')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    minHeight: sizes.touchTarget,
    padding: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
