import { subDays } from 'date-fns';
import { and, eq, isNotNull, isNull, lt, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import type { RecurringJob } from '../../jobs/job.ts';
import { ERASED_ADDRESS } from '../postalCodes/addressSchemas.ts';
import { telegrams } from './tables.ts';

const UNPAID_RETENTION_DAYS = 30;

const ERASED_CONTENT = { senderName: '', senderPhone: '', text: '', recipient: ERASED_ADDRESS };

/** Erases the personal data of the matching telegrams that are final and whose account is deleted. */
export async function eraseClosedTelegrams(
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  await transaction
    .update(telegrams)
    .set(ERASED_CONTENT)
    .where(and(condition, eq(telegrams.isAccountDeleted, true), isNotNull(telegrams.closedAt)));
}

/** Paid telegrams are still delivered, and stay for bookkeeping without their `userId`. */
export async function deleteMemberTelegrams(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const isOwn = eq(telegrams.userId, userId);
  await transaction.delete(telegrams).where(and(isOwn, isNull(telegrams.paymentRef)));
  await transaction.update(telegrams).set({ isAccountDeleted: true }).where(isOwn);
  await eraseClosedTelegrams(transaction, isOwn);
}

/** A telegram that was never paid is no bookkeeping record, and a guest cannot delete it. */
export const purgeUnpaidTelegramsJob: RecurringJob = {
  name: 'purgeUnpaidTelegrams',
  schedule: '20 1 * * *',
  async run({ database, clock }) {
    const cutoff = subDays(clock.now(), UNPAID_RETENTION_DAYS);
    await database
      .delete(telegrams)
      .where(
        and(
          isNull(telegrams.paymentRef),
          eq(telegrams.status, 'failed'),
          lt(telegrams.createdAt, cutoff),
        ),
      );
  },
};
