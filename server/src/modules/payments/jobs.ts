import { addMinutes, addSeconds, differenceInMinutes, subMinutes } from 'date-fns';
import { and, eq, inArray, isNotNull, lte } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import type { RecurringJob } from '../../jobs/job.ts';
import { findPendingPayment, PAYMENT_TIMEOUT_MINUTES } from './attempts.ts';
import { listPurchaseHandlers, type PurchaseHandler } from './purchaseHandler.ts';
import { reconcilePayment } from './reconciliation.ts';
import { sendDueRefunds } from './refundProcessing.ts';
import { runSweep, SWEEP_BATCH_SIZE } from './sweep.ts';
import { payments, type Payment } from './tables.ts';

const EVERY_MINUTE = '* * * * *';
/** Longer than a bank request and shorter than the interval between sweeps. */
const CHECK_LEASE_SECONDS = 45;
const MAX_CHECK_INTERVAL_MINUTES = 60;
/** How long an unpaid attempt is watched for an approval from a card page that was left open. */
const WATCH_PERIOD_MINUTES = 24 * 60;
const UNPAID_PURCHASE_LIMIT = 1000;

function claimDuePayments({ clock, database }: Dependencies): Promise<Payment[]> {
  const now = clock.now();
  const dueIds = database
    .select({ id: payments.id })
    .from(payments)
    .where(lte(payments.nextCheckAt, now))
    .orderBy(payments.nextCheckAt)
    .limit(SWEEP_BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  return database
    .update(payments)
    .set({ nextCheckAt: addSeconds(now, CHECK_LEASE_SECONDS) })
    .where(inArray(payments.id, dueIds))
    .returning();
}

/** A pending payment is checked on every sweep, and a closed one at growing intervals. */
async function checkPayment(dependencies: Dependencies, claimedPayment: Payment): Promise<void> {
  const { payment, bankOrder } = await reconcilePayment(dependencies, claimedPayment);
  if (!bankOrder || payment.status === 'pending') return;

  const now = dependencies.clock.now();
  // Rounded up: an interval of 0 would make the sweep claim this payment again at once.
  const ageMinutes = differenceInMinutes(now, payment.createdAt, { roundingMethod: 'ceil' });
  const nextCheckAt =
    ageMinutes < WATCH_PERIOD_MINUTES
      ? addMinutes(now, Math.min(ageMinutes, MAX_CHECK_INTERVAL_MINUTES))
      : null;
  await dependencies.database
    .update(payments)
    .set({ nextCheckAt })
    .where(and(eq(payments.id, payment.id), isNotNull(payments.nextCheckAt)));
}

/** A purchase with a pending payment is left to time out with that payment. */
function timeOutPurchase(dependencies: Dependencies, handler: PurchaseHandler, purchaseId: string) {
  return dependencies.database.transaction(async (transaction) => {
    const now = dependencies.clock.now();
    const purchase = await handler.lockPurchase(transaction, purchaseId, now);
    if (!purchase?.isPayable || (await findPendingPayment(transaction, purchaseId))) return;
    await handler.markFailed(transaction, { purchaseId, reason: 'timed_out', now }, dependencies);
  });
}

export const reconcilePaymentsJob: RecurringJob = {
  name: 'reconcilePayments',
  schedule: EVERY_MINUTE,
  run: (dependencies) =>
    runSweep(
      dependencies.logger,
      () => claimDuePayments(dependencies),
      (payment) => checkPayment(dependencies, payment),
    ),
};

export const timeOutUnpaidPurchasesJob: RecurringJob = {
  name: 'timeOutUnpaidPurchases',
  schedule: EVERY_MINUTE,
  async run(dependencies) {
    const { clock, database, logger } = dependencies;
    const createdBefore = subMinutes(clock.now(), PAYMENT_TIMEOUT_MINUTES);
    for (const handler of listPurchaseHandlers(dependencies)) {
      const query = { createdBefore, limit: UNPAID_PURCHASE_LIMIT };
      for (const purchaseId of (await handler.listUnpaidIds?.(database, query)) ?? []) {
        await timeOutPurchase(dependencies, handler, purchaseId).catch((error: unknown) =>
          logger.error({ error, purchaseId }, 'Timing out a purchase failed'),
        );
      }
    }
  },
};

export const sendDueRefundsJob: RecurringJob = {
  name: 'sendDueRefunds',
  schedule: EVERY_MINUTE,
  run: sendDueRefunds,
};
