import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { sizes, space } from '@/theme';

import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldError } from './Field';
import type { FormControlProps } from './FormTextField';

type Props = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
};

function Checkbox({ label, isChecked, onChange, error }: Props) {
  const uncheckedColor = error ? 'error' : 'textSecondary';
  return (
    <Column>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'brand' : uncheckedColor}
        />
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FormControlProps<Values, Output> & { label: string }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Checkbox
      label={label}
      isChecked={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touchTarget },
  label: { flex: 1 },
});
