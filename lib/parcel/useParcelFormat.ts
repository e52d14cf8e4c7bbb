import { useTranslation } from 'react-i18next';

import type { Consignment } from '@/lib/api/consignments';
import type { FeeEstimate } from '@/lib/api/fees';
import { useFormat } from '@/lib/format/useFormat';

import { DIMENSIONS } from './parcelForm';

const formatRange = (start: string, end: string, separator: string) =>
  start === end ? start : `${start}${separator}${end}`;

export function useParcelFormat() {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  return {
    formatWeight: (weightKg: number) => `${formatNumber(weightKg)} ${t('fees.kg')}`,
    formatSize: (dims: Consignment['dims']) =>
      `${DIMENSIONS.map((dimension) => formatNumber(dims[dimension])).join(' × ')} ${t('fees.cm')}`,
    formatDeliveryDays: ({ etaDaysMin, etaDaysMax }: FeeEstimate) =>
      t('fees.businessDays', {
        count: etaDaysMax,
        range: formatRange(String(etaDaysMin), String(etaDaysMax), '–'),
      }),
    formatDeliveryDates: ({ etaDateMin, etaDateMax }: FeeEstimate) =>
      formatRange(formatDate(etaDateMin), formatDate(etaDateMax), ' – '),
  };
}
