import { and, inArray, lte, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import { runInBatches } from '../../jobs/batches.ts';
import type { RecurringJob } from '../../jobs/job.ts';
import { isReady } from './conditions.ts';
import { retainedRecipientEmail } from './erasure.ts';
import { NO_PICKUP } from './pickup.ts';
import { publishStatusChanges } from './statusChanges.ts';
import { lockerParcels } from './tables.ts';

const BATCH_SIZE = 500;

async function expireBatch(transaction: Transaction, now: Date): Promise<number> {
  const overdueParcels = await transaction
    .select({ trackingNo: lockerParcels.trackingNo })
    .from(lockerParcels)
    .where(and(isReady, lte(lockerParcels.expiresAt, now)))
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const trackingNumbers = overdueParcels.map(({ trackingNo }) => trackingNo);
  if (trackingNumbers.length === 0) return 0;

  await transaction
    .update(lockerParcels)
    .set({
      ...NO_PICKUP,
      recipientEmail: retainedRecipientEmail,
      status: 'expired_returned',
      updatedAt: sql`${lockerParcels.expiresAt}`,
    })
    .where(inArray(lockerParcels.trackingNo, trackingNumbers));
  await publishStatusChanges(transaction, trackingNumbers, now);
  return trackingNumbers.length;
}

export const expireLockerParcelsJob: RecurringJob = {
  name: 'expireLockerParcels',
  schedule: '* * * * *',
  run: (dependencies) => runInBatches(dependencies, BATCH_SIZE, expireBatch),
};
