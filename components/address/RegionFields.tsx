import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProvinces } from '@/lib/api/postalCodes';

import { estimateSelectWidth, FieldCell, FieldRow } from '../form/FieldRow';
import { SelectField } from '../form/PickerField';
import { PickerSheet } from '../form/PickerSheet';
import { OptionsFallback } from './OptionsFallback';

/** Empty strings until chosen. */
export type Region = { province: string; district: string };

type Props = {
  value: Region;
  /** Called only for a different choice. A new province comes with an empty district. */
  onChange: (region: Region) => void;
  errors?: Partial<Region>;
};

const toOption = (name: string) => ({ value: name, label: name });

/** Pickers for a province and one of its districts. Choosing the first opens the second. */
export function RegionFields({ value: { province, district }, onChange, errors }: Props) {
  const { t } = useTranslation();
  const provincesQuery = useProvinces();
  const [openPicker, setOpenPicker] = useState<keyof Region | null>(null);
  const districts = provincesQuery.data?.find(({ name }) => name === province)?.districts;
  const minWidth = estimateSelectWidth([province, district, t('common.choose')]);
  const sheetProps = {
    onClose: () => setOpenPicker(null),
    fallback: <OptionsFallback query={provincesQuery} />,
  };

  return (
    <>
      <FieldRow>
        <FieldCell minWidth={minWidth}>
          <SelectField
            label={t('address.province')}
            valueLabel={province}
            error={errors?.province}
            onPress={() => setOpenPicker('province')}
          />
        </FieldCell>
        <FieldCell minWidth={minWidth}>
          <SelectField
            label={t('address.district')}
            valueLabel={district}
            error={province ? errors?.district : undefined}
            disabled={!province}
            onPress={() => setOpenPicker('district')}
          />
        </FieldCell>
      </FieldRow>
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
