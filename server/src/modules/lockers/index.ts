import type { ServerModule } from '../serverModule.ts';
import { sendPickupMailJob } from './mails.ts';
import { countReadyParcels, detachFinishedParcels } from './memberParcels.ts';
import { expireOverdueParcels } from './operations.ts';
import { lockersOperatorRouter } from './operatorRoutes.ts';
import { lockersRouter } from './routes.ts';

export const lockersModule: ServerModule = {
  routers: [lockersRouter, lockersOperatorRouter],
  jobs: [sendPickupMailJob],
  recurringJobs: [
    { name: 'expireLockerParcels', schedule: '* * * * *', run: expireOverdueParcels },
  ],
  countDeletionWarnings: async (dependencies, member) => ({
    readyParcelCount: await countReadyParcels(dependencies, member),
  }),
  deleteMemberData: (_dependencies, transaction, userId) =>
    detachFinishedParcels(transaction, userId),
};
