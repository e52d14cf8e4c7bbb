import type { RouteDefinition } from '@/app/navigation/types';

export type ServicePointsRouteParams = {
  ServicePointRoute: { servicePointId: string };
};

export const servicePointsRoutes: RouteDefinition[] = [];
