import type { TFunction } from 'i18next';

import type { ServicePoint } from '@/lib/api/servicePoints';
import type { MapViewProps } from '@/lib/services/mapServices';

import { createSelectedMarker, createStartMarker } from './markers';
import type { RoutePlan } from './useRoutePlan';

type RouteLayer = Pick<MapViewProps, 'markers' | 'route' | 'onPress'>;

/** The selected point, the start or the user's position, and the line between them. */
export function getRouteLayer(t: TFunction, plan: RoutePlan, point?: ServicePoint): RouteLayer {
  const origin = plan.start ?? plan.userPosition;
  const originLabel = t(plan.start ? 'servicePoints.start.marker' : 'servicePoints.yourLocation');
  return {
    markers: [
      ...(origin ? [createStartMarker(originLabel, origin)] : []),
      ...(point ? [createSelectedMarker(t, point)] : []),
    ],
    route: plan.start && point && [plan.start, point],
    onPress:
      plan.prompt === 'map'
        ? (position) => plan.chooseStart({ ...position, source: 'map' })
        : undefined,
  };
}
