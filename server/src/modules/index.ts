import { archiveModule } from './archive/index.ts';
import { authModule } from './auth/index.ts';
import { consignmentsModule } from './consignments/index.ts';
import { feesModule } from './fees/index.ts';
import { legalModule } from './legal/index.ts';
import { lockersModule } from './lockers/index.ts';
import { operationsModule } from './operations/index.ts';
import { operatorKeysModule } from './operatorKeys/index.ts';
import { paymentsModule } from './payments/index.ts';
import { postalCodesModule } from './postalCodes/index.ts';
import { savedItemsModule } from './savedItems/index.ts';
import { servicePointsModule } from './servicePoints/index.ts';
import { shopModule } from './shop/index.ts';
import { telegramsModule } from './telegrams/index.ts';
import { trackingModule } from './tracking/index.ts';
import type { ServerModule } from './serverModule.ts';

export const serverModules: ServerModule[] = [
  operationsModule,
  operatorKeysModule,
  authModule,
  legalModule,
  postalCodesModule,
  feesModule,
  servicePointsModule,
  trackingModule,
  archiveModule,
  lockersModule,
  savedItemsModule,
  paymentsModule,
  shopModule,
  telegramsModule,
  consignmentsModule,
];
