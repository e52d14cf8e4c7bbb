import { Circle, Path, Rect } from 'react-native-svg';

import {
  Illustration,
  illustrationColors as shades,
} from '@/components/illustrations/Illustration';

/** An open envelope whose letter shows a hidden code. */
export function MailIllustration({ size }: { size?: number }) {
  return (
    <Illustration size={size}>
      <Path d="M34 72l46-32 46 32v8H34z" fill={shades.deep} />
      <Rect x={34} y={70} width={92} height={52} rx={8} fill={shades.deep} />
      <Rect x={46} y={42} width={68} height={64} rx={7} fill={shades.paper} />
      {[62, 74, 86, 98].map((x) => (
        <Circle key={x} cx={x} cy={62} r={4} fill={shades.deep} />
      ))}
      <Rect x={62} y={74} width={36} height={4} rx={2} fill={shades.pale} />
      <Path d="M34 72l46 30 46-30v42a8 8 0 0 1-8 8H42a8 8 0 0 1-8-8z" fill={shades.medium} />
      <Path
        d="M37 120l38-26a9 9 0 0 1 10 0l38 26a8 8 0 0 1-5 2H42a8 8 0 0 1-5-2z"
        fill={shades.light}
      />
      <Path d="M128 26l4 10 10 4-10 4-4 10-4-10-10-4 10-4z" fill={shades.accent} />
      <Circle cx={28} cy={48} r={4} fill={shades.light} />
    </Illustration>
  );
}
