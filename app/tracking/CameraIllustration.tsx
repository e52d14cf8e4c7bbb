import { Circle, Path, Rect } from 'react-native-svg';

import {
  Illustration,
  illustrationColors as shades,
} from '@/components/illustrations/Illustration';

export function CameraIllustration() {
  return (
    <Illustration>
      <Path d="M58 56l7-13h26l7 13z" fill={shades.deep} />
      <Rect x={32} y={53} width={92} height={62} rx={14} fill={shades.medium} />
      <Circle cx={78} cy={84} r={17} fill={shades.deep} stroke={shades.pale} strokeWidth={6} />
      <Circle cx={114} cy={112} r={20} fill={shades.accent} />
      <Rect x={105} y={109} width={18} height={13} rx={3} fill={shades.ink} />
      <Path d="M109 110v-3a5 5 0 0 1 10 0v3" stroke={shades.ink} strokeWidth={3} fill="none" />
    </Illustration>
  );
}
