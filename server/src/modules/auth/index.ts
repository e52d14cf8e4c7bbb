import type { ServerModule } from '../serverModule.ts';
import { sendVerificationCodeJob } from './emailVerification.ts';
import { purgeExpiredTokensJob } from './jobs.ts';
import { deleteLegacyAccounts } from './legacyErasure.ts';
import { importLegacyAccountsCommand } from './legacyImport.ts';
import { sendPasswordResetJob } from './passwordReset.ts';
import { passwordResetPageRouter } from './passwordResetRoutes.ts';
import { profileRouter } from './profileRoutes.ts';
import { authRouter } from './routes.ts';

export const authModule: ServerModule = {
  routers: [authRouter, profileRouter, passwordResetPageRouter],
  jobs: [sendVerificationCodeJob, sendPasswordResetJob],
  recurringJobs: [purgeExpiredTokensJob],
  commands: [importLegacyAccountsCommand],
  deleteMemberData: deleteLegacyAccounts,
};
