import { describe, expect, it } from 'vitest';
import { lockersFeature } from '../../dev/features/lockers.ts';
import { trackingFeature } from '../../dev/features/tracking.ts';
import { createOperatorClient } from '../../dev/operatorClient.ts';
import { seedOperatorKey } from '../../dev/operatorKey.ts';
import { samplePoints } from '../../dev/servicePoints/samplePoints.ts';
import { saveServicePoints } from '../../src/modules/servicePoints/servicePoints.ts';
import {
  shipments,
  shipmentStatusEnum,
  trackingEvents,
} from '../../src/modules/tracking/tables.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { database, dependencies } = server;

describe('the development shipments', () => {
  it('cover every status', async () => {
    await saveServicePoints(database, samplePoints);
    await trackingFeature.seed(dependencies);
    await lockersFeature.seed(dependencies);

    const rows = await database.select().from(shipments);

    expect(new Set(rows.map((row) => row.status))).toEqual(new Set(shipmentStatusEnum.enumValues));
  });

  it('gain no events from a later start', async () => {
    await trackingFeature.seed(dependencies);
    const eventCount = await database.$count(trackingEvents);

    server.clock.advance({ days: 1 });
    await trackingFeature.seed(dependencies);

    expect(await database.$count(trackingEvents)).toBe(eventCount);
  });

  it('include one that the simulator delivers through the operator API', async () => {
    server.clock.set(new Date());
    await seedOperatorKey(dependencies);
    await trackingFeature.seed(dependencies);

    for (let stepIndex = 0; stepIndex < 15; stepIndex += 1) {
      await trackingFeature.simulate(createOperatorClient(server.url), stepIndex);
    }

    const { body } = await server.post('/tracking', {
      body: { trackingNumbers: ['KP09000000011'] },
    });
    expect(body.results[0].shipment.status).toBe('delivered');
  });
});
