import { describe, expect, it } from 'vitest';
import { BERLIN_ADDRESS, IZMIR_ADDRESS } from '../../dev/sampleAddresses.ts';
import { MAX_SAVED_ITEM_COUNT } from '../../src/modules/savedItems/schemas.ts';
import { createMember } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe.each([
  { path: '/saved-texts', createBody: (title: string) => ({ title, body: 'Nice yıllara!' }) },
  {
    path: '/saved-recipients',
    createBody: (name: string) => ({ address: { ...IZMIR_ADDRESS, name } }),
  },
])('$path', ({ path, createBody }) => {
  const addItem = (token: string, name: string) =>
    server.post(path, { token, body: createBody(name) });
  const listItems = async (token: string) => (await server.get(path, { token })).body.items;

  it('lists the member’s own items in Turkish order', async () => {
    await addItem((await createMember(server)).token, 'Ali');
    const { token } = await createMember(server);
    for (const name of ['Deniz', 'Çiğdem', 'Can']) await addItem(token, name);
    expect(await listItems(token)).toMatchObject(['Can', 'Çiğdem', 'Deniz'].map(createBody));
  });

  it('stores an item once when it is saved twice at the same time', async () => {
    const { token } = await createMember(server);
    await Promise.all([addItem(token, 'Can'), addItem(token, 'Can')]);
    expect(await listItems(token)).toHaveLength(1);
  });

  it('replaces an item', async () => {
    const { token } = await createMember(server);
    const { id } = (await addItem(token, 'Can')).body;
    await server.put(`${path}/${id}`, { token, body: createBody('Cem') });
    expect(await listItems(token)).toEqual([{ id, ...createBody('Cem') }]);
  });

  it('deletes an item', async () => {
    const { token } = await createMember(server);
    const { id } = (await addItem(token, 'Can')).body;
    await server.delete(`${path}/${id}`, { token });
    expect(await listItems(token)).toEqual([]);
  });

  it.each(['PUT', 'DELETE'])('answers %s of another member’s item with 404', async (method) => {
    const { id } = (await addItem((await createMember(server)).token, 'Can')).body;
    const { token } = await createMember(server);
    const { status } = await server.request(method, `${path}/${id}`, {
      token,
      body: createBody('Cem'),
    });
    expect(status).toBe(404);
  });

  it('holds the limit under concurrent additions', async () => {
    const { token } = await createMember(server);
    const names = Array.from({ length: MAX_SAVED_ITEM_COUNT + 2 }, (_, index) => `Name ${index}`);
    const responses = await Promise.all(names.map((name) => addItem(token, name)));
    expect(responses.filter(({ body }) => body.code === 'saved_items_full')).toHaveLength(2);
    expect(await listItems(token)).toHaveLength(MAX_SAVED_ITEM_COUNT);
  });
});

describe('validation', () => {
  it('refuses a text that is too long for a telegram', async () => {
    const { token } = await createMember(server);
    const { body } = await server.post('/saved-texts', {
      token,
      body: { title: 'Long', body: 'a'.repeat(1001) },
    });
    expect(body.errors).toMatchObject([{ field: 'body' }]);
  });

  it('accepts a recipient abroad', async () => {
    const { token } = await createMember(server);
    const { status } = await server.post('/saved-recipients', {
      token,
      body: { address: BERLIN_ADDRESS },
    });
    expect(status).toBe(201);
  });

  it('refuses a district of another province', async () => {
    const { token } = await createMember(server);
    const address = { ...IZMIR_ADDRESS, district: 'Kadıköy' };
    const { body } = await server.post('/saved-recipients', { token, body: { address } });
    expect(body.errors).toMatchObject([{ field: 'address.district' }]);
  });
});
