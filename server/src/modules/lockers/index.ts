import type { ServerModule } from '../serverModule.ts';
import { detachFinishedParcels } from './erasure.ts';
import { expireLockerParcelsJob } from './expiry.ts';
import { sendPickupMailJob } from './mails.ts';
import { countReadyParcels } from './memberParcels.ts';
import { lockersOperatorRouter } from './operatorRoutes.ts';
import { lockersRouter } from './routes.ts';

export const lockersModule: ServerModule = {
  routers: [lockersRouter, lockersOperatorRouter],
  jobs: [sendPickupMailJob],
  recurringJobs: [expireLockerParcelsJob],
  countDeletionWarnings: async (dependencies, member) => ({
    readyParcelCount: await countReadyParcels(dependencies, member),
  }),
  deleteMemberData: (_dependencies, transaction, userId) =>
    detachFinishedParcels(transaction, userId),
};
