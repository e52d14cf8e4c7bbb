import type { Logger } from 'pino';

/** The rows that a sweep handles concurrently, and so its most simultaneous bank requests. */
export const SWEEP_BATCH_SIZE = 10;

/** A sweep starts every minute; the next one continues what this one leaves. */
const TIME_BUDGET_MS = 50_000;

/**
 * Processes batches until none is due. `claimBatch` must lease its rows by moving their due time
 * ahead, so that a row whose worker failed or was killed comes back by itself.
 */
export async function runSweep<Row extends { id: string }>(
  logger: Logger,
  claimBatch: () => Promise<Row[]>,
  processRow: (row: Row) => Promise<void>,
): Promise<void> {
  const deadline = performance.now() + TIME_BUDGET_MS;
  while (performance.now() < deadline) {
    const rows = await claimBatch();
    if (rows.length === 0) return;
    await Promise.all(
      rows.map((row) =>
        processRow(row).catch((error: unknown) =>
          logger.error({ error, id: row.id }, 'Sweep failed to process a row'),
        ),
      ),
    );
  }
}
