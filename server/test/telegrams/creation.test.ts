import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { BERLIN_ADDRESS, IZMIR_ADDRESS } from '../../dev/sampleAddresses.ts';
import { createMember } from '../support/fixtures.ts';
import {
  declinePurchase,
  payPurchase,
  requestPayment,
  runPaymentSweeps,
} from '../support/payments.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTelegramClient, toProof, toPurchase } from './support.ts';

const server = await startTestServer();
const client = await createTelegramClient(server);

describe('POST /telegrams', () => {
  it('creates a guest’s telegram that awaits payment', async () => {
    expect(await client.createUnpaid()).toMatchObject({
      status: 'pending_payment',
      fee: '145.00',
      recipient: IZMIR_ADDRESS,
      canCancel: false,
      refund: null,
    });
  });

  it('gives a reference without look-alike characters', async () => {
    expect((await client.createUnpaid()).reference).toMatch(/^TG[^0O1IL2Z5S8BUV]{10}$/);
  });

  it('creates one telegram for concurrent requests with the same key', async () => {
    const options = { idempotencyKey: randomUUID() };
    const [first, second] = await Promise.all([client.post({}, options), client.post({}, options)]);
    expect(first.status).toBe(201);
    expect(second.body.id).toBe(first.body.id);
  });

  it('returns the current fee when the confirmed one differs', async () => {
    expect(await client.post({ confirmedFee: '120.00' })).toMatchObject({
      status: 409,
      body: { code: 'price_changed', fee: '145.00' },
    });
  });

  it.each([
    ['1 character', 'a'],
    ['1,000 characters', 'ş'.repeat(1000)],
    ['1,000 code points of two UTF-16 units', '🌷'.repeat(1000)],
    ['markup and line breaks', '<b>Tebrikler</b>\n=1+1'],
  ])('stores a text of %s unchanged', async (_name, text) => {
    const telegram = await client.createUnpaid({ text });
    expect((await client.reload(telegram)).text).toBe(text);
  });

  it.each([
    ['a blank text', { text: ' \n ' }, 'text'],
    ['1,001 characters', { text: 'a'.repeat(1001) }, 'text'],
    ['1,001 code points', { text: '🌷'.repeat(1001) }, 'text'],
    ['a NUL byte', { text: 'a\0b' }, 'text'],
    ['a line break in the name', { senderName: 'Elif\nYılmaz' }, 'senderName'],
    ['an incomplete phone', { senderPhone: '0532' }, 'senderPhone'],
    ['a recipient abroad', { recipient: BERLIN_ADDRESS }, 'recipient.country'],
  ])('refuses %s', async (_name, overrides, field) => {
    expect(await client.post(overrides)).toMatchObject({
      status: 400,
      body: { errors: [{ field }] },
    });
  });
});

describe('payment', () => {
  it('marks a guest’s telegram paid', async () => {
    expect(await client.createPaid()).toMatchObject({
      status: 'paid',
      paymentRef: expect.any(String),
      canCancel: true,
    });
  });

  it('lets a member pay without a proof', async () => {
    const { token } = await createMember(server);
    const telegram = await client.createUnpaid({}, token);
    await payPurchase(server, { purchaseKind: 'telegram', purchaseId: telegram.id, token });
    expect((await client.reload(telegram)).status).toBe('paid');
  });

  it('refuses a guest whose phone does not match', async () => {
    const telegram = await client.createUnpaid();
    const guestProof = { ...toProof(telegram), senderPhone: '+905329999999' };
    expect((await requestPayment(server, { ...toPurchase(telegram), guestProof })).status).toBe(
      404,
    );
  });

  it('fails the telegram when the card is declined', async () => {
    const telegram = await client.createUnpaid();
    await declinePurchase(server, toPurchase(telegram));
    expect(await client.reload(telegram)).toMatchObject({
      status: 'failed',
      failureReason: 'payment_declined',
      refund: null,
    });
  });

  it('fails the telegram when it stays unpaid for over 30 minutes', async () => {
    const telegram = await client.createUnpaid();
    server.clock.advance({ minutes: 31 });
    await runPaymentSweeps(server);
    expect((await client.reload(telegram)).failureReason).toBe('payment_timed_out');
  });

  it('refuses to start once the delivery time has passed', async () => {
    server.clock.set('2027-01-11T10:50:00+03:00');
    const telegram = await client.createUnpaid({ deliverOn: '2027-01-11', deliveryHour: 11 });
    server.clock.advance({ minutes: 10 });
    const { body } = await requestPayment(server, toPurchase(telegram));
    expect(body.code).toBe('telegram_delivery_time_passed');
  });
});
