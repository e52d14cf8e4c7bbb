import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getGroupField, nextKeyProps } from '../form/fieldGroup';
import { FormTextField, type FormControlProps } from '../form/FormTextField';

export function ForeignPlaceFields<Values extends FieldValues, Output>(
  group: FormControlProps<Values, Output>,
) {
  const { t } = useTranslation();
  const requiresPostalCode = useWatch(getGroupField(group, 'requiresPostalCode'));
  return (
    <>
      <FormTextField
        {...getGroupField(group, 'district')}
        {...nextKeyProps}
        label={t('address.city')}
        autoCapitalize="words"
        textContentType="addressCity"
      />
      <FormTextField
        {...getGroupField(group, 'province')}
        {...nextKeyProps}
        label={t('address.state')}
        autoCapitalize="words"
        textContentType="addressState"
      />
      <FormTextField
        {...getGroupField(group, 'postalCode')}
        {...nextKeyProps}
        label={t(requiresPostalCode ? 'address.postalCode' : 'address.optionalPostalCode')}
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
      />
    </>
  );
}
