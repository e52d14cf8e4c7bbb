import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CountryField } from '@/components/address/CountryField';
import { OptionsFallback } from '@/components/address/OptionsFallback';
import { estimateSelectWidth, FieldCell, FieldRow } from '@/components/form/FieldRow';
import { FocusTarget } from '@/components/form/FocusTarget';
import { FormPickerField } from '@/components/form/PickerField';
import { useCountryName } from '@/lib/address/useCountryName';
import { useProvinces, type Province } from '@/lib/api/postalCodes';

import { toDistrictId, type FeeFormValues } from './feeForm';

/** The name of 51 provinces' central districts, which people call by the province's name. */
const CENTRAL_DISTRICT = 'Merkez';

function listDistrictOptions({ name: province, districts }: Province) {
  return districts.map((district) => ({
    value: toDistrictId(province, district),
    label: district === CENTRAL_DISTRICT ? province : district,
    description: district === CENTRAL_DISTRICT ? district : province,
  }));
}

type Props = { control: Control<FeeFormValues> };

/** One searchable list has every district, so either its name or its province's finds it. */
export function RouteFields({ control }: Props) {
  const { t } = useTranslation();
  const provincesQuery = useProvinces();
  const [scope, originId, destinationId, countryCode] = useWatch({
    control,
    name: ['scope', 'originId', 'destinationId', 'destinationCountry'],
  });
  const countryName = useCountryName(countryCode);
  const options = provincesQuery.data?.flatMap(listDistrictOptions);
  const findLabel = (id: string) => options?.find(({ value }) => value === id)?.label ?? '';
  const destinationLabel = scope === 'domestic' ? findLabel(destinationId) : countryName;
  const minWidth = estimateSelectWidth([findLabel(originId), destinationLabel, t('common.choose')]);
  const pickerProps = { control, options, fallback: <OptionsFallback query={provincesQuery} /> };

  return (
    <FieldRow>
      <FieldCell minWidth={minWidth}>
        <FormPickerField {...pickerProps} name="originId" label={t('fees.from')} />
      </FieldCell>
      <FieldCell minWidth={minWidth}>
        {scope === 'domestic' ? (
          <FormPickerField {...pickerProps} name="destinationId" label={t('fees.to')} />
        ) : (
          <DestinationCountryField control={control} />
        )}
      </FieldCell>
    </FieldRow>
  );
}

function DestinationCountryField({ control }: Props) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'destinationCountry' });
  return (
    <FocusTarget ref={ref}>
      <CountryField
        label={t('fees.to')}
        value={value}
        error={error?.message}
        onChange={({ code }) => onChange(code)}
      />
    </FocusTarget>
  );
}
