import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import { erasePersonalData, voidConsignments } from './closing.ts';
import { lockConsignments } from './lookup.ts';
import { consignments } from './tables.ts';

/**
 * Deletes the unpaid consignments. The paid ones, which include pre-acceptances paid at a branch,
 * stay for bookkeeping: an open order is still picked up, and is erased when it closes.
 */
export async function deleteMemberConsignments(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const isOwn = eq(consignments.userId, userId);
  const openRows = await lockConsignments(transaction, and(isOwn, isNull(consignments.closedAt)));
  const unpaidRows = openRows.filter(({ paymentRef }) => paymentRef === null);
  await voidConsignments(transaction, unpaidRows, 'cancelled', now);

  await transaction
    .delete(consignments)
    .where(and(isOwn, isNull(consignments.paymentRef), ne(consignments.status, 'accepted')));
  await erasePersonalData(transaction, and(isOwn, isNotNull(consignments.closedAt)));
}
