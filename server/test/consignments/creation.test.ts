import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ANKARA_ADDRESS, BERLIN_ADDRESS, ISTANBUL_ADDRESS } from '../../dev/sampleAddresses.ts';
import { CREATIONS_PER_MEMBER } from '../../src/modules/consignments/sendingRoutes.ts';
import { declinePurchase, payPurchase, requestPayment } from '../support/payments.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createCounter,
  createSender,
  INTERNATIONAL,
  ORDER,
  PRE_ACCEPTANCE,
  trackConsignment,
} from './support.ts';

const server = await startTestServer();
await createCounter(server);
const sender = await createSender(server);
const { token } = sender;

describe('a pre-acceptance', () => {
  it('is submitted at once, with a reference, a barcode and 30 days', async () => {
    expect(await sender.create()).toMatchObject({
      status: 'submitted',
      scope: 'domestic',
      reference: expect.stringMatching(/^PK\w{10}$/),
      barcode: expect.stringMatching(/^KT\d{11}$/),
      fee: '124.50',
      pickupFee: null,
      expiresAt: '2027-02-10T07:00:00.000Z',
    });
  });

  it('is trackable as waiting to be handed in', async () => {
    expect(await trackConsignment(server, await sender.create())).toMatchObject({
      status: 'unknown',
      origin: 'Ankara',
      destination: 'İstanbul',
      events: [{ code: 'PRE_ACCEPTED', place: 'Ankara' }],
    });
  });

  it('cannot be paid in the app', async () => {
    const response = await requestPayment(server, sender.toPurchase(await sender.create()));
    expect(response.body.code).toBe('purchase_not_payable');
  });

  it.each([
    ['parcel', '940.00', /^CT\d{9}TR$/],
    ['document', '740.00', /^RT\d{9}TR$/],
  ])('gets an S10 barcode for a %s sent abroad', async (type, confirmedFee, pattern) => {
    expect((await sender.create({ ...INTERNATIONAL, type, confirmedFee })).barcode).toMatch(
      pattern,
    );
  });
});

describe('an order', () => {
  it('is a draft without a barcode, priced with the pickup fee', async () => {
    expect(await sender.create(ORDER)).toMatchObject({
      status: 'draft',
      barcode: null,
      canPay: true,
      postageFee: '124.50',
      pickupFee: '45.00',
      fee: '169.50',
    });
  });

  it('is submitted by its payment, from which the 30 days count', async () => {
    const draft = await sender.create(ORDER);
    server.clock.advance({ hours: 2 });
    await payPurchase(server, sender.toPurchase(draft));
    expect(await sender.reload(draft)).toMatchObject({
      status: 'submitted',
      barcode: expect.any(String),
      paymentRef: expect.any(String),
      expiresAt: '2027-02-10T09:00:00.000Z',
    });
  });

  it('stays payable after a decline', async () => {
    const draft = await sender.create(ORDER);
    await declinePurchase(server, sender.toPurchase(draft));
    await payPurchase(server, sender.toPurchase(draft));
    expect((await sender.reload(draft)).status).toBe('submitted');
  });

  it.each([
    ['2027-01-11T23:59:59+03:00', true, 201],
    ['2027-01-12T00:00:00+03:00', false, 409],
  ])('at %s has canPay %s', async (time, canPay, status) => {
    const draft = await sender.create(ORDER);
    server.clock.set(time);
    expect((await sender.reload(draft)).canPay).toBe(canPay);
    expect((await requestPayment(server, sender.toPurchase(draft))).status).toBe(status);
  });
});

describe('POST /consignments', () => {
  it('answers a different price with 409 and the current one', async () => {
    expect(await sender.post({ ...ORDER, confirmedFee: '124.50' })).toMatchObject({
      status: 409,
      body: { code: 'price_changed', fee: '169.50' },
    });
  });

  it('creates one consignment for concurrent requests with the same key', async () => {
    const key = randomUUID();
    const [first, second] = await Promise.all([sender.post({}, key), sender.post({}, key)]);
    expect(second).toMatchObject({ status: 201, body: { id: first.body.id } });
  });

  it.each([
    ['contentDesc', { ...INTERNATIONAL, contentDesc: ' ' }],
    ['declaredValue', { ...INTERNATIONAL, declaredValue: undefined }],
    ['declaredValue', { ...INTERNATIONAL, declaredValue: '0' }],
    ['hasNoProhibitedItems', { ...INTERNATIONAL, hasNoProhibitedItems: false }],
    ['pickupDate', { ...ORDER, pickupDate: undefined }],
    ['pickupDate', { ...ORDER, pickupDate: '2027-01-11' }],
    ['pickupDate', { ...ORDER, pickupDate: '2027-01-16' }],
    ['pickupDate', { pickupDate: '2027-01-12' }],
    ['sender.country', { sender: BERLIN_ADDRESS }],
    ['recipient.district', { recipient: { ...ISTANBUL_ADDRESS, district: 'Çankaya' } }],
    ['weightKg', { weightKg: 30.01 }],
    ['contentDesc', { contentDesc: 'two\nlines' }],
  ])('refuses an invalid %s (case %#)', async (field, overrides) => {
    expect(await sender.post(overrides)).toMatchObject({
      status: 400,
      body: { errors: [{ field }] },
    });
  });

  it('refuses a member who has reached the hourly limit', async () => {
    for (let index = 0; index < CREATIONS_PER_MEMBER.maxCount; index += 1) {
      await server.dependencies.rateLimiter.consume(CREATIONS_PER_MEMBER, sender.userId);
    }
    expect((await sender.post()).status).toBe(429);
  });
});

describe('GET /consignments/pickup-options', () => {
  it.each([
    ['2027-01-11T23:59:59+03:00', '2027-01-12'],
    ['2027-01-12T00:00:00+03:00', '2027-01-13'],
    ['2027-01-15T10:00:00+03:00', '2027-01-18'],
    ['2027-03-08T10:00:00+03:00', '2027-03-12'],
  ])('at %s starts on the next business day, %s', async (time, expectedDate) => {
    server.clock.set(time);
    const { body } = await server.get('/consignments/pickup-options', { token });
    expect(body.dates[0]).toBe(expectedDate);
  });
});

describe('POST /consignments/quote', () => {
  it('adds the pickup fee and counts the delivery dates from the pickup day', async () => {
    const body = {
      ...PRE_ACCEPTANCE,
      origin: ANKARA_ADDRESS,
      destination: ISTANBUL_ADDRESS,
      pickupDate: '2027-01-13',
    };
    expect((await server.post('/consignments/quote', { token, body })).body).toMatchObject({
      fee: '169.50',
      postageFee: '124.50',
      etaDateMin: '2027-01-15',
      etaDateMax: '2027-01-18',
    });
  });
});
