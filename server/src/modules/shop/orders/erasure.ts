import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../../database/client.ts';
import { shopOrders } from '../tables.ts';
import { failOrder, FINAL_STATUSES, lockUnpaidOrderId } from './transitions.ts';

/** Paid orders stay for bookkeeping. Deleting the `users` row detaches them and drops the basket. */
export async function deleteMemberOrders(transaction: Transaction, userId: string) {
  const unpaidOrderId = await lockUnpaidOrderId(transaction, userId);
  const isOwnOrder = eq(shopOrders.userId, userId);
  // A concurrent delivery report would otherwise still see the buyer and keep the address.
  await transaction.select({ id: shopOrders.id }).from(shopOrders).where(isOwnOrder).for('update');
  if (unpaidOrderId) await failOrder(transaction, unpaidOrderId);

  await transaction.delete(shopOrders).where(and(isOwnOrder, eq(shopOrders.status, 'failed')));
  await transaction
    .update(shopOrders)
    .set({ address: null })
    .where(and(isOwnOrder, inArray(shopOrders.status, FINAL_STATUSES)));
}
