import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createTelegramClient } from './support.ts';

const server = await startTestServer();
const client = await createTelegramClient(server);

const BEFORE_MIDNIGHT = '2027-01-10T23:59:59.999+03:00';
const MIDNIGHT = '2027-01-11T00:00:00+03:00';

describe('delivery time', () => {
  it.each([
    ['the default hour', MIDNIGHT, '2027-01-12', undefined, '2027-01-12T17:00+03:00'],
    ['today from midnight', MIDNIGHT, '2027-01-11', 9, '2027-01-11T09:00+03:00'],
    [
      'today until midnight',
      BEFORE_MIDNIGHT,
      '2027-01-10',
      'asap',
      '2027-01-11T00:59:59.999+03:00',
    ],
    ['day 60 before midnight', BEFORE_MIDNIGHT, '2027-03-11', 21, '2027-03-11T21:00+03:00'],
    ['day 60 from midnight', MIDNIGHT, '2027-03-12', 21, '2027-03-12T21:00+03:00'],
    [
      'an hour that is still ahead',
      '2027-01-11T11:59:59+03:00',
      '2027-01-11',
      12,
      '2027-01-11T12:00+03:00',
    ],
  ])('accepts %s', async (_name, now, deliverOn, deliveryHour, expectedTime) => {
    server.clock.set(now);
    const { deliverAt } = await client.createUnpaid({ deliverOn, deliveryHour });
    expect(new Date(deliverAt)).toEqual(new Date(expectedTime));
  });

  it.each([
    ['yesterday at midnight', MIDNIGHT, '2027-01-10', 'asap', 'deliverOn'],
    ['the UTC date at 00:30', '2027-01-11T00:30+03:00', '2027-01-10', 21, 'deliverOn'],
    ['day 61 before midnight', BEFORE_MIDNIGHT, '2027-03-12', 9, 'deliverOn'],
    ['day 61 from midnight', MIDNIGHT, '2027-03-13', 9, 'deliverOn'],
    ['an hour that has begun', '2027-01-11T12:00+03:00', '2027-01-11', 12, 'deliveryHour'],
    ['08:00', MIDNIGHT, '2027-01-12', 8, 'deliveryHour'],
    ['22:00', MIDNIGHT, '2027-01-12', 22, 'deliveryHour'],
    ['asap for tomorrow', MIDNIGHT, '2027-01-12', 'asap', 'deliveryHour'],
    ['a date that does not exist', MIDNIGHT, '2027-02-30', 17, 'deliverOn'],
  ])('refuses %s', async (_name, now, deliverOn, deliveryHour, field) => {
    server.clock.set(now);
    expect(await client.post({ deliverOn, deliveryHour })).toMatchObject({
      status: 400,
      body: { errors: [{ field }] },
    });
  });
});

describe('GET /telegrams/delivery-options', () => {
  it('offers the Istanbul dates from today to day 60', async () => {
    server.clock.set(MIDNIGHT);
    const { body } = await server.get('/telegrams/delivery-options');
    expect(body).toMatchObject({ today: '2027-01-11', lastDate: '2027-03-12' });
  });

  it('offers only the hours still ahead for today', async () => {
    server.clock.set('2027-01-11T19:00+03:00');
    expect((await server.get('/telegrams/delivery-options')).body.hoursToday).toEqual([20, 21]);
  });
});

describe('POST /telegrams/quote', () => {
  const requestQuote = (body: object) => server.post('/telegrams/quote', { body });

  it('gives the fee and the cancellation deadline', async () => {
    expect((await requestQuote({ deliverOn: '2027-01-16' })).body).toEqual({
      fee: '145.00',
      currency: 'TRY',
      deliverAt: '2027-01-16T14:00:00.000Z',
      cancelDeadline: '2027-01-16T12:00:00.000Z',
    });
  });

  it('gives no deadline for a telegram that could never be cancelled', async () => {
    const { body } = await requestQuote({ deliverOn: '2027-01-11', deliveryHour: 'asap' });
    expect(body.cancelDeadline).toBeNull();
  });
});
