import type { ServerModule } from '../serverModule.ts';
import { deleteMemberConsignments } from './erasure.ts';
import { expireConsignmentsJob } from './expiry.ts';
import { consignmentsRouter } from './routes.ts';
import { consignmentsOperatorRouter } from './operatorRoutes.ts';
import { consignmentPurchaseHandler } from './purchaseHandler.ts';
import { consignmentSendingRouter } from './sendingRoutes.ts';

export const consignmentsModule: ServerModule = {
  // The sending routes are first, so that `/consignments/{id}` does not match their static paths.
  routers: [consignmentSendingRouter, consignmentsRouter, consignmentsOperatorRouter],
  purchaseHandler: consignmentPurchaseHandler,
  recurringJobs: [expireConsignmentsJob],
  deleteMemberData: ({ clock }, transaction, userId) =>
    deleteMemberConsignments(transaction, userId, clock.now()),
};
