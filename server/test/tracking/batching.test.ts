import { describe, expect, it } from 'vitest';
import { trackShipments } from '../../src/modules/tracking/lookup.ts';
import { createShipment, generateTrackingNo } from '../support/fixtures.ts';
import { countQueries } from '../support/queries.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('simultaneous lookups', () => {
  it('share one query', async () => {
    const trackOne = () => trackShipments(server.dependencies, [generateTrackingNo()], 'en');

    expect(await countQueries(() => Promise.all([trackOne(), trackOne(), trackOne()]))).toBe(1);
  });

  it('each get their own numbers in their own language', async () => {
    const trackingNo = await createShipment(server, { destination: { country: 'DE' } });
    const unknownNo = generateTrackingNo();

    const [englishResults, turkishResults] = await Promise.all([
      trackShipments(server.dependencies, [trackingNo], 'en'),
      trackShipments(server.dependencies, [unknownNo, trackingNo], 'tr'),
    ]);

    expect(englishResults).toMatchObject([{ trackingNo, shipment: { destination: 'Germany' } }]);
    expect(turkishResults).toMatchObject([
      { trackingNo: unknownNo, shipment: null },
      { trackingNo, shipment: { destination: 'Almanya' } },
    ]);
  });
});

it('finds a shipment that was missing at the previous lookup', async () => {
  const trackingNo = generateTrackingNo();
  await trackShipments(server.dependencies, [trackingNo], 'en');
  await createShipment(server, { trackingNo });

  const results = await trackShipments(server.dependencies, [trackingNo], 'en');

  expect(results).toMatchObject([{ shipment: { trackingNo } }]);
});
