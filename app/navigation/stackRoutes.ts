import { accountRoutes } from '@/app/account/routes';
import { authRoutes } from '@/app/auth/routes';
import { consignmentsRoutes } from '@/app/consignments/routes';
import { feesRoutes } from '@/app/fees/routes';
import { lockersRoutes } from '@/app/lockers/routes';
import { paymentsRoutes } from '@/app/payments/routes';
import { postalCodesRoutes } from '@/app/postalCodes/routes';
import { savedItemsRoutes } from '@/app/savedItems/routes';
import { servicePointsRoutes } from '@/app/servicePoints/routes';
import { settingsRoutes } from '@/app/settings/routes';
import { shopRoutes } from '@/app/shop/routes';
import { telegramsRoutes } from '@/app/telegrams/routes';
import { trackingRoutes } from '@/app/tracking/routes';

export const stackRoutes = [
  ...accountRoutes,
  ...authRoutes,
  ...consignmentsRoutes,
  ...feesRoutes,
  ...lockersRoutes,
  ...paymentsRoutes,
  ...postalCodesRoutes,
  ...savedItemsRoutes,
  ...servicePointsRoutes,
  ...settingsRoutes,
  ...shopRoutes,
  ...telegramsRoutes,
  ...trackingRoutes,
];
