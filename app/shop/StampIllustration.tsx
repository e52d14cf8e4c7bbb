import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  Illustration,
  illustrationColors as shades,
} from '@/components/illustrations/Illustration';

const PERFORATED_OUTLINE = [
  'M0 0',
  'h2a3 3 0 0 0 6 0h2'.repeat(7),
  'v2a3 3 0 0 0 0 6v2'.repeat(9),
  'h-2a3 3 0 0 0-6 0h-2'.repeat(7),
  'v-2a3 3 0 0 0 0-6v-2'.repeat(9),
].join('');

export function StampIllustration() {
  return (
    <Illustration>
      <Path d={PERFORATED_OUTLINE} fill={shades.light} transform="translate(68 26) rotate(12)" />
      <G transform="translate(30 46) rotate(-9)">
        <Path d={PERFORATED_OUTLINE} fill={shades.paper} />
        <Rect x={9} y={9} width={52} height={60} rx={2} fill={shades.medium} />
        <Circle cx={45} cy={26} r={8} fill={shades.accent} />
        <Path d="M9 69V56l16-20 15 20 8-9 13 14v8z" fill={shades.deep} />
        <Path d="M11 78h22M53 78h6" stroke={shades.deep} strokeWidth={4} strokeLinecap="round" />
      </G>
    </Illustration>
  );
}
