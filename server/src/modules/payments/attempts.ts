import { addMinutes, subHours } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import { getFirstRow, type Queryable, type Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { generateToken, hashToken } from '../../values/secrets.ts';
import { paymentProblems } from './problems.ts';
import { getPurchaseHandler } from './purchaseHandler.ts';
import { reconcilePayment } from './reconciliation.ts';
import type { PaymentRequest } from './schemas.ts';
import { payments } from './tables.ts';
import { transitionPayment } from './transitions.ts';

export const PAYMENT_TIMEOUT_MINUTES = 30;
const FIRST_CHECK_DELAY_MINUTES = 1;
const MAX_ATTEMPTS_PER_DAY = 10;

/** A member, who may pay for their own purchases, or a guest whose proof matched this one. */
type Payer = { userId: string } | 'verifiedGuest';

function isOwner(payer: Payer, record: { userId: string | null }): boolean {
  return payer === 'verifiedGuest' || payer.userId === record.userId;
}

export async function findPendingPayment(queryable: Queryable, purchaseId: string) {
  const [payment] = await queryable
    .select()
    .from(payments)
    .where(and(eq(payments.purchaseId, purchaseId), eq(payments.status, 'pending')));
  return payment;
}

export async function identifyPayer(
  dependencies: Dependencies,
  { purchaseKind, purchaseId, guestProof }: PaymentRequest,
  userId: string | undefined,
  clientIp: string,
): Promise<Payer> {
  if (!guestProof) {
    if (!userId) throw new ApiError(commonProblems.unauthenticated);
    return { userId };
  }
  const handler = getPurchaseHandler(dependencies, purchaseKind);
  const provenId = await handler.findGuestPurchaseId?.(dependencies, guestProof, clientIp);
  if (provenId !== purchaseId) throw new ApiError(commonProblems.not_found);
  return 'verifiedGuest';
}

/** Asks the bank about the previous attempt, so that a retry cannot charge a paid purchase again. */
export async function reconcilePreviousAttempt(
  dependencies: Dependencies,
  purchaseId: string,
  payer: Payer,
): Promise<void> {
  const previousAttempt = await findPendingPayment(dependencies.database, purchaseId);
  if (!previousAttempt || !isOwner(payer, previousAttempt)) return;
  const { bankOrder } = await reconcilePayment(dependencies, previousAttempt);
  if (!bankOrder) throw new ApiError(paymentProblems.bank_unavailable);
}

/** Starts a new attempt, which replaces a pending one. Only a hash of its token is stored. */
export async function createAttempt(
  dependencies: Dependencies,
  transaction: Transaction,
  { purchaseKind, purchaseId }: PaymentRequest,
  payer: Payer,
) {
  const now = dependencies.clock.now();
  const handler = getPurchaseHandler(dependencies, purchaseKind);
  const purchase = await handler.lockPurchase(transaction, purchaseId, now);
  if (!purchase || !isOwner(payer, purchase)) throw new ApiError(commonProblems.not_found);

  const attempts = await transaction
    .select()
    .from(payments)
    .where(eq(payments.purchaseId, purchaseId));
  if (attempts.some(({ status }) => status === 'paid')) {
    throw new ApiError(paymentProblems.purchase_already_paid);
  }
  if (!purchase.isPayable) throw new ApiError(paymentProblems.purchase_not_payable);
  // Each attempt extends the purchase's timeout, and with it any stock that it reserves.
  const recentAttempts = attempts.filter(({ createdAt }) => createdAt > subHours(now, 24));
  if (recentAttempts.length >= MAX_ATTEMPTS_PER_DAY) {
    throw new ApiError(paymentProblems.too_many_payment_attempts);
  }
  await handler.assertPaymentCanStart?.(transaction, purchaseId, now);

  const pendingAttempt = attempts.find(({ status }) => status === 'pending');
  if (pendingAttempt) await transitionPayment(transaction, pendingAttempt, 'abandoned', now);

  const token = generateToken();
  const payment = await transaction
    .insert(payments)
    .values({
      purchaseKind,
      purchaseId,
      userId: purchase.userId,
      amountKurus: purchase.amountKurus,
      status: 'pending',
      tokenHash: hashToken(token),
      createdAt: now,
      updatedAt: now,
      expiresAt: addMinutes(now, PAYMENT_TIMEOUT_MINUTES),
      nextCheckAt: addMinutes(now, FIRST_CHECK_DELAY_MINUTES),
    })
    .returning()
    .then(getFirstRow);
  return { payment, token };
}
