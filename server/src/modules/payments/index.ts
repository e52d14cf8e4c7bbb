import type { ServerModule } from '../serverModule.ts';
import { bankRouter } from './bankRoutes.ts';
import { reconcilePaymentsJob, sendDueRefundsJob, timeOutUnpaidPurchasesJob } from './jobs.ts';
import { refundOperatorRouter } from './operatorRoutes.ts';
import { sendRefundJob } from './refundProcessing.ts';
import { countPendingRefunds } from './refunds.ts';
import { paymentRouter } from './routes.ts';

export const paymentsModule: ServerModule = {
  routers: [paymentRouter, bankRouter, refundOperatorRouter],
  jobs: [sendRefundJob],
  recurringJobs: [reconcilePaymentsJob, timeOutUnpaidPurchasesJob, sendDueRefundsJob],
  countDeletionWarnings: async ({ database }, member) => ({
    pendingRefundCount: await countPendingRefunds(database, member.id),
  }),
};
