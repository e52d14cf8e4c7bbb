import Animated, { ZoomIn } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { useColors } from '@/theme';

import { Illustration, illustrationColors as shades } from './Illustration';

/** Zooms into view, unless Reduce Motion is on. */
export function SuccessIllustration({ size }: { size?: number }) {
  const colors = useColors();
  return (
    <Animated.View entering={ZoomIn.duration(320)}>
      <Illustration size={size} discColor="successTint">
        <Circle cx={80} cy={80} r={42} fill={colors.success} />
        <Path
          d="M62 81l13 13 24-27"
          stroke={colors.surface}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <Path d="M130 22l4 10 10 4-10 4-4 10-4-10-10-4 10-4z" fill={shades.accent} />
        <Path d="M26 108l3 7 7 3-7 3-3 7-3-7-7-3 7-3z" fill={shades.medium} />
        <Circle cx={30} cy={38} r={5} fill={shades.light} />
        <Circle cx={138} cy={116} r={4} fill={shades.accent} />
      </Illustration>
    </Animated.View>
  );
}
