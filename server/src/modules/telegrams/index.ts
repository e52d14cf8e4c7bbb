import type { ServerModule } from '../serverModule.ts';
import { deleteMemberTelegrams, purgeUnpaidTelegramsJob } from './erasure.ts';
import { telegramsRouter } from './routes.ts';
import { telegramsOperatorRouter } from './operatorRoutes.ts';
import { telegramPurchaseHandler } from './purchaseHandler.ts';
import { telegramSendingRouter } from './sendingRoutes.ts';

export const telegramsModule: ServerModule = {
  // The sending routes are first, so that `/telegrams/{id}` does not match their static paths.
  routers: [telegramSendingRouter, telegramsRouter, telegramsOperatorRouter],
  purchaseHandler: telegramPurchaseHandler,
  recurringJobs: [purgeUnpaidTelegramsJob],
  deleteMemberData: (_dependencies, transaction, userId) =>
    deleteMemberTelegrams(transaction, userId),
};
