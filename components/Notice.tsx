import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { getMaxFontScale, radius, space, tones, useColors, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const iconByTone: Record<Tone, IconName> = {
  brand: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

type Props = { message: string; tone?: Tone; icon?: IconName; maxFontScale?: number };

/** An inline message. Screen readers announce warnings and errors. */
export function Notice({
  message,
  tone = 'brand',
  icon = iconByTone[tone],
  maxFontScale = getMaxFontScale('small'),
}: Props) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'error' || tone === 'warning';

  useEffect(() => {
    // iOS has no live regions.
    if (tone === 'error' && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);

  return (
    <Row
      accessible
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : undefined}
      gap="sm"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text
        variant="small"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.message}
      >
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 10, paddingHorizontal: space.lg, borderRadius: radius.field },
  message: { flex: 1, minWidth: 0 },
});
