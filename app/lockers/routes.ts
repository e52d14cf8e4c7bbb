import type { RouteDefinition } from '@/app/navigation/types';

import { LockerParcelScreen } from './LockerParcelScreen';
import { LockersScreen } from './LockersScreen';

export type LockersRouteParams = { Lockers: undefined; LockerParcel: { trackingNo: string } };

export const lockersRoutes: RouteDefinition[] = [
  { name: 'Lockers', component: LockersScreen, path: 'lockers', isMemberOnly: true },
  {
    name: 'LockerParcel',
    component: LockerParcelScreen,
    path: 'lockers/:trackingNo',
    isMemberOnly: true,
  },
];
