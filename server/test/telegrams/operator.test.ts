import { beforeEach, describe, expect, it } from 'vitest';
import { telegrams } from '../../src/modules/telegrams/tables.ts';
import { createOperatorKey } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTelegramClient } from './support.ts';

const server = await startTestServer();
const client = await createTelegramClient(server);

beforeEach(async () => {
  await server.database.delete(telegrams);
});

describe('GET /operator/telegrams', () => {
  it('lists the paid telegrams that can no longer be cancelled, earliest first', async () => {
    const deliverOn = '2027-01-11';
    const later = await client.createPaid({ deliverOn, deliveryHour: 12 });
    const earlier = await client.createPaid({ deliverOn, deliveryHour: 11 });
    await client.createPaid({ deliverOn, deliveryHour: 13 });
    await client.createUnpaid({ deliverOn, deliveryHour: 11 });
    expect(await client.listQueueIds()).toEqual([earlier.id, later.id]);
  });

  it('looks further ahead with dueBy', async () => {
    const { id, deliverAt } = await client.createPaid();
    expect(await client.listQueueIds(`dueBy=${deliverAt}`)).toEqual([id]);
  });

  it('lists the telegrams in delivery', async () => {
    const telegram = await client.createPaid();
    await client.reportStatus(telegram, { status: 'in_delivery' });
    expect(await client.listQueueIds('status=in_delivery')).toEqual([telegram.id]);
  });

  it('needs the telegrams scope', async () => {
    const token = await createOperatorKey(server, 'shop');
    expect((await server.get('/operator/telegrams', { token })).status).toBe(403);
  });
});

describe('POST /operator/telegrams/{id}/status', () => {
  it('records the times of dispatch and delivery', async () => {
    const telegram = await client.createPaid();
    server.clock.set('2027-01-12T13:00:00Z');
    await client.reportStatus(telegram, { status: 'in_delivery' });
    server.clock.set('2027-01-12T14:00:00Z');
    await client.reportStatus(telegram, { status: 'delivered' });
    expect(await client.reload(telegram)).toMatchObject({
      status: 'delivered',
      dispatchedAt: '2027-01-12T13:00:00.000Z',
      closedAt: '2027-01-12T14:00:00.000Z',
      refund: null,
    });
  });

  it('refunds a failed delivery', async () => {
    const telegram = await client.createPaid();
    await client.reportStatus(telegram, { status: 'in_delivery' });
    await client.reportStatus(telegram, { status: 'failed', reason: 'address_not_found' });
    expect(await client.reload(telegram)).toMatchObject({
      status: 'failed',
      failureReason: 'address_not_found',
      refund: { status: 'pending' },
    });
  });

  it('changes nothing when a report is repeated', async () => {
    const telegram = await client.createPaid();
    await client.reportStatus(telegram, { status: 'failed', reason: 'refused' });
    const expected = await client.reload(telegram);
    server.clock.advance({ minutes: 1 });
    const { status } = await client.reportStatus(telegram, { status: 'failed', reason: 'refused' });
    expect(status).toBe(204);
    expect(await client.reload(telegram)).toEqual(expected);
  });

  it('refuses to dispatch an unpaid telegram', async () => {
    const { body } = await client.reportStatus(await client.createUnpaid(), {
      status: 'in_delivery',
    });
    expect(body.code).toBe('telegram_status_conflict');
  });

  it('refuses to dispatch a cancelled telegram', async () => {
    const telegram = await client.createPaid();
    await client.cancel(telegram);
    expect((await client.reportStatus(telegram, { status: 'in_delivery' })).status).toBe(409);
  });

  it('refuses to fail a delivered telegram', async () => {
    const telegram = await client.createPaid();
    await client.reportStatus(telegram, { status: 'in_delivery' });
    await client.reportStatus(telegram, { status: 'delivered' });
    expect(
      (await client.reportStatus(telegram, { status: 'failed', reason: 'other' })).status,
    ).toBe(409);
  });
});
