import { useTranslation } from 'react-i18next';

import { OptionsFallback } from '@/components/address/OptionsFallback';
import { PickerSheet } from '@/components/form/PickerSheet';
import { useProvinces } from '@/lib/api/postalCodes';
import type { ProvinceCentre } from '@/lib/servicePoints/mapProvinceStore';

type Props = {
  selectedName?: string;
  onChange: (province: ProvinceCentre) => void;
  onClose: () => void;
};

/** Open while it is mounted, so that the provinces load only when needed. */
export function ProvinceSheet({ selectedName, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const query = useProvinces();

  const selectProvince = (name: string) => {
    const province = query.data?.find((candidate) => candidate.name === name);
    if (province) onChange({ name, lat: province.lat, lng: province.lng });
  };

  return (
    <PickerSheet
      isOpen
      title={t('servicePoints.chooseProvince')}
      options={query.data?.map(({ name }) => ({ value: name, label: name }))}
      fallback={<OptionsFallback query={query} />}
      value={selectedName}
      onChange={selectProvince}
      onClose={onClose}
    />
  );
}
