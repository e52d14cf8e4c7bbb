import type { z } from '@hono/zod-openapi';
import { subDays } from 'date-fns';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { CURRENCY, serializeMoney } from '../../values/money.ts';
import { hashToken } from '../../values/secrets.ts';
import { getPurchaseHandler } from './purchaseHandler.ts';
import { reconcilePayment, type ReconciledPayment } from './reconciliation.ts';
import { findRefundOfPayment } from './refunds.ts';
import type { PaymentSchema } from './schemas.ts';
import { payments, type Payment } from './tables.ts';

const TOKEN_LIFETIME_DAYS = 7;

/** Bounds the bank queries that requests can cause for one payment. */
const BANK_QUERY_LIMIT: RateLimit = {
  name: 'bankQueriesPerPayment',
  store: 'memory',
  maxCount: 40,
  windowSeconds: 60,
};

/** Finds a payment by its own token or by the member who owns it. */
export async function findAuthorizedPayment(
  { clock, database }: Dependencies,
  id: string,
  { token, userId }: { token?: string; userId?: string },
): Promise<Payment | undefined> {
  const matchesToken = token
    ? and(
        eq(payments.tokenHash, hashToken(token)),
        gt(payments.createdAt, subDays(clock.now(), TOKEN_LIFETIME_DAYS)),
      )
    : sql`false`;
  const matchesMember = userId ? eq(payments.userId, userId) : sql`false`;
  const [payment] = await database
    .select()
    .from(payments)
    .where(and(eq(payments.id, id), or(matchesToken, matchesMember)));
  return payment;
}

/** Reconciles the payment that a result from the bank names. Undefined if there is none. */
export async function reconcileReportedPayment(
  dependencies: Dependencies,
  id: string,
  options?: { hasReturnedFailure: boolean },
): Promise<ReconciledPayment | undefined> {
  const [payment] = await dependencies.database.select().from(payments).where(eq(payments.id, id));
  if (!payment) return undefined;
  await dependencies.rateLimiter.consume(BANK_QUERY_LIMIT, `result:${id}`);
  return reconcilePayment(dependencies, payment, options);
}

async function canRetryPayment(
  dependencies: Dependencies,
  { payment, bankOrder }: ReconciledPayment,
): Promise<boolean> {
  if (payment.status === 'paid') return false;
  // Reconciliation has just abandoned the payment if its purchase is no longer payable.
  if (payment.status === 'pending') return bankOrder?.status === 'not_found';

  const handler = getPurchaseHandler(dependencies, payment.purchaseKind);
  const purchase = await dependencies.database.transaction((transaction) =>
    handler.lockPurchase(transaction, payment.purchaseId, dependencies.clock.now()),
  );
  return purchase?.isPayable ?? false;
}

/** Describes a payment, after asking the bank if it is still pending. */
export async function getPaymentStatus(
  dependencies: Dependencies,
  storedPayment: Payment,
): Promise<z.infer<typeof PaymentSchema>> {
  let result: ReconciledPayment = { payment: storedPayment };
  if (storedPayment.status === 'pending') {
    await dependencies.rateLimiter.consume(BANK_QUERY_LIMIT, `status:${storedPayment.id}`);
    result = await reconcilePayment(dependencies, storedPayment);
  }

  const { payment } = result;
  return {
    id: payment.id,
    purchaseKind: payment.purchaseKind,
    purchaseId: payment.purchaseId,
    amount: serializeMoney(payment.amountKurus),
    currency: CURRENCY,
    status: payment.status,
    canRetry: await canRetryPayment(dependencies, result),
    refund: await findRefundOfPayment(dependencies.database, payment.id),
    expiresAt: payment.expiresAt.toISOString(),
  };
}
