import { addMinutes } from 'date-fns';
import { getFirstRow, type Queryable } from '../../src/database/client.ts';
import { PAYMENT_TIMEOUT_MINUTES } from '../../src/modules/payments/attempts.ts';
import { generateRefundReference } from '../../src/modules/payments/refunds.ts';
import { payments, refunds, type Payment } from '../../src/modules/payments/tables.ts';
import { generateToken, hashToken } from '../../src/values/secrets.ts';

interface PaidPayment extends Pick<Payment, 'purchaseKind' | 'purchaseId' | 'userId'> {
  amountKurus: number;
  paidAt: Date;
  refundStatus?: 'pending' | 'completed';
}

/** Records the payment of a purchase that a seed inserts as paid. */
export async function seedPaidPayment(
  queryable: Queryable,
  { paidAt, refundStatus, ...purchase }: PaidPayment,
): Promise<{ paymentRef: string }> {
  const payment = await queryable
    .insert(payments)
    .values({
      ...purchase,
      status: 'paid',
      tokenHash: hashToken(generateToken()),
      createdAt: paidAt,
      updatedAt: paidAt,
      expiresAt: addMinutes(paidAt, PAYMENT_TIMEOUT_MINUTES),
    })
    .returning()
    .then(getFirstRow);

  if (refundStatus) {
    await queryable.insert(refunds).values({
      reference: generateRefundReference(),
      paymentId: payment.id,
      amountKurus: payment.amountKurus,
      status: refundStatus,
      nextAttemptAt: paidAt,
      createdAt: paidAt,
      completedAt: refundStatus === 'completed' ? paidAt : null,
    });
  }
  return { paymentRef: payment.id };
}
