import { eq } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { toIstanbulDate } from '../../values/dates.ts';
import { insertArchiveEntry } from '../archive/entries.ts';
import { MAX_LABEL_LENGTH } from '../archive/schemas.ts';
import { users } from '../auth/tables.ts';
import { addBusinessDays, loadHolidays } from '../fees/businessDays.ts';
import { findPendingPayment } from '../payments/attempts.ts';
import { recordShipments } from '../tracking/ingestion.ts';
import { closeConsignments, voidConsignments } from './closing.ts';
import { hasBarcodeOrReference, isOwnConsignment, lockConsignments } from './lookup.ts';
import { consignmentProblems } from './problems.ts';
import { loadConsignment } from './responses.ts';
import type { Consignment } from './schemas.ts';
import { consignments, type ConsignmentRow } from './tables.ts';

/** Repeating it returns the same refund. */
export function cancelConsignment(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
): Promise<Consignment> {
  return database.transaction(async (transaction) => {
    const [row] = await lockConsignments(transaction, isOwnConsignment(userId, id));
    if (!row) throw new ApiError(commonProblems.not_found);
    const now = clock.now();
    if (row.status === 'cancelled') return loadConsignment(transaction, row, now);
    if (row.closedAt) throw new ApiError(consignmentProblems.consignment_not_cancellable);

    const cancelledRows = await voidConsignments(transaction, [row], 'cancelled', now);
    return loadConsignment(transaction, getFirstRow(cancelledRows), now);
  });
}

/** Deletes a draft. One with a pending payment is cancelled instead, so that its refund shows. */
export function discardDraft(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const [row] = await lockConsignments(transaction, isOwnConsignment(userId, id));
    if (!row) throw new ApiError(commonProblems.not_found);
    if (row.status !== 'draft') throw new ApiError(consignmentProblems.consignment_not_cancellable);

    if (await findPendingPayment(transaction, id)) {
      await voidConsignments(transaction, [row], 'cancelled', clock.now());
    } else {
      await transaction.delete(consignments).where(eq(consignments.id, id));
    }
  });
}

/** The archive locks the member. Account deletion locks the member first, so this must too. */
async function lockSenderAndConsignment(
  transaction: Transaction,
  code: string,
): Promise<ConsignmentRow> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .innerJoin(consignments, eq(consignments.userId, users.id))
    .where(hasBarcodeOrReference(code))
    .for('no key update', { of: users });
  const [row] = await lockConsignments(transaction, hasBarcodeOrReference(code));
  if (!row) throw new ApiError(commonProblems.not_found);
  return row;
}

/** Takes over a parcel at a branch or on pickup. Repeating it changes nothing. */
export function acceptConsignment(
  { database, clock }: Dependencies,
  code: string,
  place: string,
): Promise<ConsignmentRow> {
  return database.transaction(async (transaction) => {
    const row = await lockSenderAndConsignment(transaction, code);
    const { status, barcode: trackingNo, userId } = row;
    const now = clock.now();
    if (status === 'accepted') return row;
    if (status === 'cancelled') throw new ApiError(consignmentProblems.consignment_cancelled);
    // The deadline holds whether or not the expiry job has run.
    if (status === 'expired' || now >= row.expiresAt) {
      throw new ApiError(consignmentProblems.consignment_expired);
    }
    if (!trackingNo) throw new ApiError(consignmentProblems.consignment_unpaid);

    const today = toIstanbulDate(now);
    const holidayDates = await loadHolidays(transaction, today);
    const estimatedDeliveryDate = addBusinessDays(today, row.etaDaysMax, holidayDates);
    const events = [{ time: now, code: 'EMA', place }];
    await recordShipments(transaction, [{ trackingNo, estimatedDeliveryDate, events }], now);
    if (userId) {
      const label = [...row.recipient.name].slice(0, MAX_LABEL_LENGTH).join('');
      await insertArchiveEntry(transaction, { userId, trackingNo, label, addedAt: now });
    }
    return getFirstRow(await closeConsignments(transaction, [row], 'accepted', now));
  });
}
