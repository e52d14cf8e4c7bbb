import fc from 'fast-check';
import { getDistance } from 'geolib';
import { describe, expect, it } from 'vitest';
import { generatePoints } from '../../dev/servicePoints/generatePoints.ts';
import type { Markers } from '../../src/modules/servicePoints/schemas.ts';
import { saveServicePoints } from '../../src/modules/servicePoints/servicePoints.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const points = await generatePoints(10_000);
await saveServicePoints(server.database, points);

async function getMarkers(query: string): Promise<Markers> {
  return (await server.get(`/service-point-markers?${query}`)).body;
}

describe('10,000 service points', () => {
  it('fit in 100 markers for any viewport and zoom level', async () => {
    const latitude = fc.double({ min: 30, max: 50, noNaN: true });
    const longitude = fc.double({ min: -180, max: 180, noNaN: true });
    const zoomLevel = fc.integer({ min: 0, max: 22 });

    await fc.assert(
      fc.asyncProperty(
        longitude,
        latitude,
        longitude,
        latitude,
        zoomLevel,
        async (west, south, east, north, zoom) => {
          const markers = await getMarkers(
            `west=${west}&south=${south}&east=${east}&north=${north}&zoom=${zoom}`,
          );
          expect(markers.points.length + markers.clusters.length).toBeLessThanOrEqual(100);
        },
      ),
    );
  });

  it('are all counted when the marker limit forces larger clusters', async () => {
    const markers = await getMarkers('west=20&south=30&east=50&north=50&zoom=18');

    const clusteredCount = markers.clusters.reduce((sum, { pointCount }) => sum + pointCount, 0);
    expect(clusteredCount + markers.points.length).toBe(points.length);
  });

  it('give the same nearest points as sorting by great-circle distance', async () => {
    const origin = { lat: 39.92, lng: 32.85 };
    const expectedIds = points
      .map((point) => ({ id: point.id, metres: getDistance(origin, point, 0.01) }))
      .sort((first, second) => first.metres - second.metres)
      .slice(0, 30)
      .map(({ id }) => id);

    const { body } = await server.get(`/service-points?lat=${origin.lat}&lng=${origin.lng}`);

    expect(body.items.map((point: { id: string }) => point.id)).toEqual(expectedIds);
  });
});
