import { describe, expect, it } from 'vitest';
import { openCardPage, payOnBankPage } from '../../dev/fakeBank/payer.ts';
import { createMember } from '../support/fixtures.ts';
import { getPayment, startPayment } from '../support/payments.ts';
import { PRICE_KURUS, startPaymentServer } from './paymentServer.ts';

const server = await startPaymentServer();
const startNewPayment = async () => startPayment(server, await server.createPurchase());

describe('GET /payments/{id}', () => {
  it('asks the bank about a pending payment', async () => {
    const session = await startNewPayment();
    server.bank.recordSale(session.id, PRICE_KURUS, 'captured');

    expect(await getPayment(server, session)).toMatchObject({ status: 'paid' });
  });

  it('allows a retry when the bank has no record', async () => {
    const session = await startNewPayment();

    expect(await getPayment(server, session)).toMatchObject({ status: 'pending', canRetry: true });
  });

  it('allows no retry while the bank does not answer', async () => {
    const session = await startNewPayment();
    server.bank.setFaults({ api: 'unavailable' });

    expect(await getPayment(server, session)).toMatchObject({ status: 'pending', canRetry: false });
  });

  it('abandons the payment of a cancelled purchase', async () => {
    const purchase = await server.createPurchase();
    const session = await startPayment(server, purchase);
    await server.cancelPurchase(purchase);

    const payment = await getPayment(server, session);

    expect(payment).toMatchObject({ status: 'abandoned', canRetry: false });
  });

  it('answers the member who owns the payment', async () => {
    const purchase = await server.createPurchase();
    const { id } = await startPayment(server, purchase);

    expect((await server.get(`/payments/${id}`, { token: purchase.token })).status).toBe(200);
  });

  it('hides the payment from another member and from a guest', async () => {
    const { id } = await startNewPayment();
    const { token } = await createMember(server);

    expect((await server.get(`/payments/${id}`, { token })).status).toBe(404);
    expect((await server.get(`/payments/${id}`)).status).toBe(404);
  });

  it("refuses another payment's token", async () => {
    const session = await startNewPayment();
    const { token } = await startNewPayment();

    expect(await getPayment(server, { ...session, token })).toMatchObject({ code: 'not_found' });
  });

  it('refuses the token after seven days', async () => {
    const session = await startNewPayment();
    server.clock.advance({ days: 7 });

    expect(await getPayment(server, session)).toMatchObject({ code: 'not_found' });
  });
});

describe('the payment page', () => {
  it("passes the payer's language to the bank", async () => {
    const { pageUrl } = await startNewPayment();

    const { fields } = await openCardPage(pageUrl.replace('lang=en', 'lang=tr'));

    expect(fields).toMatchObject({ lang: 'tr', amount: '145.00', currency: '949' });
  });

  it('is closed with a wrong token', async () => {
    const { id } = await startNewPayment();

    expect((await server.get(`/payments/${id}/page?token=wrong`)).status).toBe(404);
  });

  it('is closed after 30 minutes', async () => {
    const { pageUrl } = await startNewPayment();
    server.clock.advance({ minutes: 30 });

    expect((await fetch(pageUrl)).status).toBe(404);
  });

  it('is closed once the payment is paid', async () => {
    const { pageUrl } = await startNewPayment();
    await payOnBankPage(pageUrl, 'approved');

    expect((await fetch(pageUrl)).status).toBe(404);
  });

  it('ends on a page with the fixed deep link', async () => {
    const { pageUrl } = await startNewPayment();

    expect(await payOnBankPage(pageUrl, 'approved')).toContain('href="turna://payment-return"');
  });
});
