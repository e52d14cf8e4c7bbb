import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  Illustration,
  illustrationColors as shades,
} from '@/components/illustrations/Illustration';
import type { PaymentOutcome } from '@/lib/payments/outcome';
import { tones, useColors, type Tone } from '@/theme';

type UnpaidOutcome = Exclude<PaymentOutcome, 'paid'>;

const badges: Record<UnpaidOutcome, { tone: Tone; path: string }> = {
  pending: { tone: 'brand', path: 'M105 108h.1M114 108h.1M123 108h.1' },
  declined: { tone: 'error', path: 'M107 101l14 14M121 101l-14 14' },
  abandoned: { tone: 'warning', path: 'M109 101v14M119 101v14' },
  timed_out: { tone: 'warning', path: 'M113 98v11l8 5' },
  reversed: { tone: 'warning', path: 'M123 108h-18m7-8l-8 8 8 8' },
};

const waitingAnimation = {
  animationName: { to: { transform: [{ scale: 1.06 }] } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

/** A bank card with a badge for the outcome. It pulses while the payment is pending. */
export function CardIllustration({ outcome }: { outcome: UnpaidOutcome }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const { tone, path } = badges[outcome];
  const { foreground, background } = tones[tone];

  return (
    <Animated.View style={outcome === 'pending' && !isMotionReduced && waitingAnimation}>
      <Illustration discColor={background}>
        <Rect
          x={36}
          y={44}
          width={88}
          height={56}
          rx={10}
          fill={shades.light}
          transform="rotate(8 80 72)"
        />
        <G transform="rotate(-8 76 80)">
          <Rect x={28} y={50} width={96} height={62} rx={10} fill={shades.deep} />
          <Rect x={39} y={63} width={19} height={14} rx={3} fill={shades.accent} />
          <Path
            d="M41 89h10M57 89h10M73 89h10"
            stroke={shades.paper}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <Path d="M41 100h22" stroke={shades.light} strokeWidth={3} strokeLinecap="round" />
        </G>
        <Circle
          cx={114}
          cy={108}
          r={23}
          fill={colors[foreground]}
          stroke={colors[background]}
          strokeWidth={5}
        />
        <Path
          d={path}
          stroke={colors.surface}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Illustration>
    </Animated.View>
  );
}
