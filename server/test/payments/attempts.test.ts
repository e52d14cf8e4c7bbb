import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { openCardPage, payOnBankPage, submitCard } from '../../dev/fakeBank/payer.ts';
import { payments } from '../../src/modules/payments/tables.ts';
import { createMember } from '../support/fixtures.ts';
import {
  declinePurchase,
  getPayment,
  payPurchase,
  requestPayment,
  runPaymentSweeps,
  startPayment,
} from '../support/payments.ts';
import { PRICE_KURUS, SENDER_PHONE, startPaymentServer } from './paymentServer.ts';

const server = await startPaymentServer();
const { bank } = server;

describe('paying', () => {
  it("charges the purchase's amount and marks it paid", async () => {
    const purchase = await server.createPurchase();

    const payment = await payPurchase(server, purchase);

    expect(payment).toMatchObject({ status: 'paid', amount: '145.00', canRetry: false });
    expect(await server.getPurchase(purchase)).toMatchObject({ status: 'paid' });
    expect(bank.getNetTotalKurus()).toBe(PRICE_KURUS);
  });

  it('fails the purchase when the card is declined', async () => {
    const purchase = await server.createPurchase();

    const payment = await declinePurchase(server, purchase);

    expect(payment).toMatchObject({ status: 'declined', canRetry: false });
    expect(await server.getPurchase(purchase)).toMatchObject({ status: 'declined' });
    expect(bank.getNetTotalKurus()).toBe(0);
  });

  it('declines a failed 3-D Secure check, of which the bank has no record', async () => {
    const session = await startPayment(server, await server.createPurchase());

    await payOnBankPage(session.pageUrl, 'authenticationFailed');

    expect(await getPayment(server, session)).toMatchObject({ status: 'declined' });
  });

  it('accepts another card for a purchase that stays payable', async () => {
    const purchase = await server.createPurchase('draft');

    expect(await declinePurchase(server, purchase)).toMatchObject({ canRetry: true });
    expect(await payPurchase(server, purchase)).toMatchObject({ status: 'paid' });
    expect(bank.getNetTotalKurus()).toBe(PRICE_KURUS);
  });
});

describe('authorization', () => {
  it("hides another member's purchase", async () => {
    const purchase = await server.createPurchase();
    const { token } = await createMember(server);

    expect((await requestPayment(server, { ...purchase, token })).status).toBe(404);
  });

  it('refuses a guest without a proof', async () => {
    const purchase = await server.createPurchase();

    expect((await requestPayment(server, { ...purchase, token: undefined })).status).toBe(401);
  });

  it("lets a guest pay with the reference and the sender's phone", async () => {
    const { purchaseKind, purchaseId } = await server.createPurchase();
    const guestProof = { reference: purchaseId, senderPhone: SENDER_PHONE };

    const payment = await payPurchase(server, { purchaseKind, purchaseId, guestProof });

    expect(payment.status).toBe('paid');
  });

  it('refuses the proof of a different purchase', async () => {
    const { purchaseKind, purchaseId } = await server.createPurchase();
    const guestProof = { reference: randomUUID(), senderPhone: SENDER_PHONE };

    const response = await requestPayment(server, { purchaseKind, purchaseId, guestProof });

    expect(response.status).toBe(404);
  });
});

describe('retrying', () => {
  it('answers a repeated request with the same payment and charges once', async () => {
    const purchase = await server.createPurchase();
    const key = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => requestPayment(server, purchase, key)));
    const cardForms = await Promise.all(responses.map(({ body }) => openCardPage(body.pageUrl)));
    await Promise.all(cardForms.map((form) => submitCard(form, 'approved')));

    expect(await server.database.select().from(payments)).toMatchObject([{ status: 'paid' }]);
    expect(bank.getNetTotalKurus()).toBe(PRICE_KURUS);
  });

  it('refuses a new attempt when the previous one was approved without our knowledge', async () => {
    const purchase = await server.createPurchase();
    const session = await startPayment(server, purchase);
    bank.setFaults({ callbackCount: 0 });
    await submitCard(await openCardPage(session.pageUrl), 'approved');

    const response = await requestPayment(server, purchase);

    expect(response).toMatchObject({ status: 409, body: { code: 'purchase_already_paid' } });
    expect(await server.getPurchase(purchase)).toMatchObject({ status: 'paid' });
    expect(bank.getNetTotalKurus()).toBe(PRICE_KURUS);
  });

  it('refuses a new attempt while the bank cannot confirm the previous one', async () => {
    const purchase = await server.createPurchase();
    await startPayment(server, purchase);
    bank.setFaults({ api: 'unavailable' });

    const response = await requestPayment(server, purchase);

    expect(response).toMatchObject({ status: 503, body: { code: 'bank_unavailable' } });
  });

  it('keeps one of two approved attempts and refunds the other', async () => {
    const purchase = await server.createPurchase();
    const firstSession = await startPayment(server, purchase);
    const firstForm = await openCardPage(firstSession.pageUrl);
    const secondSession = await startPayment(server, purchase);
    const secondForm = await openCardPage(secondSession.pageUrl);

    await Promise.all([submitCard(firstForm, 'approved'), submitCard(secondForm, 'approved')]);
    await runPaymentSweeps(server);

    expect(await getPayment(server, firstSession)).toMatchObject({
      status: 'reversed',
      refund: { status: 'completed' },
    });
    expect(await getPayment(server, secondSession)).toMatchObject({ status: 'paid', refund: null });
    expect(await server.getPurchase(purchase)).toMatchObject({ status: 'paid', paidCount: 1 });
    expect(bank.getNetTotalKurus()).toBe(PRICE_KURUS);
  });

  it('refuses a purchase that is no longer payable', async () => {
    const purchase = await server.createPurchase();
    await server.cancelPurchase(purchase);

    const response = await requestPayment(server, purchase);

    expect(response).toMatchObject({ status: 409, body: { code: 'purchase_not_payable' } });
  });

  it('allows ten attempts a day', async () => {
    const purchase = await server.createPurchase();
    for (let count = 0; count < 10; count += 1) await startPayment(server, purchase);

    const response = await requestPayment(server, purchase);

    expect(response).toMatchObject({ status: 429, body: { code: 'too_many_payment_attempts' } });
  });
});
