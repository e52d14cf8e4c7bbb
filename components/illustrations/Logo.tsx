import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { illustrationColors as shades } from './Illustration';

/** The origami crane of assets/logo.svg. */
export function Logo({ size = 60 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={28} fill={shades.deep} />
        <Path d="M50 56 22 20l36 17z" fill={shades.pale} />
        <Path d="M40 70 60 16l8 42z" fill={shades.paper} />
        <Path d="M14 54l36 2 14 6-22 14z" fill="#E0F2FE" />
        <Path d="M42 76l22-16 12-22-2 26z" fill={shades.paper} />
        <Path d="M76 38l13 9-14-1z" fill={shades.accent} />
      </Svg>
    </View>
  );
}
