import type { RouteDefinition } from '@/app/navigation/types';
import type { ParcelValues } from '@/lib/parcel/parcelForm';

import { ConsignmentListScreen } from './ConsignmentListScreen';
import { ConsignmentDetailScreen } from './detail/ConsignmentDetailScreen';
import { SendParcelScreen } from './send/SendParcelScreen';

/** What the fee calculator already knows. */
export type SendParcelPrefill = {
  origin: { province: string; district: string };
  /** Abroad, `province` and `district` are empty. */
  destination: { country: string; province: string; district: string };
  parcel: ParcelValues;
};

export type ConsignmentsRouteParams = {
  SendParcel: { prefill?: SendParcelPrefill } | undefined;
  Consignments: undefined;
  /** `isNew` makes it the result of the form. */
  ConsignmentDetail: { consignmentId: string; isNew?: boolean };
};

export const consignmentsRoutes: RouteDefinition[] = [
  { name: 'SendParcel', component: SendParcelScreen, path: 'send', isMemberOnly: true },
  {
    name: 'Consignments',
    component: ConsignmentListScreen,
    path: 'consignments',
    isMemberOnly: true,
  },
  {
    name: 'ConsignmentDetail',
    component: ConsignmentDetailScreen,
    path: 'consignments/:consignmentId',
    isMemberOnly: true,
  },
];
