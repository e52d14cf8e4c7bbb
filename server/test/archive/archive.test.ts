import { describe, expect, it } from 'vitest';
import { createMember, createShipment, generateTrackingNo } from '../support/fixtures.ts';
import { countQueries } from '../support/queries.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function saveNewShipment(token: string, fields = {}) {
  const trackingNo = await createShipment(server);
  return server.post('/archive', { token, body: { trackingNo, ...fields } });
}

function saveNewShipments(token: string, count: number) {
  return Promise.all(Array.from({ length: count }, () => saveNewShipment(token)));
}

async function listEntries(token: string) {
  return (await server.get('/archive', { token })).body.items;
}

describe('GET /archive', () => {
  it('lists entries newest first with their latest status', async () => {
    const { token } = await createMember(server);
    await saveNewShipment(token, { label: 'Books' });
    server.clock.advance({ minutes: 1 });
    await saveNewShipment(token, { label: 'Boots' });

    expect(await listEntries(token)).toMatchObject([
      { label: 'Boots', lastStatus: 'accepted' },
      { label: 'Books', lastStatus: 'accepted' },
    ]);
  });

  it('loads 100 entries with one query after the token check', async () => {
    const { token } = await createMember(server);
    await saveNewShipments(token, 100);
    const tokenCheckQueryCount = await countQueries(() => server.get('/me', { token }));

    expect(await countQueries(() => listEntries(token))).toBe(tokenCheckQueryCount + 1);
  });

  it("does not list another member's entries", async () => {
    const [owner, other] = [await createMember(server), await createMember(server)];
    await saveNewShipment(owner.token);

    expect(await listEntries(other.token)).toEqual([]);
  });
});

describe('POST /archive', () => {
  it('answers a duplicate with "Already saved"', async () => {
    const { token } = await createMember(server);
    const { trackingNo } = (await saveNewShipment(token)).body;

    const { status, body } = await server.post('/archive', { token, body: { trackingNo } });

    expect({ status, detail: body.detail }).toEqual({ status: 409, detail: 'Already saved' });
  });

  it('refuses a number without a shipment', async () => {
    const { token } = await createMember(server);

    const { body } = await server.post('/archive', {
      token,
      body: { trackingNo: generateTrackingNo() },
    });

    expect(body.code).toBe('shipment_not_found');
  });

  it('holds the limit of 100 under concurrent requests', async () => {
    const { token } = await createMember(server);

    const responses = await saveNewShipments(token, 120);

    expect(responses.filter(({ body }) => body.code === 'archive_full')).toHaveLength(20);
    expect(await listEntries(token)).toHaveLength(100);
  });

  it('puts a restored entry back in its earlier position', async () => {
    const { token } = await createMember(server);
    await saveNewShipment(token, { label: 'Newer' });
    await saveNewShipment(token, { label: 'Restored', addedAt: '2027-01-01T00:00:00Z' });

    expect(await listEntries(token)).toMatchObject([{ label: 'Newer' }, { label: 'Restored' }]);
  });
});

describe('PATCH /archive/{id}', () => {
  it.each([
    [' <b>Boots</b> ', '<b>Boots</b>'],
    ['', null],
    [null, null],
  ])('stores the label %j as %j', async (label, expectedLabel) => {
    const { token } = await createMember(server);
    const { id } = (await saveNewShipment(token, { label: 'Old' })).body;

    await server.patch(`/archive/${id}`, { token, body: { label } });

    expect(await listEntries(token)).toMatchObject([{ label: expectedLabel }]);
  });

  it("does not change another member's entry", async () => {
    const [owner, other] = [await createMember(server), await createMember(server)];
    const { id } = (await saveNewShipment(owner.token, { label: 'Mine' })).body;

    const { status } = await server.patch(`/archive/${id}`, {
      token: other.token,
      body: { label: 'Theirs' },
    });

    expect(status).toBe(404);
    expect(await listEntries(owner.token)).toMatchObject([{ label: 'Mine' }]);
  });
});

describe('DELETE /archive/{id}', () => {
  it('removes the entry', async () => {
    const { token } = await createMember(server);
    const { id } = (await saveNewShipment(token)).body;

    await server.delete(`/archive/${id}`, { token });

    expect(await listEntries(token)).toEqual([]);
  });

  it("does not remove another member's entry", async () => {
    const [owner, other] = [await createMember(server), await createMember(server)];
    const { id } = (await saveNewShipment(owner.token)).body;

    const { status } = await server.delete(`/archive/${id}`, { token: other.token });

    expect(status).toBe(404);
    expect(await listEntries(owner.token)).toHaveLength(1);
  });
});
