import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, sizes, useColors } from '@/theme';

import { Card } from './Card';
import { Column, Row } from './Stack';

const pulseAnimation = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

type Props = { width?: DimensionValue; height?: number; borderRadius?: number };

export function Skeleton({ width = '100%', height = 14, borderRadius = radius.small }: Props) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius, backgroundColor: colors.border },
        !isMotionReduced && pulseAnimation,
      ]}
    />
  );
}

/** Wraps skeleton shapes so that a screen reader announces them once, as loading. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {children}
    </Column>
  );
}

/** The loading state of a list of cards that start with a `CardHeader`. */
export function CardListSkeleton({ count = 3 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton
              width={sizes.touchTarget}
              height={sizes.touchTarget}
              borderRadius={radius.icon}
            />
            <Column fill gap="sm">
              <Skeleton width="62%" />
              <Skeleton width="40%" height={10} />
            </Column>
          </Row>
          <Skeleton height={6} />
          <Skeleton width="70%" height={10} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** The loading state of a detail screen: a hero card above a card of rows. */
export function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={168} borderRadius={radius.hero} />
      <Card>
        {Array.from({ length: 4 }, (_, index) => (
          <Column key={index} gap="sm">
            <Skeleton width="58%" />
            <Skeleton width="80%" height={10} />
          </Column>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
