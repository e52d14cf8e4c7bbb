import type { Queryable } from '../../database/client.ts';
import { toIstanbulDate } from '../../values/dates.ts';
import { toPrice } from '../../values/money.ts';
import { getRefundsByPurchaseId } from '../payments/refunds.ts';
import { getCancelDeadline } from './schedule.ts';
import type { OperatorTelegram, Telegram } from './schemas.ts';
import type { TelegramRow } from './tables.ts';

export function isCancellable({ status, deliverAt }: TelegramRow, now: Date): boolean {
  return status === 'paid' && now < getCancelDeadline(deliverAt);
}

export function toOperatorTelegram(row: TelegramRow): OperatorTelegram {
  return {
    id: row.id,
    reference: row.reference,
    status: row.status,
    occasion: row.occasion,
    text: row.text,
    recipient: row.recipient,
    senderName: row.senderName,
    senderPhone: row.senderPhone,
    deliverOn: toIstanbulDate(row.deliverAt),
    deliverAt: row.deliverAt.toISOString(),
  };
}

export function toTelegram(row: TelegramRow, now: Date, refund?: Telegram['refund']): Telegram {
  return {
    ...toOperatorTelegram(row),
    ...toPrice(row.feeKurus),
    paymentRef: row.paymentRef,
    failureReason: row.failureReason,
    canCancel: isCancellable(row, now),
    cancelDeadline: getCancelDeadline(row.deliverAt).toISOString(),
    refund: refund ?? null,
    createdAt: row.createdAt.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
    dispatchedAt: row.dispatchedAt?.toISOString() ?? null,
    closedAt: row.closedAt?.toISOString() ?? null,
  };
}

export async function loadTelegram(
  database: Queryable,
  row: TelegramRow,
  now: Date,
): Promise<Telegram> {
  const refunds = await getRefundsByPurchaseId(database, [row.id]);
  return toTelegram(row, now, refunds.get(row.id));
}
