import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  Illustration,
  illustrationColors as shades,
} from '@/components/illustrations/Illustration';
import type { TelegramOccasion } from '@/lib/api/telegrams';

const ROSE = '#F0568C';
const PALE_ROSE = '#FFA9C6';
const AMBER = '#F5A300';
const LEAF = '#2FA35B';

function Sparkle({ x, y, fill }: { x: number; y: number; fill: string }) {
  return (
    <Path d={`M${x} ${y - 8}q1.5 6.5 8 8q-6.5 1.5-8 8q-1.5-6.5-8-8q6.5-1.5 8-8z`} fill={fill} />
  );
}

function Cake() {
  return (
    <>
      {[60, 80, 100].map((x) => (
        <G key={x}>
          <Rect x={x - 3} y={52} width={6} height={24} rx={3} fill={shades.deep} />
          <Path d={`M${x} 33c9 10 5 16 0 16s-9-6 0-16z`} fill={AMBER} />
        </G>
      ))}
      <Rect x={40} y={72} width={80} height={48} rx={12} fill={ROSE} />
      <Path
        d="M40 84a12 12 0 0 1 12-12h56a12 12 0 0 1 12 12v5a8 8 0 0 1-16 0a8 8 0 0 0-16 0v4a8 8 0 0 1-16 0v-4a8 8 0 0 0-16 0a8 8 0 0 1-16 0z"
        fill={shades.paper}
      />
      <Rect x={32} y={116} width={96} height={9} rx={4.5} fill={shades.medium} />
      <Sparkle x={32} y={60} fill={shades.accent} />
      <Sparkle x={128} y={56} fill={shades.light} />
    </>
  );
}

function Tulip({ angle, fill, innerFill }: { angle: number; fill: string; innerFill: string }) {
  return (
    <G transform={`rotate(${angle} 80 112)`}>
      <Path d="M80 56v56" stroke={LEAF} strokeWidth={4} />
      <Path d="M80 24c11 9 12 22 0 32c-12-10-11-23 0-32z" fill={innerFill} />
      <Path d="M66 31c7 2 12 7 14 12c2-5 7-10 14-12c3 17-2 29-14 29s-17-12-14-29z" fill={fill} />
    </G>
  );
}

function Bouquet() {
  return (
    <>
      <Tulip angle={-27} fill={shades.accent} innerFill={AMBER} />
      <Tulip angle={27} fill={PALE_ROSE} innerFill={ROSE} />
      <Tulip angle={0} fill={ROSE} innerFill={PALE_ROSE} />
      <Path
        d="M78 104C60 100 44 92 38 76c18 0 34 10 40 28zM82 104c18-4 34-12 40-28c-18 0-34 10-40 28z"
        fill={LEAF}
      />
      <Path d="M108 84L84 138h-8l-8-36z" fill={shades.deep} />
      <Path d="M52 84l44 27l-12 27h-8z" fill={shades.medium} />
      <Path d="M80 116l-14-7v14zM80 116l14-7v14z" fill={shades.accent} />
      <Circle cx={80} cy={116} r={4} fill={AMBER} />
    </>
  );
}

function Invitation() {
  return (
    <>
      <Path d="M34 74l46-36l46 36v40H34z" fill={shades.deep} />
      <Rect x={47} y={34} width={66} height={76} rx={8} fill={shades.paper} />
      <Path d="M80 69c-22-14-10-30 0-19c10-11 22 5 0 19z" fill={ROSE} />
      <Path d="M65 80h30" stroke={shades.light} strokeWidth={5} strokeLinecap="round" />
      <Path
        d="M34 74l46 28l46-28v42a10 10 0 0 1-10 10H44a10 10 0 0 1-10-10z"
        fill={shades.medium}
      />
      <Path d="M37 123l43-27l43 27a10 10 0 0 1-7 3H44a10 10 0 0 1-7-3z" fill={shades.light} />
      <Circle cx={80} cy={101} r={9} fill={shades.accent} />
      <Sparkle x={127} y={50} fill={shades.accent} />
    </>
  );
}

function Letter() {
  return (
    <>
      <G transform="rotate(-7 74 82)">
        <Rect x={40} y={38} width={68} height={88} rx={10} fill={shades.paper} />
        <Path
          d="M54 60h38M54 75h32M54 90h20M54 110c6-10 8 6 14-2s6 4 12 0"
          fill="none"
          stroke={shades.light}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </G>
      <G transform="rotate(35 108 76)">
        <Rect x={100} y={34} width={16} height={62} rx={7} fill={shades.medium} />
        <Path d="M100 52h16" stroke={shades.deep} strokeWidth={5} />
        <Path d="M100 92h16l-8 24z" fill={shades.accent} />
      </G>
    </>
  );
}

const shapeByOccasion = {
  special_day: Cake,
  congratulation: Bouquet,
  invitation: Invitation,
  other: Letter,
};

export function OccasionIllustration({
  occasion,
  size,
}: {
  occasion: TelegramOccasion;
  size?: number;
}) {
  const Shape = shapeByOccasion[occasion];
  return (
    <Illustration size={size}>
      <Shape />
    </Illustration>
  );
}
