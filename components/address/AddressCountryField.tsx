import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HOME_COUNTRY } from '@/lib/address/address';

import { useGroupField } from '../form/fieldGroup';
import { FocusTarget } from '../form/FocusTarget';
import type { FormControlProps } from '../form/FormTextField';
import { CountryField } from './CountryField';

export function AddressCountryField<Values extends FieldValues, Output>({
  includesHomeCountry,
  ...group
}: FormControlProps<Values, Output> & { includesHomeCountry: boolean }) {
  const { t } = useTranslation();
  const { focusRef, ...country } = useGroupField(group, 'country');
  const requiresPostalCode = useGroupField(group, 'requiresPostalCode');
  const placeFields = [
    useGroupField(group, 'province'),
    useGroupField(group, 'district'),
    useGroupField(group, 'neighbourhood'),
    useGroupField(group, 'postalCode'),
  ];

  return (
    <FocusTarget ref={focusRef}>
      <CountryField
        label={t('address.country')}
        value={country.value}
        error={country.error}
        includesHomeCountry={includesHomeCountry}
        onChange={(chosenCountry) => {
          // Typed places are not in the domestic lists, and picked ones are not abroad.
          if (country.value === HOME_COUNTRY || chosenCountry.code === HOME_COUNTRY) {
            placeFields.forEach((field) => field.setValue(''));
          }
          requiresPostalCode.setValue(chosenCountry.requiresPostalCode);
          country.setValue(chosenCountry.code);
        }}
      />
    </FocusTarget>
  );
}
