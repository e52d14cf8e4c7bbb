import { describe, expect, it } from 'vitest';
import { openCardPage, submitCard, submitForm } from '../../dev/fakeBank/payer.ts';
import { installSampleTariffs } from '../support/fees.ts';
import { createMember } from '../support/fixtures.ts';
import {
  declinePurchase,
  payPurchase,
  requestPayment,
  runPaymentSweeps,
  startPayment,
} from '../support/payments.ts';
import { countQueries } from '../support/queries.ts';
import { createPaidOrder, createProductId, createUnpaidOrder, getStock } from '../support/shop.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
await installSampleTariffs(server);

describe('a paid order', () => {
  it('has its payment’s reference and keeps its stock', async () => {
    const { getOrder, productId } = await createPaidOrder(server);

    expect(await getOrder()).toMatchObject({ status: 'paid', paymentRef: expect.any(String) });
    expect(await getStock(server, productId)).toBe(3);
  });

  it('is charged its total', async () => {
    const previousTotal = server.bank.getNetTotalKurus();

    await createPaidOrder(server);

    expect(server.bank.getNetTotalKurus() - previousTotal).toBe(25_990);
  });

  it('empties the basket', async () => {
    const { buyer } = await createPaidOrder(server);

    expect((await buyer.getBasket()).lines).toEqual([]);
  });

  it('leaves what was added to the basket after checkout', async () => {
    const { buyer, productId, purchase } = await createUnpaidOrder(server);
    const lines = [
      { productId, qty: 1 },
      { productId: await createProductId(server), qty: 2 },
    ];
    for (const body of lines) await server.post('/basket/lines', { token: buyer.token, body });

    await payPurchase(server, purchase);

    expect((await buyer.getBasket()).lines).toMatchObject(lines);
  });

  it('gets a receipt in the buyer’s language', async () => {
    const { buyer, reference } = await createPaidOrder(server, 'tr');

    await server.runDueJobs();

    expect(server.sentMail).toMatchObject([
      { to: buyer.email, subject: `${reference} numaralı siparişinizin makbuzu` },
    ]);
    expect(server.sentMail[0]?.receipt).toEqual({
      lines: [
        { label: '2 × Lale', value: '₺200,00' },
        { label: 'Kargo', value: '₺59,90' },
      ],
      total: { label: 'Toplam (KDV dâhil)', value: '₺259,90' },
    });
  });
});

describe('an unpaid order', () => {
  it('fails on a decline, releases the stock and keeps the basket', async () => {
    const { buyer, productId, purchase, getOrder } = await createUnpaidOrder(server);

    await declinePurchase(server, purchase);

    expect((await getOrder()).status).toBe('failed');
    expect(await getStock(server, productId)).toBe(5);
    expect((await buyer.getBasket()).itemCount).toBe(2);
  });

  it.each([
    [29, 'pending_payment', 3],
    [31, 'failed', 5],
  ])('after %d minutes is %s', async (minutes, status, stock) => {
    const { productId, getOrder } = await createUnpaidOrder(server);

    server.clock.advance({ minutes });
    await runPaymentSweeps(server);

    expect((await getOrder()).status).toBe(status);
    expect(await getStock(server, productId)).toBe(stock);
  });

  it('is refunded if the bank approves it after the next checkout released it', async () => {
    const { buyer, purchase, getOrder } = await createUnpaidOrder(server);
    const previousTotal = server.bank.getNetTotalKurus();
    const { pageUrl } = await startPayment(server, purchase);
    const cardForm = await openCardPage(pageUrl);
    await buyer.checkOut();

    await submitForm(await submitCard(cardForm, 'approved'));
    await runPaymentSweeps(server);

    expect((await getOrder()).status).toBe('failed');
    expect(server.bank.getNetTotalKurus()).toBe(previousTotal);
  });
});

describe('a member’s orders', () => {
  it('are hidden from other members', async () => {
    const { id, purchase } = await createUnpaidOrder(server);
    const { token } = await createMember(server);

    expect((await server.get(`/shop-orders/${id}`, { token })).status).toBe(404);
    expect((await server.get('/shop-orders', { token })).body.items).toEqual([]);
    expect((await requestPayment(server, { ...purchase, token })).status).toBe(404);
  });

  it('are listed newest first, page by page', async () => {
    const { id, buyer } = await createUnpaidOrder(server);
    const { token } = buyer;
    server.clock.advance({ minutes: 1 });
    const newerOrder = (await buyer.checkOut()).body;

    const firstPage = (await server.get('/shop-orders?limit=1', { token })).body;
    const secondPage = (
      await server.get(`/shop-orders?limit=1&cursor=${firstPage.nextCursor}`, { token })
    ).body;

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: newerOrder.id },
      { id },
    ]);
  });

  it('load with the same number of queries however many there are', async () => {
    const { buyer } = await createUnpaidOrder(server);
    const countListQueries = () =>
      countQueries(() => server.get('/shop-orders', { token: buyer.token }));
    const queryCount = await countListQueries();

    await buyer.checkOut();

    expect(await countListQueries()).toBe(queryCount);
  });
});
