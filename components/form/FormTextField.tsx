import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** Binds a control to one form value. `Output` is what the form's schema parses the values into. */
export type FormControlProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export type FormTextFieldProps<Values extends FieldValues, Output> = FormControlProps<
  Values,
  Output
> &
  Omit<TextFieldProps, 'value' | 'error' | 'onChangeText' | 'ref'> & {
    /** Rewrites the text as it is typed, like a mask. */
    formatText?: (text: string) => string;
  };

/** Subscribes to its own value only, so typing re-renders no other field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
      onBlur={onBlur}
      // Keeps the keyboard open while focus moves to the next field.
      submitBehavior={props.returnKeyType === 'next' ? 'submit' : undefined}
      {...props}
    />
  );
}
