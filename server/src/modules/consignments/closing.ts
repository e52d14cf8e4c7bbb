import { inArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import { requestRefund } from '../payments/refunds.ts';
import { ERASED_ADDRESS } from '../postalCodes/addressSchemas.ts';
import { recordShipments } from '../tracking/ingestion.ts';
import { consignments, type ConsignmentRow } from './tables.ts';

const eventCodesByStatus = {
  cancelled: 'PRE_ACCEPTANCE_CANCELLED',
  expired: 'PRE_ACCEPTANCE_EXPIRED',
} as const;

export async function erasePersonalData(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<void> {
  await transaction
    .update(consignments)
    .set({ sender: ERASED_ADDRESS, recipient: ERASED_ADDRESS, contentDesc: '' })
    .where(condition);
}

const hasIdOf = (rows: ConsignmentRow[]) =>
  inArray(
    consignments.id,
    rows.map(({ id }) => id),
  );

/**
 * Gives locked rows a final status, and erases those whose account is deleted. Returns the rows as
 * they were before erasure.
 */
export async function closeConsignments(
  transaction: Transaction,
  rows: ConsignmentRow[],
  status: 'accepted' | 'cancelled' | 'expired',
  now: Date,
): Promise<ConsignmentRow[]> {
  const closedRows = await transaction
    .update(consignments)
    .set({ status, closedAt: now })
    .where(hasIdOf(rows))
    .returning();
  const detachedRows = rows.filter(({ userId }) => userId === null);
  if (detachedRows.length > 0) await erasePersonalData(transaction, hasIdOf(detachedRows));
  return closedRows;
}

/** Closes locked rows that will not be sent: tells tracking, and refunds the paid ones. */
export async function voidConsignments(
  transaction: Transaction,
  rows: ConsignmentRow[],
  status: keyof typeof eventCodesByStatus,
  now: Date,
): Promise<ConsignmentRow[]> {
  for (const { id, paymentRef } of rows) {
    if (paymentRef) await requestRefund(transaction, { purchaseId: id, now });
  }
  const code = eventCodesByStatus[status];
  const reports = rows.flatMap(({ barcode, sender }) =>
    barcode ? { trackingNo: barcode, events: [{ time: now, code, place: sender.province }] } : [],
  );
  await recordShipments(transaction, reports, now);
  return closeConsignments(transaction, rows, status, now);
}
