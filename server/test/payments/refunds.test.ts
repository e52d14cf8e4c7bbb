import { describe, expect, it, vi } from 'vitest';
import { MAX_REFUND_ATTEMPTS } from '../../src/modules/payments/refundProcessing.ts';
import { countPendingRefunds, getRefundsByPurchaseId } from '../../src/modules/payments/refunds.ts';
import { createOperatorKey } from '../support/fixtures.ts';
import { payPurchase, runPaymentSweeps } from '../support/payments.ts';
import { PRICE_KURUS, startPaymentServer } from './paymentServer.ts';

const server = await startPaymentServer();
const { bank, clock, database } = server;
const operatorKey = await createOperatorKey(server, 'payments');

async function createCancelledPurchase() {
  const purchase = await server.createPurchase();
  const payment = await payPurchase(server, purchase);
  return { ...purchase, paymentId: payment.id, refund: await server.cancelPurchase(purchase) };
}

async function getRefundStatus({ purchaseId }: { purchaseId: string }) {
  return (await getRefundsByPurchaseId(database, [purchaseId])).get(purchaseId)?.status;
}

async function sweepAfter(minutes: number) {
  clock.advance({ minutes });
  await runPaymentSweeps(server);
}

async function listRejectedRefunds() {
  return (await server.get('/operator/rejected-refunds', { token: operatorKey })).body.items;
}

describe('requesting a refund', () => {
  it('gives a reference before the bank is called', async () => {
    const { refund } = await createCancelledPurchase();

    expect(refund).toEqual({ reference: expect.stringMatching(/^RF\w{12}$/), status: 'pending' });
    expect(bank.getNetTotalKurus()).toBe(PRICE_KURUS);
  });

  it('gives the same refund when repeated', async () => {
    const purchase = await createCancelledPurchase();

    expect(await server.cancelPurchase(purchase)).toEqual(purchase.refund);
  });

  it('gives none for an unpaid purchase', async () => {
    expect(await server.cancelPurchase(await server.createPurchase())).toBeNull();
  });

  it("counts as the member's pending refund until it completes", async () => {
    const { userId } = await createCancelledPurchase();
    expect(await countPendingRefunds(database, userId)).toBe(1);

    await server.runDueJobs();

    expect(await countPendingRefunds(database, userId)).toBe(0);
  });
});

describe('sending a refund', () => {
  it('voids a sale before settlement', async () => {
    const purchase = await createCancelledPurchase();

    await server.runDueJobs();

    expect(await getRefundStatus(purchase)).toBe('completed');
    expect(bank.listEntries()).toMatchObject([{ status: 'voided', refundsKurus: [] }]);
  });

  it('credits a sale after settlement', async () => {
    const purchase = await createCancelledPurchase();
    bank.settleDay();

    await server.runDueJobs();

    expect(await getRefundStatus(purchase)).toBe('completed');
    expect(bank.listEntries()).toMatchObject([{ status: 'settled', refundsKurus: [PRICE_KURUS] }]);
  });

  it('credits only what a manual refund at the bank left', async () => {
    const { paymentId } = await createCancelledPurchase();
    bank.settleDay();
    await server.dependencies.paymentGateway.creditSale(paymentId, 4500);

    await server.runDueJobs();

    expect(bank.listEntries()).toMatchObject([{ refundsKurus: [4500, PRICE_KURUS - 4500] }]);
  });

  it('credits a sale that is settled between the query and the void', async () => {
    const purchase = await createCancelledPurchase();
    bank.settleDay();
    vi.spyOn(server.dependencies.paymentGateway, 'queryOrder').mockResolvedValueOnce({
      status: 'captured',
      amountKurus: PRICE_KURUS,
    });

    await server.runDueJobs();
    await sweepAfter(1);

    expect(await getRefundStatus(purchase)).toBe('completed');
    expect(bank.getNetTotalKurus()).toBe(0);
  });

  it('sends it once when workers race', async () => {
    await createCancelledPurchase();
    bank.settleDay();
    const creditSpy = vi.spyOn(server.dependencies.paymentGateway, 'creditSale');

    await Promise.all([server.runDueJobs(), runPaymentSweeps(server), runPaymentSweeps(server)]);

    expect(creditSpy).toHaveBeenCalledOnce();
    expect(bank.getNetTotalKurus()).toBe(0);
  });

  it.each(['stalled', 'stalled_after_refund'] as const)(
    'refunds once after a timeout of a bank that is %s',
    async (api) => {
      const purchase = await createCancelledPurchase();
      bank.settleDay();
      server.shortenBankTimeout();
      const creditSpy = vi.spyOn(server.dependencies.paymentGateway, 'creditSale');
      bank.setFaults({ api });
      await server.runDueJobs();
      expect(await getRefundStatus(purchase)).toBe('pending');

      bank.setFaults({});
      await sweepAfter(2);

      expect(await getRefundStatus(purchase)).toBe('completed');
      expect(creditSpy).toHaveBeenCalledOnce();
      expect(bank.getNetTotalKurus()).toBe(0);
    },
  );

  it("resumes a crashed worker's refund when its lease ends", async () => {
    const purchase = await createCancelledPurchase();
    vi.spyOn(server.dependencies.paymentGateway, 'voidSale').mockRejectedValueOnce(new Error());
    await runPaymentSweeps(server);

    await sweepAfter(1);
    expect(await getRefundStatus(purchase)).toBe('pending');
    await sweepAfter(1);

    expect(await getRefundStatus(purchase)).toBe('completed');
    expect(bank.getNetTotalKurus()).toBe(0);
  });
});

describe('a refund that the bank rejects', () => {
  async function createRejectedRefund() {
    const purchase = await createCancelledPurchase();
    bank.setFaults({ rejectsRefunds: true });
    await server.runDueJobs();
    bank.setFaults({});
    const [{ id }] = await listRejectedRefunds();
    return { ...purchase, path: `/operator/rejected-refunds/${id}` };
  }

  it('joins the operator queue and stays pending for the payer', async () => {
    const purchase = await createRejectedRefund();

    await sweepAfter(60);

    expect(await listRejectedRefunds()).toMatchObject([
      { amount: '145.00', errorCode: 'ISO8583-62', bankOrderId: purchase.paymentId },
    ]);
    expect(await getRefundStatus(purchase)).toBe('pending');
    expect(bank.getNetTotalKurus()).toBe(PRICE_KURUS);
  });

  it('joins the queue when every retry is refused', async () => {
    await createCancelledPurchase();
    bank.clearEntries();

    for (let count = 0; count < MAX_REFUND_ATTEMPTS; count += 1) await sweepAfter(30);

    expect(await listRejectedRefunds()).toMatchObject([{ errorCode: 'sale_not_found' }]);
  });

  it('is sent again when the operator retries it', async () => {
    const purchase = await createRejectedRefund();

    await server.post(`${purchase.path}/retry`, { token: operatorKey });
    await runPaymentSweeps(server);

    expect(await getRefundStatus(purchase)).toBe('completed');
    expect(bank.getNetTotalKurus()).toBe(0);
  });

  it('cannot be sent again after the operator paid it by other means', async () => {
    const purchase = await createRejectedRefund();

    await server.post(`${purchase.path}/complete`, { token: operatorKey });
    const response = await server.post(`${purchase.path}/retry`, { token: operatorKey });

    expect(response.status).toBe(404);
    expect(await getRefundStatus(purchase)).toBe('completed');
  });

  it('is hidden from a key without the payments scope', async () => {
    const token = await createOperatorKey(server, 'shop');

    expect((await server.get('/operator/rejected-refunds', { token })).status).toBe(403);
  });
});
