import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

type Props = {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
};

/** A centred picture, explanation and next step: for empty, failed and finished states. */
export function EmptyState({ illustration, title, message, action, secondaryAction }: Props) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      {illustration}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="xs" style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: space.xl },
  text: { width: '100%', maxWidth: 320 },
  actions: { minWidth: 168, maxWidth: '100%' },
});
