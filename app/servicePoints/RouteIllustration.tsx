import { Circle, Path } from 'react-native-svg';

import {
  Illustration,
  illustrationColors as shades,
} from '@/components/illustrations/Illustration';

/** A folded map with a dotted line to a pin. */
export function RouteIllustration() {
  return (
    <Illustration>
      <Path d="M32 62l32-10v62l-32 10z" fill={shades.light} />
      <Path d="M64 52l32 10v62l-32-10z" fill={shades.paper} />
      <Path d="M96 62l32-10v62l-32 10z" fill={shades.light} />
      <Path
        d="M48 104l62-18"
        stroke={shades.deep}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="0.1 9"
      />
      <Circle cx={48} cy={104} r={6} fill={shades.deep} stroke={shades.paper} strokeWidth={3} />
      <Path d="M110 86S92 66 92 52a18 18 0 0 1 36 0c0 14-18 34-18 34z" fill={shades.accent} />
      <Circle cx={110} cy={52} r={7} fill={shades.ink} />
    </Illustration>
  );
}
