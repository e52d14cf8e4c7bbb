import type { RouteDefinition } from '@/app/navigation/types';

import { ServicePointRouteScreen } from './ServicePointRouteScreen';

export type ServicePointsRouteParams = {
  ServicePointRoute: { servicePointId: string };
};

export const servicePointsRoutes: RouteDefinition[] = [
  {
    name: 'ServicePointRoute',
    component: ServicePointRouteScreen,
    path: 'service-points/:servicePointId',
    hasPanGesture: true,
  },
];
