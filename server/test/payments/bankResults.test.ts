import { describe, expect, it, vi } from 'vitest';
import { openCardPage, payOnBankPage, submitCard, submitForm } from '../../dev/fakeBank/payer.ts';
import { computeFormHash } from '../../src/modules/payments/gateway/formHash.ts';
import { getPayment, payPurchase, runPaymentSweeps, startPayment } from '../support/payments.ts';
import { PRICE_KURUS, startPaymentServer } from './paymentServer.ts';

const server = await startPaymentServer();
const { bank, clock } = server;

const postCallback = (fields: Record<string, string>) =>
  submitForm({ actionUrl: `${server.url}/payments/callback`, fields });

/** A purchase whose payer is looking at the bank's card page. */
async function openPayment() {
  const purchase = await server.createPurchase();
  const session = await startPayment(server, purchase);
  return { purchase, session, cardForm: await openCardPage(session.pageUrl) };
}

describe('callbacks', () => {
  it('marks the payment paid when the browser never returns', async () => {
    const { purchase, cardForm } = await openPayment();

    await submitCard(cardForm, 'approved');

    expect(await server.getPurchase(purchase)).toMatchObject({ status: 'paid' });
  });

  it('ignores a forged approval, even with a valid hash', async () => {
    const { purchase, session } = await openPayment();
    const fields = { oid: session.id, Response: 'Approved', ProcReturnCode: '00', mdStatus: '1' };
    const hash = computeFormHash(fields, server.dependencies.config.bank.storeKey);

    await postCallback({ ...fields, hash });

    expect(await getPayment(server, session)).toMatchObject({ status: 'pending' });
    expect(await server.getPurchase(purchase)).toMatchObject({ status: 'unpaid' });
    expect(bank.getNetTotalKurus()).toBe(0);
  });

  it('ignores a forged failure of an approved payment', async () => {
    const { session, cardForm } = await openPayment();
    bank.setFaults({ callbackCount: 0 });
    await submitCard(cardForm, 'approved');

    const actionUrl = `${server.url}/payments/return/failure`;
    await submitForm({ actionUrl, fields: { oid: session.id, Response: 'Declined' } });

    expect(await getPayment(server, session)).toMatchObject({ status: 'paid' });
    expect(bank.getNetTotalKurus()).toBe(PRICE_KURUS);
  });

  it('applies a repeated callback once', async () => {
    const purchase = await server.createPurchase();
    bank.setFaults({ callbackCount: 5 });

    const payment = await payPurchase(server, purchase);

    expect(payment).toMatchObject({ status: 'paid', refund: null });
    expect(await server.getPurchase(purchase)).toMatchObject({ status: 'paid', paidCount: 1 });
    expect(bank.getNetTotalKurus()).toBe(PRICE_KURUS);
  });

  it('finds the approval by reconciliation when the callback is lost', async () => {
    const { purchase, cardForm } = await openPayment();
    bank.setFaults({ callbackCount: 0 });
    await submitCard(cardForm, 'approved');

    clock.advance({ minutes: 1 });
    await runPaymentSweeps(server);

    expect(await server.getPurchase(purchase)).toMatchObject({ status: 'paid' });
    expect(bank.getNetTotalKurus()).toBe(PRICE_KURUS);
  });

  it('refunds an approval whose callback arrives after the timeout', async () => {
    const { purchase, session, cardForm } = await openPayment();
    clock.advance({ minutes: 31 });
    await runPaymentSweeps(server);

    await submitCard(cardForm, 'approved');
    await server.runDueJobs();

    expect(await getPayment(server, session)).toMatchObject({
      status: 'reversed',
      refund: { status: 'completed' },
    });
    expect(await server.getPurchase(purchase)).toMatchObject({ status: 'timed_out' });
    expect(bank.listEntries()).toMatchObject([{ status: 'voided' }]);
    expect(bank.getNetTotalKurus()).toBe(0);
  });

  it('does not acknowledge a callback that it could not verify', async () => {
    const { session } = await openPayment();
    bank.setFaults({ api: 'unavailable' });

    expect((await postCallback({ oid: session.id })).status).toBe(503);
  });

  it.each(['oid=unknown', 'ErrMsg=%DDptal%FD%00', ''])(
    'acknowledges the body "%s"',
    async (body) => {
      const response = await fetch(`${server.url}/payments/callback`, { method: 'POST', body });

      expect(await response.text()).toBe('Approved');
    },
  );

  it('limits the bank queries that callbacks can cause', async () => {
    const { session } = await openPayment();
    const querySpy = vi.spyOn(server.dependencies.paymentGateway, 'queryOrder');

    await Promise.all(Array.from({ length: 45 }, () => postCallback({ oid: session.id })));

    expect(querySpy).toHaveBeenCalledTimes(40);
  });
});

describe('approvals that cannot be accepted', () => {
  it.each([-1, 5000])('refunds a charge that is off by %i kuruş', async (amountErrorKurus) => {
    const { purchase, session } = await openPayment();
    bank.setFaults({ amountErrorKurus });

    await payOnBankPage(session.pageUrl, 'approved');
    bank.settleDay();
    await server.runDueJobs();

    expect(await getPayment(server, session)).toMatchObject({ status: 'reversed' });
    expect(await server.getPurchase(purchase)).toMatchObject({ status: 'declined' });
    expect(bank.listEntries()).toMatchObject([{ refundsKurus: [PRICE_KURUS + amountErrorKurus] }]);
    expect(bank.getNetTotalKurus()).toBe(0);
  });

  it('refunds the approval of a purchase that was cancelled meanwhile', async () => {
    const { purchase, session, cardForm } = await openPayment();
    await server.cancelPurchase(purchase);

    await submitCard(cardForm, 'approved');
    await server.runDueJobs();

    expect(await getPayment(server, session)).toMatchObject({ status: 'reversed' });
    expect(await server.getPurchase(purchase)).toMatchObject({ status: 'cancelled' });
    expect(bank.getNetTotalKurus()).toBe(0);
  });

  it('keeps no money when cancellations race approvals', async () => {
    const openPayments = await Promise.all(Array.from({ length: 10 }, openPayment));

    await Promise.all(
      openPayments.flatMap(({ purchase, cardForm }) => [
        submitCard(cardForm, 'approved'),
        server.cancelPurchase(purchase),
      ]),
    );
    await runPaymentSweeps(server);

    expect(bank.listEntries()).toHaveLength(10);
    expect(bank.getNetTotalKurus()).toBe(0);
  });
});
