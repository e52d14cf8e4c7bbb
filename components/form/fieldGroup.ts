import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { FormControlProps } from './FormTextField';

/** The `control` and `name` of the field `key` inside a group: the object at `name`, such as an address. */
export function getGroupField<Values extends FieldValues, Output>(
  { control, name }: FormControlProps<Values, Output>,
  key: string,
) {
  // TypeScript cannot derive a child's path from a generic parent's.
  return { control, name: `${name}.${key}` as FieldPath<Values> };
}

/** For a field that the group sets itself, such as a postal code that follows a picker. */
export function useGroupField<Values extends FieldValues, Output>(
  group: FormControlProps<Values, Output>,
  key: string,
) {
  const { field, fieldState } = useController(getGroupField(group, key));
  const { ref, value, onChange } = field;
  return { focusRef: ref, value, setValue: onChange, error: fieldState.error?.message };
}

/** For a group's text field, which cannot name the field that the surrounding form puts next. */
export const nextKeyProps = {
  returnKeyType: 'next',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

export const doneKeyProps = { returnKeyType: 'done' } as const;
