import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes, space } from '@/theme';

import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export type FieldProps = {
  label: string;
  /** Help under the control, replaced by `error`. */
  hint?: string;
  error?: string;
};

/** The label above a control and the hint or error under it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Column style={styles.field}>
      {/* The control carries the same label for screen readers. */}
      <Text aria-hidden variant="smallStrong" style={styles.text}>
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <Row accessible role="alert" aria-live="polite" align="flex-start" style={styles.error}>
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="caption" color="error" style={styles.errorText}>
        {message}
      </Text>
    </Row>
  );
}

type FieldBoxProps = { isFocused?: boolean; hasError?: boolean; children: ReactNode };

/** The filled, rounded box around an input or a picker's value. */
export function FieldBox({ isFocused = false, hasError = false, children }: FieldBoxProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  text: { paddingHorizontal: space.xs },
  error: { gap: space.xs, paddingHorizontal: space.xs },
  errorText: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.error },
}));
