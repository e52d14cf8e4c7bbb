import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProvinceCodes } from '@/lib/api/postalCodes';

import { useGroupField } from '../form/fieldGroup';
import { FocusTarget } from '../form/FocusTarget';
import type { FormControlProps } from '../form/FormTextField';
import { SelectField } from '../form/PickerField';
import { PickerSheet } from '../form/PickerSheet';
import { OptionsFallback } from './OptionsFallback';
import { RegionFields } from './RegionFields';
import type { Region } from './RegionSheets';

/** Province, district and neighbourhood: each choice opens the next, and the last sets the code. */
export function DomesticPlaceFields<Values extends FieldValues, Output>(
  group: FormControlProps<Values, Output>,
) {
  const { t } = useTranslation();
  const { focusRef: provinceRef, ...province } = useGroupField(group, 'province');
  const { focusRef: districtRef, ...district } = useGroupField(group, 'district');
  const { focusRef: neighbourhoodRef, ...neighbourhood } = useGroupField(group, 'neighbourhood');
  const postalCode = useGroupField(group, 'postalCode');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A prefilled address needs no list. A new province's loads while its district is being chosen.
  const needsCodes = isPickerOpen || district.value === '';
  const codesQuery = useProvinceCodes(needsCodes ? province.value : '');
  const codes = codesQuery.data && (codesQuery.data[district.value] ?? {});

  const setNeighbourhood = (name: string) => {
    neighbourhood.setValue(name);
    postalCode.setValue(codes?.[name] ?? '');
  };

  const setRegion = (region: Region) => {
    province.setValue(region.province);
    district.setValue(region.district);
    setNeighbourhood('');
    setIsPickerOpen(region.district !== '');
  };

  return (
    <>
      <FocusTarget ref={province.value ? districtRef : provinceRef}>
        <RegionFields
          value={{ province: province.value, district: district.value }}
          errors={{ province: province.error, district: district.error }}
          onChange={setRegion}
        />
      </FocusTarget>
      <FocusTarget ref={neighbourhoodRef}>
        <SelectField
          label={t('address.neighbourhood')}
          valueLabel={neighbourhood.value}
          hint={
            postalCode.value ? t('address.postalCodeIs', { code: postalCode.value }) : undefined
          }
          error={district.value ? (neighbourhood.error ?? postalCode.error) : undefined}
          disabled={!district.value}
          onPress={() => setIsPickerOpen(true)}
        />
      </FocusTarget>
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('address.neighbourhood')}
        options={
          codes &&
          Object.entries(codes).map(([name, code]) => ({
            value: name,
            label: name,
            description: code,
          }))
        }
        fallback={<OptionsFallback query={codesQuery} />}
        value={neighbourhood.value}
        onChange={setNeighbourhood}
      />
    </>
  );
}
