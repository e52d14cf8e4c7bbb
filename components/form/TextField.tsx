import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space, typeScale } from '@/theme';

import { Text } from '../Text';
import { TextInput, type TextInputProps } from '../TextInput';
import { Field, FieldBox, type FieldProps } from './Field';

export type TextFieldProps = FieldProps &
  TextInputProps & {
    /** A unit such as kg, shown after the value. */
    unit?: string;
    /** A control at the end of the box. */
    trailing?: ReactNode;
  };

export function TextField({
  label,
  hint,
  error,
  unit,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {unit ? (
          <Text aria-hidden variant="small" color="textSecondary">
            {unit}
          </Text>
        ) : null}
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    paddingTop: space.md,
    paddingBottom: space.md,
    lineHeight: typeScale.body.lineHeight,
    textAlignVertical: 'top',
  },
});
