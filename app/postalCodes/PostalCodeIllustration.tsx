import { Circle, Path, Rect } from 'react-native-svg';

import {
  Illustration,
  illustrationColors as shades,
} from '@/components/illustrations/Illustration';

const CODE_BOX_POSITIONS = [40, 54, 68, 82, 96];

/** An envelope with the five boxes of a postal code, under a map pin. */
export function PostalCodeIllustration() {
  return (
    <Illustration>
      <Rect x={28} y={54} width={100} height={68} rx={12} fill={shades.paper} />
      <Path d="M42 72h36M42 84h22" stroke={shades.light} strokeWidth={5} strokeLinecap="round" />
      {CODE_BOX_POSITIONS.map((x) => (
        <Rect key={x} x={x} y={96} width={11} height={15} rx={3} fill={shades.deep} />
      ))}
      <Path d="M112 82c-12-14-19-23-19-34a19 19 0 0 1 38 0c0 11-7 20-19 34z" fill={shades.accent} />
      <Circle cx={112} cy={48} r={7} fill={shades.paper} />
    </Illustration>
  );
}
