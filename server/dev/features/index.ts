import { archiveFeature } from './archive.ts';
import { authFeature } from './auth.ts';
import { consignmentsFeature } from './consignments.ts';
import { feesFeature } from './fees.ts';
import { lockersFeature } from './lockers.ts';
import { paymentsFeature } from './payments.ts';
import { postalCodesFeature } from './postalCodes.ts';
import { savedItemsFeature } from './savedItems.ts';
import { servicePointsFeature } from './servicePoints.ts';
import { shopFeature } from './shop.ts';
import { telegramsFeature } from './telegrams.ts';
import { trackingFeature } from './tracking.ts';
import type { DevFeature } from './devFeature.ts';

/** In seeding order: a feature may refer to the rows of those before it. */
export const devFeatures: DevFeature[] = [
  authFeature,
  postalCodesFeature,
  feesFeature,
  servicePointsFeature,
  trackingFeature,
  archiveFeature,
  lockersFeature,
  savedItemsFeature,
  shopFeature,
  telegramsFeature,
  consignmentsFeature,
  paymentsFeature,
];
