import { useTranslation } from 'react-i18next';

import { useProvinces } from '@/lib/api/postalCodes';

import { PickerSheet } from '../form/PickerSheet';
import { OptionsFallback } from './OptionsFallback';

/** Empty strings until chosen. */
export type Region = { province: string; district: string };

export type RegionPicker = keyof Region;

type Props = {
  value: Region;
  /** Called only for a different choice. A new province comes with an empty district. */
  onChange: (region: Region) => void;
  openPicker: RegionPicker | null;
  setOpenPicker: (picker: RegionPicker | null) => void;
};

const toOption = (name: string) => ({ value: name, label: name });

/** Pickers for a province and one of its districts. Choosing the first opens the second. */
export function RegionSheets({ value, onChange, openPicker, setOpenPicker }: Props) {
  const { t } = useTranslation();
  const { province, district } = value;
  const provincesQuery = useProvinces();
  const districts = provincesQuery.data?.find(({ name }) => name === province)?.districts;
  const sheetProps = {
    onClose: () => setOpenPicker(null),
    fallback: <OptionsFallback query={provincesQuery} />,
  };

  return (
    <>
      <PickerSheet
        {...sheetProps}
        isOpen={openPicker === 'province'}
        title={t('address.province')}
        options={provincesQuery.data?.map(({ name }) => toOption(name))}
        value={province}
        onChange={(name) => {
          if (name !== province) onChange({ province: name, district: '' });
          setOpenPicker('district');
        }}
      />
      <PickerSheet
        {...sheetProps}
        isOpen={openPicker === 'district'}
        title={t('address.district')}
        options={districts?.map(toOption)}
        value={district}
        onChange={(name) => {
          if (name !== district) onChange({ province, district: name });
        }}
      />
    </>
  );
}
