import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, FieldBox, type FieldProps } from './Field';
import { FocusTarget } from './FocusTarget';
import type { FormControlProps } from './FormTextField';
import { PickerSheet, type PickerSheetProps } from './PickerSheet';

type SelectFieldProps = FieldProps & {
  /** The chosen value as the user reads it. */
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
};

/** Looks like a text field and opens something in which to choose its value. */
export function SelectField({
  valueLabel,
  placeholder,
  icon = 'chevron-down',
  disabled = false,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={valueLabel ? `${fieldProps.label}: ${valueLabel}` : fieldProps.label}
        disabled={disabled}
        onPress={onPress}
        style={disabled && styles.disabled}
      >
        <FieldBox hasError={Boolean(fieldProps.error)}>
          <Text color={valueLabel ? 'text' : 'textSecondary'} style={styles.value}>
            {valueLabel || (placeholder ?? t('common.choose'))}
          </Text>
          <Icon name={icon} size={18} color="textSecondary" />
        </FieldBox>
      </Touchable>
    </Field>
  );
}

type PickerFieldProps<Value extends string> = Omit<SelectFieldProps, 'valueLabel' | 'onPress'> &
  Pick<PickerSheetProps<Value>, 'options' | 'fallback' | 'value' | 'onChange'>;

export function PickerField<Value extends string>({
  options,
  fallback,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options?.find((option) => option.value === value)?.label ?? value;
  return (
    <>
      <SelectField {...fieldProps} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        fallback={fallback}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function FormPickerField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...props
}: FormControlProps<Values, Output> &
  Omit<PickerFieldProps<string>, 'value' | 'error' | 'onChange'> & {
    /** Called after the form's value has changed. */
    onChange?: (value: string) => void;
  }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <FocusTarget ref={ref}>
      <PickerField<string>
        {...props}
        value={field.value}
        error={fieldState.error?.message}
        onChange={(value) => {
          field.onChange(value);
          onChange?.(value);
        }}
      />
    </FocusTarget>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: space.xs },
  disabled: { opacity: 0.5 },
});
