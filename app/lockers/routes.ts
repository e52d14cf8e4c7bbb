import type { RouteDefinition } from '@/app/navigation/types';

export type LockersRouteParams = {
  Lockers: undefined;
  LockerParcel: { trackingNo: string };
};

export const lockersRoutes: RouteDefinition[] = [];
