import { describe, expect, it } from 'vitest';
import { createShipment, generateTrackingNo } from '../support/fixtures.ts';
import { countQueries } from '../support/queries.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const trackNumbers = (trackingNumbers: string[], language?: string) =>
  server.post('/tracking', { body: { trackingNumbers }, language });

describe('POST /tracking', () => {
  it('returns a shipment with its events, newest first', async () => {
    const trackingNo = await createShipment(server, {
      origin: { country: 'TR', province: 'İzmir' },
      destination: { country: 'DE' },
      estimatedDeliveryDate: '2027-01-12',
      events: [
        { time: new Date('2027-01-09T09:00:00Z'), code: 'EMA', place: 'Konak' },
        { time: new Date('2027-01-10T22:30:00Z'), code: 'EDD', place: 'İzmir' },
      ],
    });

    const { body } = await trackNumbers([trackingNo]);

    expect(body.results[0].shipment).toEqual({
      trackingNo,
      status: 'in_transit',
      lastUpdate: '2027-01-10T22:30:00.000Z',
      origin: 'İzmir',
      destination: 'Germany',
      estimatedDeliveryDate: '2027-01-12',
      events: [
        {
          time: '2027-01-10T22:30:00.000Z',
          place: 'İzmir',
          code: 'EDD',
          description: 'Arrived at the sorting centre',
        },
        { time: '2027-01-09T09:00:00.000Z', place: 'Konak', code: 'EMA', description: 'Accepted' },
      ],
    });
  });

  it('translates descriptions and country names', async () => {
    const trackingNo = await createShipment(server, { destination: { country: 'DE' } });

    const { body } = await trackNumbers([trackingNo], 'tr-TR,en;q=0.8');

    expect(body.results[0].shipment).toMatchObject({
      destination: 'Almanya',
      events: [{ description: 'Kabul edildi' }],
    });
  });

  it('keeps input order and gives null for an unknown number', async () => {
    const [first, second] = [await createShipment(server), await createShipment(server)];
    const unknownNo = generateTrackingNo();

    const { body } = await trackNumbers([second, unknownNo, first]);

    expect(body.results).toMatchObject([
      { trackingNo: second, shipment: { trackingNo: second } },
      { trackingNo: unknownNo, shipment: null },
      { trackingNo: first, shipment: { trackingNo: first } },
    ]);
  });

  it.each(['', 'SHORT', "'; select 1", 'a\0b', '\ud800', 'X'.repeat(500)])(
    'gives null for malformed number %# without failing the batch',
    async (malformedNo) => {
      const { body } = await trackNumbers([malformedNo, await createShipment(server)]);

      expect(body.results).toMatchObject([
        { shipment: null },
        { shipment: { status: 'accepted' } },
      ]);
    },
  );

  it('treats numbers that differ in case or spacing as one', async () => {
    await createShipment(server, { trackingNo: 'RR123456785IT' });

    const { body } = await trackNumbers(['rr123456785it', 'RR 123 456 785 IT'], 'tr');

    expect(body.results).toMatchObject([{ shipment: { trackingNo: 'RR123456785IT' } }]);
  });

  it('refuses 21 numbers with a message that names the limit', async () => {
    const { status, body } = await trackNumbers(Array.from({ length: 21 }, generateTrackingNo));

    expect(status).toBe(400);
    expect(body.errors).toEqual([{ field: 'trackingNumbers', message: 'Add at most 20.' }]);
  });

  it('serves 20 numbers with one query', async () => {
    const numbers = await Promise.all(Array.from({ length: 20 }, () => createShipment(server)));

    expect(await countQueries(() => trackNumbers(numbers))).toBe(1);
  });
});
