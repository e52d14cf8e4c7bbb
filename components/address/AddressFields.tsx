import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HOME_COUNTRY, type Scope } from '@/lib/address/address';

import { doneKeyProps, getGroupField, nextKeyProps } from '../form/fieldGroup';
import { FormPhoneField } from '../form/FormPhoneField';
import { FormTextField, type FormControlProps } from '../form/FormTextField';
import { AddressCountryField } from './AddressCountryField';
import { DomesticPlaceFields } from './DomesticPlaceFields';
import { ForeignPlaceFields } from './ForeignPlaceFields';

type Props<Values extends FieldValues, Output> = FormControlProps<Values, Output> & {
  /** The countries on offer: Türkiye only, all others, or all. */
  scope: Scope | 'any';
};

/** The fields of the `AddressValues` at `name`, for the inside of a `Card`. */
export function AddressFields<Values extends FieldValues, Output>({
  scope,
  ...group
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const isDomestic = useWatch(getGroupField(group, 'country')) === HOME_COUNTRY;
  return (
    <>
      <FormTextField
        {...getGroupField(group, 'name')}
        {...nextKeyProps}
        label={t('common.fullName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormPhoneField
        {...getGroupField(group, 'phone')}
        {...nextKeyProps}
        label={t('common.phone')}
        {...(!isDomestic && { placeholder: '+', hint: t('address.foreignPhoneHint') })}
      />
      {scope !== 'domestic' && (
        <AddressCountryField {...group} includesHomeCountry={scope === 'any'} />
      )}
      {isDomestic ? <DomesticPlaceFields {...group} /> : <ForeignPlaceFields {...group} />}
      <FormTextField
        {...getGroupField(group, 'line')}
        {...doneKeyProps}
        label={t('address.line')}
        placeholder={t('address.linePlaceholder')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
    </>
  );
}
