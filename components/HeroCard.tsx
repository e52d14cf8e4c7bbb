import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { radius, space, useColors } from '@/theme';

/** The gradient card for a screen's main fact. Text on it uses `onHero` and `onHeroSecondary`. */
export function HeroCard({ style, ...props }: ViewProps) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: 20, borderRadius: radius.hero, overflow: 'hidden' },
});
