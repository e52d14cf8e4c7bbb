import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { illustrationColors as shades } from '@/components/illustrations/Illustration';

const STRIPE_WIDTH = 13;
/** Exceeds the height of the longest card. */
const EXTENT = 4000;

/** Fills its parent with diagonal stripes: the dashes of one very wide diagonal line. */
export function AirmailStripes() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {[shades.deep, shades.accent].map((color, index) => (
          <Path
            key={color}
            d={`M0 0L${EXTENT} ${EXTENT}`}
            stroke={color}
            strokeWidth={2 * EXTENT}
            strokeDasharray={[STRIPE_WIDTH, 3 * STRIPE_WIDTH]}
            strokeDashoffset={2 * STRIPE_WIDTH * index}
          />
        ))}
      </Svg>
    </View>
  );
}
