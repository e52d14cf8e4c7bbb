import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { BarcodePanel } from '@/components/barcode/BarcodePanel';
import { useRaisedBrightness } from '@/components/barcode/useRaisedBrightness';
import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/format/useFormat';
import { formatTimeLeft } from '@/lib/lockers/expiry';
import type { Pickup } from '@/lib/lockers/pickupStore';
import { useIsShortScreen } from '@/theme';

type Props = { pickup: Pickup; expiresAt: string; now: number };

export function PickupCard({ pickup: { code, barcode }, expiresAt, now }: Props) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const isShortScreen = useIsShortScreen();
  useRaisedBrightness();

  return (
    <Card style={styles.card}>
      {/* A short screen needs the room to keep the digits in view. */}
      {!isShortScreen && (
        <Badge tone="success" icon="checkmark-circle" label={t('lockers.status.ready')} />
      )}
      <BarcodePanel hasQrCode value={barcode} label={t('lockers.barcodeLabel')} />
      <Column
        accessible
        role="group"
        // Spaces make a screen reader say each digit.
        aria-label={`${t('lockers.pickupCode')}: ${[...code].join(' ')}`}
        align="center"
      >
        <Text variant="display" style={styles.code}>
          {`${code.slice(0, 3)} ${code.slice(3)}`}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('lockers.pickupHint')}
        </Text>
      </Column>
      <Column gap="xs" align="center">
        <Badge tone="warning" icon="time" label={formatTimeLeft(t, expiresAt, now)} />
        <Text variant="caption" color="textSecondary" align="center">
          {t('lockers.collectBy', { time: formatRecentTime(expiresAt) })}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  code: { letterSpacing: 3 },
});
