import type { RouteDefinition } from '@/app/navigation/types';

export type FeesRouteParams = {
  FeeCalculator: undefined;
};

export const feesRoutes: RouteDefinition[] = [];
