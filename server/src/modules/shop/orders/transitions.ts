import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../../database/client.ts';
import { releaseStock } from '../stock.ts';
import { shopOrders, type ShopOrderRow, type ShopOrderStatus } from '../tables.ts';

/** The statuses from which each status can be reached. */
const PREVIOUS_STATUSES: Record<ShopOrderStatus, ShopOrderStatus[]> = {
  pending_payment: [],
  paid: ['pending_payment'],
  failed: ['pending_payment'],
  shipped: ['paid'],
  delivered: ['shipped'],
  cancelled: ['paid', 'shipped', 'delivered'],
};

/** The operator no longer needs the address of an order in one of these. */
export const FINAL_STATUSES: ShopOrderStatus[] = ['delivered', 'cancelled', 'failed'];

const addressUnlessBuyerDeleted = sql`case when ${shopOrders.userId} is not null then ${shopOrders.address} end`;

export type StatusChange = Pick<ShopOrderRow, 'status'> & Partial<ShopOrderRow>;

/** Returns the updated order, or undefined if its current status does not allow `change`. */
export async function changeOrderStatus(
  transaction: Transaction,
  id: string,
  change: StatusChange,
) {
  const isFinal = FINAL_STATUSES.includes(change.status);
  const [order] = await transaction
    .update(shopOrders)
    .set({ ...change, ...(isFinal && { address: addressUnlessBuyerDeleted }) })
    .where(and(eq(shopOrders.id, id), inArray(shopOrders.status, PREVIOUS_STATUSES[change.status])))
    .returning();
  return order;
}

export async function lockUnpaidOrderId(transaction: Transaction, userId: string) {
  const [order] = await transaction
    .select({ id: shopOrders.id })
    .from(shopOrders)
    .where(and(eq(shopOrders.userId, userId), eq(shopOrders.status, 'pending_payment')))
    .for('update');
  return order?.id;
}

export async function failOrder(transaction: Transaction, id: string) {
  if (await changeOrderStatus(transaction, id, { status: 'failed' })) {
    await releaseStock(transaction, id);
  }
}
