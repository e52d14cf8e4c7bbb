import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { sizes, space } from '@/theme';

import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldError } from './Field';
import { FocusTarget } from './FocusTarget';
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
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FocusTarget ref={ref}>
      <Checkbox label={label} isChecked={value} onChange={onChange} error={error?.message} />
    </FocusTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touchTarget },
  label: { flex: 1 },
});
