import { View } from 'react-native';

import { createThemedStyles, radius, space, tones, useColors, type Tone } from '@/theme';

import { Card } from './Card';
import { Column, Row } from './Stack';
import { Text } from './Text';

export type TimelineEntry = {
  title: string;
  detail?: string;
  /** `past` by default. */
  state?: 'past' | 'current' | 'upcoming';
};

type Props = { entries: readonly TimelineEntry[]; tone?: Tone };

export function Timeline({ entries, tone = 'brand' }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const dotStyles = {
    past: styles.pastDot,
    current: { backgroundColor: colors[foreground], boxShadow: `0 0 0 5px ${colors[background]}` },
    upcoming: styles.upcomingDot,
  };

  return (
    <Card style={styles.card}>
      {entries.map(({ title, detail, state = 'past' }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={index} accessible gap="lg" align="stretch">
            <View style={styles.rail}>
              <View style={[styles.dot, dotStyles[state]]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Column fill gap="xxs" style={!isLast && styles.spacedEntry}>
              <Text variant="smallStrong" color={state === 'upcoming' ? 'textSecondary' : 'text'}>
                {title}
              </Text>
              {detail ? (
                <Text variant="caption" color="textSecondary">
                  {detail}
                </Text>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 20 },
  rail: { alignItems: 'center', paddingTop: 3 },
  dot: { width: 14, height: 14, borderRadius: radius.full, zIndex: 1 },
  pastDot: { backgroundColor: colors.brand, opacity: 0.35 },
  upcomingDot: { borderWidth: 2, borderColor: colors.border },
  line: { flex: 1, width: 2, marginBottom: -3, backgroundColor: colors.border },
  spacedEntry: { paddingBottom: space.lg },
}));
