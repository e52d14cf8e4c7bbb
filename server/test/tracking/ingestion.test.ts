import { describe, expect, it } from 'vitest';
import { createOperatorKey, generateTrackingNo } from '../support/fixtures.ts';
import { countQueries } from '../support/queries.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const token = await createOperatorKey(server, 'tracking');

const ingestReports = (shipments: unknown[]) =>
  server.post('/operator/shipments', { token, body: { shipments } });

function createEvent(hour: number, code: string, description?: string) {
  return { time: new Date(Date.UTC(2027, 0, 10, hour)), code, place: 'Ankara', description };
}

function createReport(events = [createEvent(9, 'EMA')], trackingNo = generateTrackingNo()) {
  return { trackingNo, events };
}

async function getShipment(trackingNo: string) {
  const { body } = await server.post('/tracking', { body: { trackingNumbers: [trackingNo] } });
  return body.results[0].shipment;
}

/** Sends each event in a request of its own, and returns the resulting shipment. */
async function ingestEvents(...events: ReturnType<typeof createEvent>[]) {
  const trackingNo = generateTrackingNo();
  for (const event of events) await ingestReports([createReport([event], trackingNo)]);
  return getShipment(trackingNo);
}

describe('status', () => {
  it('ignores an older event that arrives late', async () => {
    const shipment = await ingestEvents(createEvent(15, 'EMI'), createEvent(9, 'EDG'));

    expect(shipment).toMatchObject({ status: 'delivered', lastUpdate: '2027-01-10T15:00:00.000Z' });
  });

  it('stays in_locker after the recipient is notified', async () => {
    const shipment = await ingestEvents(
      createEvent(9, 'LOCKER_DEPOSITED'),
      createEvent(10, 'RECIPIENT_NOTIFIED'),
    );

    expect(shipment.status).toBe('in_locker');
  });

  it('is returned, not delivered, after delivery back to the sender', async () => {
    const shipment = await ingestEvents(createEvent(15, 'EMI'), createEvent(9, 'RETURN_STARTED'));

    expect(shipment.status).toBe('returned');
    expect(shipment.events[0].description).toBe('Delivered back to the sender');
  });

  it("is unchanged by an unknown code, which is shown with the operator's text", async () => {
    const shipment = await ingestEvents(createEvent(9, 'EMA'), createEvent(10, 'X9', 'Repacked'));

    expect(shipment.status).toBe('accepted');
    expect(shipment.events[0]).toMatchObject({ code: 'X9', description: 'Repacked' });
  });

  it('is unknown for a shipment without events', async () => {
    const trackingNo = generateTrackingNo();

    await ingestReports([{ trackingNo }]);

    expect(await getShipment(trackingNo)).toMatchObject({ status: 'unknown', events: [] });
  });
});

describe('POST /operator/shipments', () => {
  it('stores a repeated report once', async () => {
    const report = { ...createReport(), origin: { country: 'TR', province: 'Ankara' } };
    await ingestReports([report]);

    const { body } = await ingestReports([report, report]);

    expect(body.results).toEqual([{ outcome: 'unchanged' }, { outcome: 'unchanged' }]);
    expect((await getShipment(report.trackingNo)).events).toHaveLength(1);
  });

  it('keeps the details that a later report omits', async () => {
    const trackingNo = generateTrackingNo();
    await ingestReports([{ trackingNo, origin: { country: 'TR', province: 'Van' } }]);

    await ingestReports([{ trackingNo, estimatedDeliveryDate: '2027-01-14' }]);

    expect(await getShipment(trackingNo)).toMatchObject({
      origin: 'Van',
      estimatedDeliveryDate: '2027-01-14',
    });
  });

  it('merges items on the same shipment', async () => {
    const trackingNo = generateTrackingNo();

    await ingestReports([
      { trackingNo, destination: { country: 'FR' }, events: [createEvent(9, 'EMA')] },
      { trackingNo, events: [createEvent(10, 'EDD')] },
    ]);

    expect(await getShipment(trackingNo)).toMatchObject({
      destination: 'France',
      events: [{ code: 'EDD' }, { code: 'EMA' }],
    });
  });

  it.each([
    ['trackingNo', { trackingNo: 'SHORT' }],
    ['events.0.place', createReport([{ ...createEvent(9, 'EMA'), place: 'An\0kara' }])],
    ['events.0.place', createReport([{ ...createEvent(9, 'EMA'), place: 'An\ud800' }])],
    ['events.0.time', createReport([createEvent(24 * 3, 'EMA')])],
    ['estimatedDeliveryDate', { ...createReport(), estimatedDeliveryDate: '0000-01-01' }],
    ['', null],
  ])('rejects an item with an invalid "%s" and records the rest', async (field, invalidItem) => {
    const { body } = await ingestReports([invalidItem, createReport()]);

    expect(body.results).toMatchObject([
      { outcome: 'rejected', errors: [{ field }] },
      { outcome: 'recorded' },
    ]);
  });

  it('refuses more than 1,000 items', async () => {
    const { status } = await ingestReports(Array.from({ length: 1001 }, () => createReport()));

    expect(status).toBe(400);
  });

  it('uses as many queries for 1,000 items as for one', async () => {
    const reports = Array.from({ length: 1000 }, () => createReport());

    const batchQueryCount = await countQueries(() => ingestReports(reports));

    expect(batchQueryCount).toBe(await countQueries(() => ingestReports([createReport()])));
  });

  it('loses nothing when concurrent batches list the same shipments in opposite orders', async () => {
    const numbers = Array.from({ length: 300 }, generateTrackingNo);
    const codes = ['EMA', 'EDD', 'EDE', 'EMG', 'EDG', 'EMI'];

    const responses = await Promise.all(
      codes.map((code, hour) => {
        const reports = numbers.map((number) => createReport([createEvent(hour, code)], number));
        return ingestReports(hour % 2 === 0 ? reports : reports.toReversed());
      }),
    );

    expect(responses.map((response) => response.status)).toEqual(codes.map(() => 200));
    for (const shipment of await Promise.all(numbers.slice(0, 20).map(getShipment))) {
      expect([shipment.status, shipment.events.length]).toEqual(['delivered', codes.length]);
    }
  });
});
