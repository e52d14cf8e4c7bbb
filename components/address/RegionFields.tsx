import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { estimateSelectWidth, FieldCell, FieldRow } from '../form/FieldRow';
import { SelectField } from '../form/PickerField';
import { RegionSheets, type Region, type RegionPicker } from './RegionSheets';

type Props = { value: Region; onChange: (region: Region) => void; errors: Partial<Region> };

export function RegionFields({ value, onChange, errors }: Props) {
  const { t } = useTranslation();
  const { province, district } = value;
  const [openPicker, setOpenPicker] = useState<RegionPicker | null>(null);
  const minWidth = estimateSelectWidth([province, district, t('common.choose')]);

  return (
    <>
      <FieldRow>
        <FieldCell minWidth={minWidth}>
          <SelectField
            label={t('address.province')}
            valueLabel={province}
            error={errors.province}
            onPress={() => setOpenPicker('province')}
          />
        </FieldCell>
        <FieldCell minWidth={minWidth}>
          <SelectField
            label={t('address.district')}
            valueLabel={district}
            error={province ? errors.district : undefined}
            disabled={!province}
            onPress={() => setOpenPicker('district')}
          />
        </FieldCell>
      </FieldRow>
      <RegionSheets
        value={value}
        onChange={onChange}
        openPicker={openPicker}
        setOpenPicker={setOpenPicker}
      />
    </>
  );
}
