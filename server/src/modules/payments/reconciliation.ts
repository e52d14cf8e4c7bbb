import { eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { GatewayError, type BankOrder } from './gateway/paymentGateway.ts';
import { getPurchaseHandler } from './purchaseHandler.ts';
import { queueRefund } from './refunds.ts';
import { payments, type Payment, type PaymentStatus } from './tables.ts';
import { isFinalStatus, transitionPayment } from './transitions.ts';

interface Evidence {
  bankOrder: BankOrder;
  /** The payer's browser came back through the failure URL. */
  hasReturnedFailure: boolean;
  isPurchasePayable: boolean;
  now: Date;
}

export interface ReconciledPayment {
  payment: Payment;
  /** Undefined if the bank was not asked or did not answer. */
  bankOrder?: BankOrder;
}

/** Returns the payment's current status when the evidence changes nothing. */
export function decideStatus(
  payment: Pick<Payment, 'status' | 'amountKurus' | 'expiresAt'>,
  { bankOrder, hasReturnedFailure, isPurchasePayable, now }: Evidence,
): PaymentStatus {
  if (isFinalStatus(payment.status)) return payment.status;

  if ('amountKurus' in bankOrder) {
    const isExpected = payment.status === 'pending' && isPurchasePayable;
    return isExpected && bankOrder.amountKurus === payment.amountKurus ? 'paid' : 'reversed';
  }
  if (payment.status !== 'pending') return payment.status;

  if (bankOrder.status === 'not_found') {
    // A failed 3-D Secure check leaves no record at the bank.
    if (hasReturnedFailure) return 'declined';
    if (!isPurchasePayable) return 'abandoned';
  } else if (bankOrder.status !== 'processing') {
    return 'declined';
  }
  return now >= payment.expiresAt ? 'timed_out' : 'pending';
}

async function applyBankOrder(
  dependencies: Dependencies,
  transaction: Transaction,
  { id, purchaseKind, purchaseId }: Payment,
  { bankOrder, hasReturnedFailure }: Pick<Evidence, 'bankOrder' | 'hasReturnedFailure'>,
): Promise<Payment> {
  const now = dependencies.clock.now();
  const handler = getPurchaseHandler(dependencies, purchaseKind);
  const purchase = await handler.lockPurchase(transaction, purchaseId, now);
  const isPurchasePayable = purchase?.isPayable ?? false;
  const payment = await transaction
    .select()
    .from(payments)
    .where(eq(payments.id, id))
    .for('no key update')
    .then(getFirstRow);

  const status = decideStatus(payment, { bankOrder, hasReturnedFailure, isPurchasePayable, now });
  if (status === payment.status) return payment;
  const changedPayment = await transitionPayment(transaction, payment, status, now);

  if (status === 'paid') {
    await handler.markPaid(transaction, { purchaseId, paymentRef: id, now }, dependencies);
  } else if (payment.status === 'pending' && isPurchasePayable) {
    const reason = status === 'timed_out' ? 'timed_out' : 'declined';
    await handler.markFailed(transaction, { purchaseId, reason, now }, dependencies);
  }
  if (status === 'reversed' && 'amountKurus' in bankOrder) {
    await queueRefund(transaction, { paymentId: id, amountKurus: bankOrder.amountKurus, now });
  }
  return changedPayment;
}

/**
 * Queries the bank and applies its answer to the payment and its purchase. Nothing else marks a
 * payment paid. Safe to repeat and to run concurrently; without an answer it changes nothing.
 */
export async function reconcilePayment(
  dependencies: Dependencies,
  payment: Payment,
  { hasReturnedFailure = false } = {},
): Promise<ReconciledPayment> {
  const { database, logger, paymentGateway } = dependencies;
  if (isFinalStatus(payment.status)) return { payment };

  try {
    const bankOrder = await paymentGateway.queryOrder(payment.id);
    const changedPayment = await database.transaction((transaction) =>
      applyBankOrder(dependencies, transaction, payment, { bankOrder, hasReturnedFailure }),
    );
    return { payment: changedPayment, bankOrder };
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    logger.warn({ error, paymentId: payment.id }, 'Payment status query failed');
    return { payment };
  }
}
