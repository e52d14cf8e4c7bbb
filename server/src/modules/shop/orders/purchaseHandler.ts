import { and, eq, lt } from 'drizzle-orm';
import { enqueueJob } from '../../../jobs/job.ts';
import type { PurchaseHandler } from '../../payments/purchaseHandler.ts';
import { removePurchasedQuantities } from '../basket/basket.ts';
import { shopOrders } from '../tables.ts';
import { sendOrderMailJob } from './mails.ts';
import { changeOrderStatus, failOrder } from './transitions.ts';

export const shopOrderPurchaseHandler: PurchaseHandler = {
  kind: 'shop_order',

  async lockPurchase(transaction, purchaseId) {
    const [order] = await transaction
      .select()
      .from(shopOrders)
      .where(eq(shopOrders.id, purchaseId))
      .for('update');
    return (
      order && {
        userId: order.userId,
        amountKurus: order.totalKurus,
        isPayable: order.status === 'pending_payment',
      }
    );
  },

  async markPaid(transaction, { purchaseId, paymentRef, now }) {
    const order = await changeOrderStatus(transaction, purchaseId, {
      status: 'paid',
      paymentRef,
      paidAt: now,
    });
    if (!order?.userId) return;
    await removePurchasedQuantities(transaction, order.userId, order.id);
    await enqueueJob(transaction, sendOrderMailJob, { orderId: order.id, event: 'paid' });
  },

  markFailed: (transaction, { purchaseId }) => failOrder(transaction, purchaseId),

  async listUnpaidIds(database, { createdBefore, limit }) {
    const orders = await database
      .select({ id: shopOrders.id })
      .from(shopOrders)
      .where(and(eq(shopOrders.status, 'pending_payment'), lt(shopOrders.createdAt, createdBefore)))
      .orderBy(shopOrders.createdAt)
      .limit(limit);
    return orders.map((order) => order.id);
  },
};
