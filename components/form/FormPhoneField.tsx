import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPhoneInput } from '@/lib/format/phone';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function FormPhoneField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      formatText={formatPhoneInput}
      placeholder={t('common.phonePlaceholder')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}
