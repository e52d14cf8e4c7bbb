import { eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { findPendingPayment } from '../payments/attempts.ts';
import { requestRefund } from '../payments/refunds.ts';
import { eraseClosedTelegrams } from './erasure.ts';
import { lockTelegram } from './lookup.ts';
import { telegramProblems } from './problems.ts';
import { isCancellable, loadTelegram } from './responses.ts';
import type { StatusReport, Telegram } from './schemas.ts';
import { telegrams, type TelegramRow, type TelegramStatus } from './tables.ts';

const previousStatusesByReport: Record<StatusReport['status'], TelegramStatus[]> = {
  in_delivery: ['paid'],
  delivered: ['in_delivery'],
  failed: ['paid', 'in_delivery'],
};

/** Gives a locked, paid telegram its final status, and refunds it unless it was delivered. */
async function closeTelegram(
  transaction: Transaction,
  id: string,
  outcome: Pick<TelegramRow, 'status' | 'failureReason'>,
  now: Date,
): Promise<TelegramRow> {
  const row = await transaction
    .update(telegrams)
    .set({ ...outcome, closedAt: now })
    .where(eq(telegrams.id, id))
    .returning()
    .then(getFirstRow);
  if (row.status !== 'delivered') await requestRefund(transaction, { purchaseId: id, now });
  if (row.isAccountDeleted) await eraseClosedTelegrams(transaction, eq(telegrams.id, id));
  return row;
}

/** The caller must have authorized `id`. Repeating it returns the same refund. */
export function cancelTelegram({ database, clock }: Dependencies, id: string): Promise<Telegram> {
  return database.transaction(async (transaction) => {
    const row = await lockTelegram(transaction, id);
    if (!row) throw new ApiError(commonProblems.not_found);
    const now = clock.now();
    if (row.status === 'cancelled') return loadTelegram(transaction, row, now);
    if (!isCancellable(row, now)) throw new ApiError(telegramProblems.telegram_not_cancellable);

    const outcome = { status: 'cancelled', failureReason: null } as const;
    return loadTelegram(transaction, await closeTelegram(transaction, id, outcome, now), now);
  });
}

/**
 * Deletes a telegram that awaits payment. One with a pending payment fails instead, so that the
 * refund of a late approval shows. The caller must have authorized `id`.
 */
export function discardTelegram({ database, clock }: Dependencies, id: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const row = await lockTelegram(transaction, id);
    if (!row) throw new ApiError(commonProblems.not_found);
    if (row.status !== 'pending_payment') {
      throw new ApiError(telegramProblems.telegram_not_cancellable);
    }

    if (await findPendingPayment(transaction, id)) {
      await transaction
        .update(telegrams)
        .set({ status: 'failed', failureReason: 'payment_timed_out', closedAt: clock.now() })
        .where(eq(telegrams.id, id));
    } else {
      await transaction.delete(telegrams).where(eq(telegrams.id, id));
    }
  });
}

/** Applies the telegram desk's report. Repeating the current status changes nothing. */
export function recordStatusReport(
  { database, clock }: Dependencies,
  id: string,
  report: StatusReport,
): Promise<void> {
  const { status } = report;
  return database.transaction(async (transaction) => {
    const row = await lockTelegram(transaction, id);
    if (!row) throw new ApiError(commonProblems.not_found);
    if (row.status === status) return;
    if (!previousStatusesByReport[status].includes(row.status)) {
      throw new ApiError(telegramProblems.telegram_status_conflict, {
        parameters: { currentStatus: row.status, status },
      });
    }

    const now = clock.now();
    if (status === 'in_delivery') {
      await transaction
        .update(telegrams)
        .set({ status, dispatchedAt: now })
        .where(eq(telegrams.id, id));
      return;
    }
    const failureReason = report.status === 'failed' ? report.reason : null;
    await closeTelegram(transaction, id, { status, failureReason }, now);
  });
}
