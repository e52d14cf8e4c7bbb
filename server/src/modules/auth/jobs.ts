import { lte } from 'drizzle-orm';
import type { RecurringJob } from '../../jobs/job.ts';
import { authTokens, passwordResetTokens, verificationCodes } from './tables.ts';

export const purgeExpiredTokensJob: RecurringJob = {
  name: 'purgeExpiredTokens',
  schedule: '43 * * * *',
  async run({ database, clock }) {
    for (const table of [authTokens, passwordResetTokens, verificationCodes]) {
      await database.delete(table).where(lte(table.expiresAt, clock.now()));
    }
  },
};
