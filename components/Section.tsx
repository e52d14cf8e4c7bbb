import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = {
  title: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
};

export function Section({ title, action, children }: Props) {
  return (
    <Column gap="md" style={styles.section}>
      <Row wrap gap="sm" justify="space-between">
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="text" size="small" style={styles.action} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.xs },
  title: { flexShrink: 1 },
  // Keeps the full touch target without making the title row taller.
  action: { marginVertical: -space.md, marginHorizontal: -space.sm },
});
