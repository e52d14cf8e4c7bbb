import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText, type Tone } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Usually a `Badge`. It moves under the title when both do not fit on one line. */
  trailing?: ReactNode;
};

export function CardHeader({ icon, tone, title, subtitle, trailing }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Row fill wrap gap="xs" justify="space-between" style={styles.content}>
        <Column style={[styles.titles, isLargeText && styles.fullWidth]}>
          <Text variant="smallStrong">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center' },
  titles: { flexGrow: 1, flexBasis: 132, gap: 2 },
  fullWidth: { flexBasis: '100%' },
});
