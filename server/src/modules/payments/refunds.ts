import { and, count, eq, inArray, ne } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/client.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { generateReference } from '../../values/secrets.ts';
import { sendRefundJob } from './refundProcessing.ts';
import type { RefundSummary } from './schemas.ts';
import { payments, refunds, type Refund } from './tables.ts';

export function generateRefundReference(): string {
  return `RF${generateReference(12)}`;
}

/** A rejected refund is still owed, so the payer sees it as pending. */
function toRefundSummary({ reference, status }: Refund): RefundSummary {
  return { reference, status: status === 'completed' ? 'completed' : 'pending' };
}

export async function findRefundOfPayment(queryable: Queryable, paymentId: string) {
  const [refund] = await queryable.select().from(refunds).where(eq(refunds.paymentId, paymentId));
  return refund ? toRefundSummary(refund) : null;
}

/** A payment has at most one refund, so repeating the call adds nothing. */
export async function queueRefund(
  transaction: Transaction,
  { paymentId, amountKurus, now }: { paymentId: string; amountKurus: number; now: Date },
): Promise<void> {
  const [refund] = await transaction
    .insert(refunds)
    .values({
      reference: generateRefundReference(),
      paymentId,
      amountKurus,
      status: 'pending',
      nextAttemptAt: now,
      createdAt: now,
    })
    .onConflictDoNothing({ target: refunds.paymentId })
    .returning();
  if (refund) await enqueueJob(transaction, sendRefundJob, { refundId: refund.id });
}

/**
 * Refunds a purchase in full. Call it in the transaction that cancels the purchase, after locking
 * or updating its row. Returns null if the purchase was never paid.
 */
export async function requestRefund(
  transaction: Transaction,
  { purchaseId, now }: { purchaseId: string; now: Date },
): Promise<RefundSummary | null> {
  const [payment] = await transaction
    .select()
    .from(payments)
    .where(and(eq(payments.purchaseId, purchaseId), eq(payments.status, 'paid')));
  if (!payment) return null;
  await queueRefund(transaction, { paymentId: payment.id, amountKurus: payment.amountKurus, now });
  return findRefundOfPayment(transaction, payment.id);
}

/** The refunds of paid purchases, with one query. Refunds of surplus approvals are not included. */
export async function getRefundsByPurchaseId(
  queryable: Queryable,
  purchaseIds: string[],
): Promise<Map<string, RefundSummary>> {
  const rows = await queryable
    .select({ purchaseId: payments.purchaseId, refund: refunds })
    .from(payments)
    .innerJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(and(inArray(payments.purchaseId, purchaseIds), eq(payments.status, 'paid')));
  return new Map(rows.map(({ purchaseId, refund }) => [purchaseId, toRefundSummary(refund)]));
}

/** Counts the refunds that the member is still owed. */
export async function countPendingRefunds(queryable: Queryable, userId: string): Promise<number> {
  const [row] = await queryable
    .select({ refundCount: count() })
    .from(payments)
    .innerJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(and(eq(payments.userId, userId), ne(refunds.status, 'completed')));
  return row?.refundCount ?? 0;
}
