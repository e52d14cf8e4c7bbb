import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Separator } from '@/components/Separator';
import { SummaryRow } from '@/components/SummaryRow';
import type { Consignment } from '@/lib/api/consignments';
import { useFormat } from '@/lib/format/useFormat';
import { useParcelFormat } from '@/lib/parcel/useParcelFormat';

export function ParcelSummary({ consignment }: { consignment: Consignment }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatWeight, formatSize } = useParcelFormat();
  const { kind, status, contentDesc, declaredValue, postageFee, pickupFee } = consignment;
  const isDueAtBranch = kind === 'pre_acceptance' && status === 'submitted';

  return (
    <Card>
      <SummaryRow label={t('fees.weight')} value={formatWeight(consignment.weightKg)} />
      <SummaryRow label={t('fees.size')} value={formatSize(consignment.dims)} />
      {contentDesc ? <SummaryRow label={t('consignments.content')} value={contentDesc} /> : null}
      {declaredValue ? (
        <SummaryRow label={t('consignments.declaredValue')} value={formatMoney(declaredValue)} />
      ) : null}
      <Separator />
      {pickupFee ? (
        <>
          <SummaryRow label={t('consignments.postage')} value={formatMoney(postageFee)} />
          <SummaryRow label={t('consignments.pickupFee')} value={formatMoney(pickupFee)} />
        </>
      ) : null}
      <SummaryRow
        isTotal
        label={t(isDueAtBranch ? 'consignments.dueAtBranch' : 'common.total')}
        value={formatMoney(consignment.fee)}
      />
    </Card>
  );
}
