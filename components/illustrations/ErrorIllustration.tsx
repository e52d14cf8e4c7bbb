import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration, illustrationColors as shades } from './Illustration';

export function ErrorIllustration() {
  return (
    <Illustration>
      <G transform="rotate(-8 78 80)">
        <Rect x={32} y={50} width={92} height={62} rx={10} fill={shades.medium} />
        <Path d="M36 52h84L78 88z" fill={shades.light} />
      </G>
      <Circle cx={112} cy={108} r={20} fill={shades.accent} />
      <Path d="M112 98v11" stroke={shades.ink} strokeWidth={5} strokeLinecap="round" />
      <Circle cx={112} cy={118} r={3} fill={shades.ink} />
    </Illustration>
  );
}
