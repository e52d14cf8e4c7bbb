import { Circle, Path, Rect } from 'react-native-svg';

import {
  Illustration,
  illustrationColors as shades,
} from '@/components/illustrations/Illustration';

export function TextsIllustration() {
  return (
    <Illustration>
      <Rect
        x={40}
        y={38}
        width={70}
        height={88}
        rx={10}
        fill={shades.medium}
        transform="rotate(-9 75 82)"
      />
      <Rect x={50} y={34} width={70} height={90} rx={10} fill={shades.paper} />
      <Path
        d="M63 74h44M63 88h44M63 102h26"
        stroke={shades.light}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="M90 30h20v32l-10-8-10 8z" fill={shades.accent} />
    </Illustration>
  );
}

export function RecipientsIllustration() {
  return (
    <Illustration>
      <Rect
        x={30}
        y={46}
        width={98}
        height={66}
        rx={12}
        fill={shades.medium}
        transform="rotate(-8 79 79)"
      />
      <Rect x={30} y={52} width={102} height={66} rx={12} fill={shades.paper} />
      <Circle cx={59} cy={76} r={10} fill={shades.deep} />
      <Path d="M42 104c0-10 7-15 17-15s17 5 17 15z" fill={shades.deep} />
      <Path d="M88 88h30M88 101h20" stroke={shades.light} strokeWidth={6} strokeLinecap="round" />
      <Path d="M102 48h18v28l-9-7-9 7z" fill={shades.accent} />
    </Illustration>
  );
}
