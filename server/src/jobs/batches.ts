import type { Transaction } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';

/** Bounds one run of a recurring job; the next run continues with the rest. */
const MAX_BATCH_COUNT = 100;

/** Calls `processBatch`, each time in a new transaction, until it returns less than `batchSize`. */
export async function runInBatches(
  { database, clock }: Dependencies,
  batchSize: number,
  processBatch: (transaction: Transaction, now: Date) => Promise<number>,
): Promise<void> {
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex += 1) {
    const rowCount = await database.transaction((transaction) =>
      processBatch(transaction, clock.now()),
    );
    if (rowCount < batchSize) return;
  }
}
