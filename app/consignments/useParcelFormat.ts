import { useTranslation } from 'react-i18next';

import type { Consignment } from '@/lib/api/consignments';
import { useFormat } from '@/lib/format/useFormat';
import { DIMENSIONS } from '@/lib/parcel/parcelForm';

export function useParcelFormat() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return {
    formatWeight: (weightKg: number) => `${formatNumber(weightKg)} ${t('fees.kg')}`,
    formatSize: (dims: Consignment['dims']) =>
      `${DIMENSIONS.map((dimension) => formatNumber(dims[dimension])).join(' × ')} ${t('fees.cm')}`,
  };
}
