import type { RouteDefinition } from '@/app/navigation/types';

export type ConsignmentsRouteParams = {
  SendParcel: undefined;
  Consignments: undefined;
  ConsignmentDetail: { consignmentId: string };
};

export const consignmentsRoutes: RouteDefinition[] = [];
