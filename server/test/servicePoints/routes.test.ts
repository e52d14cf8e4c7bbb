import { beforeEach, describe, expect, it } from 'vitest';
import { servicePoints } from '../../src/modules/servicePoints/tables.ts';
import { countQueries } from '../support/queries.ts';
import { createServicePoint } from '../support/servicePoints.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const ISTANBUL_VIEWPORT = 'west=28&south=40&east=30&north=42';

async function listNames(query: string): Promise<string[]> {
  const { body } = await server.get(`/service-points?lat=41&lng=29&${query}`);
  return body.items.map((point: { name: string }) => point.name);
}

beforeEach(async () => {
  await server.database.delete(servicePoints);
});

describe('GET /service-points/{id}', () => {
  it('returns the full address and translated hours', async () => {
    const { id, lat, lng, openingHours } = await createServicePoint(server);

    const { body } = await server.get(`/service-points/${id}`, { language: 'tr' });

    expect(body).toEqual({
      id,
      type: 'locker',
      name: 'Moda',
      address: 'Caferağa Mah., Moda Cad. 42, 34710 Kadıköy, İstanbul',
      lat,
      lng,
      hours: '24 saat açık',
      openingHours,
    });
  });

  it('answers 404 for an unknown id', async () => {
    expect((await server.get('/service-points/L-404')).status).toBe(404);
  });
});

describe('GET /service-points', () => {
  it('ranks by distance on the ground, not in degrees', async () => {
    await createServicePoint(server, { name: 'North, 11.1 km', lat: 41.1, lng: 29 });
    await createServicePoint(server, { name: 'East, 10.1 km', lat: 41, lng: 29.12 });

    expect(await listNames('')).toEqual(['East, 10.1 km', 'North, 11.1 km']);
  });

  it('returns only the requested types', async () => {
    for (const type of ['locker', 'branch', 'atm'] as const) {
      await createServicePoint(server, { type, name: type });
    }

    expect((await listNames('types=atm,branch')).sort()).toEqual(['atm', 'branch']);
  });

  it.each(['igdir', 'ig', 'IĞDIR', 'merkez, Iğdır'])('finds Iğdır by %s', async (query) => {
    await createServicePoint(server, { name: 'Bağlar', district: 'Merkez', province: 'Iğdır' });
    await createServicePoint(server);

    expect(await listNames(`query=${encodeURIComponent(query)}`)).toEqual(['Bağlar']);
  });

  it('does not treat % as a wildcard', async () => {
    await createServicePoint(server);

    expect(await listNames('query=mo%25da')).toEqual([]);
  });

  it('reflects a change at once', async () => {
    const { id } = await createServicePoint(server);
    await listNames('');

    await createServicePoint(server, { id, name: 'Moda Sahil' });

    expect(await listNames('')).toEqual(['Moda Sahil']);
  });

  it('needs one query while the points are unchanged', async () => {
    await createServicePoint(server);
    await listNames('');

    expect(await countQueries(() => listNames('query=moda'))).toBe(1);
  });

  it.each(['lat=91', 'lat=', 'lng=east', 'types=kiosk', 'limit=51', 'query=%00'])(
    'refuses %s',
    async (query) => {
      expect((await server.get(`/service-points?${query}`)).status).toBe(400);
    },
  );
});

describe('GET /service-point-markers', () => {
  const getMarkers = async (query: string) =>
    (await server.get(`/service-point-markers?${ISTANBUL_VIEWPORT}&${query}`)).body;

  it('omits points outside the viewport', async () => {
    const { id } = await createServicePoint(server);
    await createServicePoint(server, { lat: 39.9, lng: 32.8 });

    expect(await getMarkers('zoom=12')).toMatchObject({ points: [{ id }], clusters: [] });
  });

  it('clusters close points below their expansion zoom', async () => {
    await createServicePoint(server, { lat: 41, lng: 29 });
    await createServicePoint(server, { lat: 41, lng: 29.01 });

    const { clusters } = await getMarkers('zoom=10');
    const expanded = await getMarkers(`zoom=${clusters[0].expansionZoom}`);

    expect(clusters).toMatchObject([{ pointCount: 2, lng: expect.closeTo(29.005, 3) }]);
    expect(expanded.points).toHaveLength(2);
  });

  it('clusters only the requested types', async () => {
    await createServicePoint(server, { type: 'locker' });
    const { id } = await createServicePoint(server, { type: 'branch' });

    expect(await getMarkers('zoom=10&types=branch')).toMatchObject({
      points: [{ id }],
      clusters: [],
    });
  });
});

describe('GET /holidays', () => {
  it('starts with the current date in Istanbul', async () => {
    server.clock.set('2027-03-09T21:30:00Z');

    const { body } = await server.get('/holidays');

    expect(body.dates.slice(0, 3)).toEqual(['2027-03-10', '2027-03-11', '2027-04-23']);
  });
});
