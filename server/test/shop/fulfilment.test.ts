import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { ISTANBUL_ADDRESS } from '../../dev/sampleAddresses.ts';
import { users } from '../../src/modules/auth/tables.ts';
import { deleteMemberOrders } from '../../src/modules/shop/orders/erasure.ts';
import { shopOrders } from '../../src/modules/shop/tables.ts';
import { installSampleTariffs } from '../support/fees.ts';
import { createOperatorKey, generateTrackingNo } from '../support/fixtures.ts';
import { runPaymentSweeps } from '../support/payments.ts';
import { createPaidOrder, createUnpaidOrder, getStock } from '../support/shop.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
await installSampleTariffs(server);
const token = await createOperatorKey(server, 'shop');

const shipOrder = (id: string, trackingNo = generateTrackingNo()) =>
  server.post(`/operator/shop-orders/${id}/ship`, { token, body: { trackingNo } });
const deliverOrder = (id: string) => server.post(`/operator/shop-orders/${id}/deliver`, { token });
const cancelOrder = (id: string, restock = true) =>
  server.post(`/operator/shop-orders/${id}/cancel`, { token, body: { restock } });

describe('shipping', () => {
  it('queues paid orders only, oldest first', async () => {
    const olderOrder = await createPaidOrder(server);
    await createUnpaidOrder(server);
    const newerOrder = await createPaidOrder(server);

    const { body } = await server.get('/operator/shop-orders', { token });

    expect(body.items).toMatchObject([
      { id: olderOrder.id, address: ISTANBUL_ADDRESS },
      { id: newerOrder.id },
    ]);
  });

  it('gives the buyer a number that can be tracked', async () => {
    const { id, getOrder } = await createPaidOrder(server);
    const trackingNo = generateTrackingNo();

    await shipOrder(id, trackingNo);

    const { body } = await server.post('/tracking', { body: { trackingNumbers: [trackingNo] } });
    expect(await getOrder()).toMatchObject({ status: 'shipped', trackingNo });
    expect(body.results).toMatchObject([{ shipment: { trackingNo } }]);
  });

  it('mails the buyer once when the report is repeated', async () => {
    const { id } = await createPaidOrder(server);
    const trackingNo = generateTrackingNo();
    await shipOrder(id, trackingNo);

    const { status } = await shipOrder(id, trackingNo);
    await server.runDueJobs();

    expect(status).toBe(200);
    expect(server.sentMail.filter((mail) => mail.subject.endsWith('on its way'))).toHaveLength(1);
  });

  it('refuses a second tracking number', async () => {
    const { id } = await createPaidOrder(server);
    await shipOrder(id);

    expect((await shipOrder(id)).body.code).toBe('order_status_conflict');
  });

  it.each([shipOrder, deliverOrder, cancelOrder])(
    'refuses %o for an unpaid order',
    async (sendReport) => {
      const { id } = await createUnpaidOrder(server);

      expect((await sendReport(id)).body.code).toBe('order_status_conflict');
    },
  );

  it('records the delivery', async () => {
    const { id } = await createPaidOrder(server);
    await shipOrder(id);

    expect((await deliverOrder(id)).body).toMatchObject({
      status: 'delivered',
      address: ISTANBUL_ADDRESS,
      deliveredAt: server.clock.now().toISOString(),
    });
  });
});

describe('cancellation', () => {
  it('refunds and restocks once, however often it is requested', async () => {
    const previousTotal = server.bank.getNetTotalKurus();
    const { id, productId, getOrder } = await createPaidOrder(server);

    await Promise.all([cancelOrder(id), cancelOrder(id), cancelOrder(id)]);
    await runPaymentSweeps(server);

    expect(await getOrder()).toMatchObject({
      status: 'cancelled',
      refund: { status: 'completed' },
    });
    expect(server.bank.getNetTotalKurus()).toBe(previousTotal);
    expect(await getStock(server, productId)).toBe(5);
  });

  it('does not restock a lost parcel', async () => {
    const { id, productId } = await createPaidOrder(server);
    await shipOrder(id);

    expect((await cancelOrder(id, false)).body.status).toBe('cancelled');
    expect(await getStock(server, productId)).toBe(3);
  });
});

describe('account deletion', () => {
  function deleteAccount(userId: string) {
    return server.database.transaction(async (transaction) => {
      await deleteMemberOrders(transaction, userId);
      await transaction.delete(users).where(eq(users.id, userId));
    });
  }

  const findOrderRows = (id: string) =>
    server.database.select().from(shopOrders).where(eq(shopOrders.id, id));

  it('deletes an unpaid order and releases its stock', async () => {
    const { id, buyer, productId } = await createUnpaidOrder(server);

    await deleteAccount(buyer.id);

    expect(await findOrderRows(id)).toEqual([]);
    expect(await getStock(server, productId)).toBe(5);
  });

  it('keeps a finished order without its buyer and address', async () => {
    const { id, buyer } = await createPaidOrder(server);
    await cancelOrder(id);

    await deleteAccount(buyer.id);

    expect(await findOrderRows(id)).toMatchObject([
      { userId: null, address: null, totalKurus: 25_990 },
    ]);
  });

  it('keeps the address of an open order until it is delivered', async () => {
    const { id, buyer } = await createPaidOrder(server);

    await deleteAccount(buyer.id);

    expect((await shipOrder(id)).body.address).toEqual(ISTANBUL_ADDRESS);
    expect((await deliverOrder(id)).body.address).toBeNull();
  });
});
