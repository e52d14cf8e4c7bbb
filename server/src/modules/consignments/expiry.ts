import { and, isNull, lte } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import { runInBatches } from '../../jobs/batches.ts';
import type { RecurringJob } from '../../jobs/job.ts';
import { voidConsignments } from './closing.ts';
import { consignments } from './tables.ts';

const BATCH_SIZE = 100;

/** Skips locked rows: a cancellation, payment or acceptance is deciding those. */
async function expireBatch(transaction: Transaction, now: Date): Promise<number> {
  const rows = await transaction
    .select()
    .from(consignments)
    .where(and(isNull(consignments.closedAt), lte(consignments.expiresAt, now)))
    .orderBy(consignments.expiresAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  if (rows.length > 0) await voidConsignments(transaction, rows, 'expired', now);
  return rows.length;
}

export const expireConsignmentsJob: RecurringJob = {
  name: 'expireConsignments',
  schedule: '*/5 * * * *',
  run: (dependencies) => runInBatches(dependencies, BATCH_SIZE, expireBatch),
};
