import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPhoneInput } from '@/lib/format/phone';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** Above this scale a whole number no longer fits the field on a narrow phone. */
const MAX_PHONE_FONT_SCALE = 1.6;

export function FormPhoneField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      formatText={formatPhoneInput}
      placeholder={t('common.phonePlaceholder')}
      maxFontSizeMultiplier={MAX_PHONE_FONT_SCALE}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}
