import { useId } from 'react';

import { useActiveColorScheme } from '@/theme';

const PATTERN_SIZE = 640;
const colorsByScheme = {
  light: { land: '#ECEFEE', road: '#FFFFFF', park: '#D2E8CF', water: '#BFE0F5' },
  dark: { land: '#080F16', road: '#15212C', park: '#0E231F', water: '#0B2335' },
};

/** An endless imaginary town that moves with the map. */
export function MapBackdropIllustration({ x, y }: { x: number; y: number }) {
  const colors = colorsByScheme[useActiveColorScheme()];
  const patternId = useId();
  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute' }}>
      <pattern
        id={patternId}
        width={PATTERN_SIZE}
        height={PATTERN_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${x} ${y}) rotate(14)`}
      >
        <rect width={PATTERN_SIZE} height={PATTERN_SIZE} fill={colors.land} />
        <g fill="none" stroke={colors.road}>
          <path
            d="M0 40H640M0 250H640M0 430H640M0 560H640M40 0V640M270 0V640M400 0V430M590 0V640"
            strokeWidth={4}
          />
          <path d="M160 0C130 200 200 420 160 640M0 340C220 310 420 380 640 340" strokeWidth={8} />
          <path d="M0 140H640M490 0C520 220 460 420 490 640" strokeWidth={14} />
        </g>
        <rect x={282} y={157} width={106} height={83} rx={16} fill={colors.park} />
        <rect x={52} y={442} width={96} height={106} rx={16} fill={colors.park} />
        <path
          d="M292 478c10-36 62-38 92-26s72 8 70 48-52 48-88 42-86-20-74-64z"
          fill={colors.water}
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
