import { and, eq, isNull, lt } from 'drizzle-orm';
import { ApiError } from '../../http/problems.ts';
import type { PurchaseHandler } from '../payments/purchaseHandler.ts';
import { getTelegramRowByProof, lockTelegram } from './lookup.ts';
import { telegramProblems } from './problems.ts';
import { telegrams } from './tables.ts';

export const telegramPurchaseHandler: PurchaseHandler = {
  kind: 'telegram',

  async lockPurchase(transaction, purchaseId) {
    const row = await lockTelegram(transaction, purchaseId);
    if (!row) return undefined;
    return {
      userId: row.userId,
      amountKurus: row.feeKurus,
      isPayable: row.status === 'pending_payment',
    };
  },

  async assertPaymentCanStart(transaction, purchaseId, now) {
    const row = await lockTelegram(transaction, purchaseId);
    if (row && row.deliverAt <= now)
      throw new ApiError(telegramProblems.telegram_delivery_time_passed);
  },

  async markPaid(transaction, { purchaseId, paymentRef, now }) {
    await transaction
      .update(telegrams)
      .set({ status: 'paid', paymentRef, paidAt: now })
      .where(eq(telegrams.id, purchaseId));
  },

  async markFailed(transaction, { purchaseId, reason, now }) {
    await transaction
      .update(telegrams)
      .set({ status: 'failed', failureReason: `payment_${reason}`, closedAt: now })
      .where(eq(telegrams.id, purchaseId));
  },

  async listUnpaidIds(database, { createdBefore, limit }) {
    const rows = await database
      .select({ id: telegrams.id })
      .from(telegrams)
      .where(
        and(
          isNull(telegrams.paymentRef),
          eq(telegrams.status, 'pending_payment'),
          lt(telegrams.createdAt, createdBefore),
        ),
      )
      .orderBy(telegrams.createdAt)
      .limit(limit);
    return rows.map(({ id }) => id);
  },

  async findGuestPurchaseId(dependencies, proof, clientIp) {
    return (await getTelegramRowByProof(dependencies, proof, clientIp)).id;
  },
};
