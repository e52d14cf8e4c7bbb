import { useTranslation } from 'react-i18next';

import { BarcodePanel } from '@/components/barcode/BarcodePanel';
import { useRaisedBrightness } from '@/components/barcode/useRaisedBrightness';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useShareShipment } from '@/components/shipment/useShareShipment';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/Toast';
import { useShareLabel, type Consignment } from '@/lib/api/consignments';
import { useFormat } from '@/lib/format/useFormat';

type Props = { consignment: Consignment; barcode: string };

/** What the counter or the courier scans, and the ways to share it. */
export function BarcodeCard({ consignment, barcode }: Props) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const shareShipment = useShareShipment();
  const labelMutation = useShareLabel(consignment);
  useRaisedBrightness();

  return (
    <Card>
      <BarcodePanel value={barcode} label={t('consignments.detail.barcode', { barcode })} />
      <Column align="center">
        <Text selectable isUnbreakable variant="heading" align="center">
          {barcode}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('consignments.detail.validUntil', { time: formatDayAndTime(consignment.expiresAt) })}
        </Text>
      </Column>
      <Row wrap gap="sm">
        <Button
          fill
          requiresConnection
          variant="secondary"
          size="small"
          icon="print-outline"
          label={t('consignments.detail.label')}
          isLoading={labelMutation.isPending}
          onPress={() =>
            labelMutation.mutate(undefined, { onError: (error) => showErrorToast(error) })
          }
        />
        <Button
          fill
          variant="secondary"
          size="small"
          icon="share-outline"
          label={t('consignments.detail.shareLink')}
          onPress={() => shareShipment(barcode)}
        />
      </Row>
    </Card>
  );
}
