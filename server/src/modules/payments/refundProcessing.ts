import { z } from '@hono/zod-openapi';
import { addMinutes } from 'date-fns';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob } from '../../jobs/job.ts';
import { GatewayError, type PaymentGateway, type RefundReply } from './gateway/paymentGateway.ts';
import { runSweep, SWEEP_BATCH_SIZE } from './sweep.ts';
import { refunds, type Refund } from './tables.ts';

/** Longer than an attempt's three bank requests can take. */
const LEASE_MINUTES = 2;
const MAX_RETRY_DELAY_MINUTES = 30;
/** More than a day of retries, so that they span the bank's end-of-day settlement. */
export const MAX_REFUND_ATTEMPTS = 60;

/** Records an attempt before it is made, and keeps other workers away until the lease ends. */
function claimDueRefunds({ clock, database }: Dependencies, filter?: SQL): Promise<Refund[]> {
  const now = clock.now();
  const dueIds = database
    .select({ id: refunds.id })
    .from(refunds)
    .where(and(eq(refunds.status, 'pending'), lte(refunds.nextAttemptAt, now), filter))
    .orderBy(refunds.nextAttemptAt)
    .limit(SWEEP_BATCH_SIZE)
    .for('update', { skipLocked: true });
  return database
    .update(refunds)
    .set({
      attemptCount: sql`${refunds.attemptCount} + 1`,
      nextAttemptAt: addMinutes(now, LEASE_MINUTES),
    })
    .where(inArray(refunds.id, dueIds))
    .returning();
}

/**
 * The bank has no idempotency key, and an earlier attempt may have succeeded without a reply.
 * So every attempt reads the order first, and sends only what is still owed.
 */
async function sendOutstandingAmount(
  gateway: PaymentGateway,
  { paymentId, amountKurus }: Refund,
): Promise<RefundReply> {
  const { status } = await gateway.queryOrder(paymentId);
  switch (status) {
    case 'voided':
      return { outcome: 'approved' };
    case 'captured':
      return gateway.voidSale(paymentId);
    case 'settled':
    case 'refunded': {
      const outstandingKurus = amountKurus - (await gateway.getRefundedKurus(paymentId));
      if (outstandingKurus <= 0) return { outcome: 'approved' };
      return gateway.creditSale(paymentId, outstandingKurus);
    }
    default:
      return { outcome: 'retry', errorCode: `sale_${status}` };
  }
}

function getRefundChanges(
  { attemptCount }: Refund,
  reply: RefundReply,
  now: Date,
): Partial<Refund> {
  if (reply.outcome === 'approved') return { status: 'completed', completedAt: now };
  const { errorCode } = reply;
  if (reply.outcome === 'rejected' || attemptCount >= MAX_REFUND_ATTEMPTS) {
    return { status: 'rejected', errorCode };
  }
  const delayMinutes = Math.min(2 ** (attemptCount - 1), MAX_RETRY_DELAY_MINUTES);
  return { errorCode, nextAttemptAt: addMinutes(now, delayMinutes) };
}

/** Without an answer from the bank, the refund becomes due again when its lease ends. */
async function attemptRefund(dependencies: Dependencies, refund: Refund): Promise<void> {
  const { clock, database, logger, paymentGateway } = dependencies;
  try {
    const reply = await sendOutstandingAmount(paymentGateway, refund);
    const changes = getRefundChanges(refund, reply, clock.now());
    await database
      .update(refunds)
      .set(changes)
      .where(and(eq(refunds.id, refund.id), eq(refunds.status, 'pending')));
    if (changes.status === 'rejected') {
      logger.error({ refundId: refund.id, errorCode: changes.errorCode }, 'Refund rejected');
    }
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    logger.warn({ error, refundId: refund.id }, 'Refund attempt got no answer');
  }
}

export function sendDueRefunds(dependencies: Dependencies): Promise<void> {
  return runSweep(
    dependencies.logger,
    () => claimDueRefunds(dependencies),
    (refund) => attemptRefund(dependencies, refund),
  );
}

/** Makes the first attempt at once. The sweep makes the later ones, and this one if it is lost. */
export const sendRefundJob = defineJob(
  'sendRefund',
  z.object({ refundId: z.uuid() }),
  async (dependencies, { refundId }) => {
    const [refund] = await claimDueRefunds(dependencies, eq(refunds.id, refundId));
    if (refund) await attemptRefund(dependencies, refund);
  },
);
