import { StyleSheet, View } from 'react-native';

import { radius, sizes, tones, useColors, useIsLargeText, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone };

/** The tinted square that leads a card or a row. At large text sizes the text needs its width. */
export function IconTile({ icon, tone = 'brand' }: Props) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
