import type { ServerModule } from '../serverModule.ts';
import { deleteMemberConsignments } from './closing.ts';
import { expireConsignmentsJob } from './expiry.ts';
import { memberRouter } from './memberRoutes.ts';
import { operatorRouter } from './operatorRoutes.ts';
import { consignmentPurchaseHandler } from './purchaseHandler.ts';
import { sendingRouter } from './sendingRoutes.ts';

export const consignmentsModule: ServerModule = {
  // `sendingRouter` is first, so that `/consignments/{id}` does not match its static paths.
  routers: [sendingRouter, memberRouter, operatorRouter],
  purchaseHandler: consignmentPurchaseHandler,
  recurringJobs: [expireConsignmentsJob],
  deleteMemberData: ({ clock }, transaction, userId) =>
    deleteMemberConsignments(transaction, userId, clock.now()),
};
