import type { ServerModule } from '../serverModule.ts';
import { deleteMemberTelegrams, purgeUnpaidTelegramsJob } from './erasure.ts';
import { followingRouter } from './followingRoutes.ts';
import { operatorRouter } from './operatorRoutes.ts';
import { telegramPurchaseHandler } from './purchaseHandler.ts';
import { sendingRouter } from './sendingRoutes.ts';

export const telegramsModule: ServerModule = {
  // `sendingRouter` is first, so that `/telegrams/{id}` does not match its static paths.
  routers: [sendingRouter, followingRouter, operatorRouter],
  purchaseHandler: telegramPurchaseHandler,
  recurringJobs: [purgeUnpaidTelegramsJob],
  deleteMemberData: (_dependencies, transaction, userId) =>
    deleteMemberTelegrams(transaction, userId),
};
