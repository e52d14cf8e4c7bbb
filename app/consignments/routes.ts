import type { RouteDefinition } from '@/app/navigation/types';
import type { Scope } from '@/lib/address/address';
import type { ParcelValues } from '@/lib/parcel/parcelForm';

/** What the fee calculator already knows. */
export type SendParcelPrefill = {
  scope: Scope;
  origin: { province: string; district: string };
  /** Abroad, `province` and `district` are empty. */
  destination: { country: string; province: string; district: string };
  parcel: ParcelValues;
};

export type ConsignmentsRouteParams = {
  SendParcel: { prefill?: SendParcelPrefill } | undefined;
  Consignments: undefined;
  ConsignmentDetail: { consignmentId: string };
};

export const consignmentsRoutes: RouteDefinition[] = [];
