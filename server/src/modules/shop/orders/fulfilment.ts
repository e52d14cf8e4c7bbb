import { eq } from 'drizzle-orm';
import type { Transaction } from '../../../database/client.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ApiError, commonProblems } from '../../../http/problems.ts';
import { enqueueJob } from '../../../jobs/job.ts';
import { requestRefund } from '../../payments/refunds.ts';
import { HOME_COUNTRY } from '../../postalCodes/countries.ts';
import { recordShipments } from '../../tracking/ingestion.ts';
import { shopProblems } from '../problems.ts';
import { releaseStock } from '../stock.ts';
import { shopOrders } from '../tables.ts';
import { sendOrderMailJob } from './mails.ts';
import type { Cancellation } from './schemas.ts';
import { changeOrderStatus, type StatusChange } from './transitions.ts';

/** Returns the updated order, or undefined if the report repeats one that was already applied. */
async function applyReport(transaction: Transaction, id: string, change: StatusChange) {
  const updatedOrder = await changeOrderStatus(transaction, id, change);
  if (updatedOrder) return updatedOrder;

  const [order] = await transaction.select().from(shopOrders).where(eq(shopOrders.id, id));
  if (!order) throw new ApiError(commonProblems.not_found);
  const { status, trackingNo = order.trackingNo } = change;
  if (order.status === status && order.trackingNo === trackingNo) return undefined;
  throw new ApiError(shopProblems.order_status_conflict, { parameters: { status: order.status } });
}

export function shipOrder({ database, clock }: Dependencies, id: string, trackingNo: string) {
  const now = clock.now();
  return database.transaction(async (transaction) => {
    const order = await applyReport(transaction, id, {
      status: 'shipped',
      trackingNo,
      shippedAt: now,
    });
    if (!order) return;
    // The number is trackable at once, before its first scan.
    const destination = { country: HOME_COUNTRY, province: order.address?.province };
    await recordShipments(transaction, [{ trackingNo, destination }], now);
    await enqueueJob(transaction, sendOrderMailJob, { orderId: id, event: 'shipped' });
  });
}

export async function deliverOrder({ database, clock }: Dependencies, id: string) {
  await database.transaction((transaction) =>
    applyReport(transaction, id, { status: 'delivered', deliveredAt: clock.now() }),
  );
}

export function cancelOrder(
  { database, clock }: Dependencies,
  id: string,
  { restock }: Cancellation,
) {
  const now = clock.now();
  return database.transaction(async (transaction) => {
    const order = await applyReport(transaction, id, { status: 'cancelled', cancelledAt: now });
    if (!order) return;
    await requestRefund(transaction, { purchaseId: id, now });
    if (restock) await releaseStock(transaction, id);
    await enqueueJob(transaction, sendOrderMailJob, { orderId: id, event: 'cancelled' });
  });
}
