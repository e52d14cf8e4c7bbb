import { describe, expect, it } from 'vitest';
import { ISTANBUL_ADDRESS } from '../../dev/sampleAddresses.ts';
import { MAX_ARCHIVE_SIZE } from '../../src/modules/archive/schemas.ts';
import { createOperatorKey, createShipment } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';
import { createCounter, createSender, ORDER, trackConsignment } from './support.ts';

const server = await startTestServer();
const counter = await createCounter(server);
const sender = await createSender(server);

const getAsOperator = (path: string) => server.get(path, { token: counter.token });

describe('GET /operator/consignments/{code}', () => {
  it.each(['barcode', 'reference'] as const)('finds a consignment by its %s', async (field) => {
    const consignment = await sender.create();
    const { body } = await getAsOperator(`/operator/consignments/${consignment[field]}`);
    expect(body).toMatchObject({ id: consignment.id, recipient: ISTANBUL_ADDRESS, fee: '124.50' });
  });

  it('answers an unknown barcode with 404', async () => {
    expect((await getAsOperator('/operator/consignments/KT00000000000')).status).toBe(404);
  });

  it('needs the consignments scope', async () => {
    const { barcode } = await sender.create();
    const token = await createOperatorKey(server, 'tracking');
    expect((await server.get(`/operator/consignments/${barcode}`, { token })).status).toBe(403);
  });
});

describe('POST /operator/consignments/{code}/accept', () => {
  it('starts the shipment, with a delivery date counted from acceptance', async () => {
    const consignment = await sender.create();
    server.clock.advance({ days: 2 });
    await counter.accept(consignment);
    expect(await trackConsignment(server, consignment)).toMatchObject({
      status: 'accepted',
      estimatedDeliveryDate: '2027-01-18',
      events: [{ code: 'EMA', place: 'Kızılay, Ankara' }, { code: 'PRE_ACCEPTED' }],
    });
  });

  it('changes nothing when repeated', async () => {
    const consignment = await sender.create();
    const first = await counter.accept(consignment);
    server.clock.advance({ minutes: 1 });
    expect((await counter.accept(consignment)).body).toEqual(first.body);
  });

  it('adds the shipment to the sender’s archive, labelled with the recipient', async () => {
    const { token, create } = await createSender(server);
    const consignment = await create();
    await counter.accept(consignment);
    expect((await server.get('/archive', { token })).body.items).toMatchObject([
      { trackingNo: consignment.barcode, label: 'Zeynep Kaya' },
    ]);
  });

  it('succeeds when the sender’s archive is full', async () => {
    const { token, create } = await createSender(server);
    for (let index = 0; index < MAX_ARCHIVE_SIZE; index += 1) {
      await server.post('/archive', { token, body: { trackingNo: await createShipment(server) } });
    }
    expect((await counter.accept(await create())).body.status).toBe('accepted');
  });

  it('refuses a cancelled consignment', async () => {
    const consignment = await sender.create();
    await sender.cancel(consignment);
    expect((await counter.accept(consignment)).body.code).toBe('consignment_cancelled');
  });

  it('refuses an unpaid order', async () => {
    expect((await counter.accept(await sender.create(ORDER))).body.code).toBe('consignment_unpaid');
  });
});

describe('GET /operator/pickups', () => {
  it('lists only the paid orders that still await pickup on that day', async () => {
    const pickupDate = '2027-01-14';
    const { id } = await sender.createPaidOrder({ pickupDate });
    await sender.createPaidOrder({ pickupDate: '2027-01-15' });
    await sender.create({ ...ORDER, pickupDate });
    await sender.cancel(await sender.createPaidOrder({ pickupDate }));
    await counter.accept(await sender.createPaidOrder({ pickupDate }));
    const { body } = await getAsOperator(`/operator/pickups?date=${pickupDate}`);
    expect(body.items).toMatchObject([{ id }]);
  });

  it('defaults to today in Istanbul', async () => {
    const { id } = await sender.createPaidOrder({ pickupDate: '2027-01-13' });
    server.clock.set('2027-01-13T00:30+03:00');
    expect((await getAsOperator('/operator/pickups')).body.items).toMatchObject([{ id }]);
  });
});
