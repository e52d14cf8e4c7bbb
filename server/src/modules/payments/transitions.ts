import { and, eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../database/client.ts';
import { payments, type Payment, type PaymentStatus } from './tables.ts';

/** `reversed` is an approval that we did not accept, and therefore refund. */
const NEXT_STATUSES: Record<PaymentStatus, PaymentStatus[]> = {
  pending: ['paid', 'declined', 'abandoned', 'timed_out', 'reversed'],
  declined: ['reversed'],
  abandoned: ['reversed'],
  timed_out: ['reversed'],
  paid: [],
  reversed: [],
};

export function canTransition(current: PaymentStatus, next: PaymentStatus): boolean {
  return NEXT_STATUSES[current].includes(next);
}

export function isFinalStatus(status: PaymentStatus): boolean {
  return NEXT_STATUSES[status].length === 0;
}

/** The only way to change a payment's status. The caller holds the purchase's lock. */
export async function transitionPayment(
  transaction: Transaction,
  payment: Payment,
  status: PaymentStatus,
  now: Date,
): Promise<Payment> {
  if (!canTransition(payment.status, status)) {
    throw new Error(`Payment ${payment.id} cannot change from ${payment.status} to ${status}`);
  }
  return transaction
    .update(payments)
    .set({ status, updatedAt: now, ...(isFinalStatus(status) && { nextCheckAt: null }) })
    .where(and(eq(payments.id, payment.id), eq(payments.status, payment.status)))
    .returning()
    .then(getFirstRow);
}
