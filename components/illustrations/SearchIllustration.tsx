import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, illustrationColors as shades } from './Illustration';

export function SearchIllustration() {
  return (
    <Illustration>
      <Rect x={38} y={36} width={68} height={84} rx={12} fill={shades.paper} />
      <Path
        d="M52 56h38M52 72h24M52 88h16"
        stroke={shades.light}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="M114 110l16 16" stroke={shades.accent} strokeWidth={11} strokeLinecap="round" />
      <Circle cx={98} cy={94} r={21} fill={shades.pale} stroke={shades.deep} strokeWidth={8} />
      <Path
        d="M88 92a11 11 0 0 1 9-9"
        stroke={shades.paper}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
    </Illustration>
  );
}
