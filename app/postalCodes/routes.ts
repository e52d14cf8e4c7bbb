import type { RouteDefinition } from '@/app/navigation/types';

export type PostalCodesRouteParams = {
  PostalCodes: undefined;
};

export const postalCodesRoutes: RouteDefinition[] = [];
