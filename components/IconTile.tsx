import { StyleSheet, View } from 'react-native';

import { radius, sizes, tones, useColors, type Tone } from '@/theme';

import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone };

/** The tinted square that leads a card or a row. */
export function IconTile({ icon, tone = 'brand' }: Props) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <Decoration>
      <View style={[styles.tile, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={foreground} />
      </View>
    </Decoration>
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
