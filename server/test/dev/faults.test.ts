import { describe, expect, it } from 'vitest';
import { createFaultRouter } from '../../dev/faults.ts';

async function createFaultyApp(fault: object) {
  const app = createFaultRouter().get('*', (c) => c.text('ok'));
  app.onError((error, c) => c.body(null, error.problem.status));
  await app.request('/dev/faults', { method: 'POST', body: JSON.stringify(fault) });
  return { app, getStatus: async (path: string) => (await app.request(path)).status };
}

describe('fault injection', () => {
  it.each([401, 409, 500])('answers the next requests with %i', async (statusCode) => {
    const { getStatus } = await createFaultyApp({ pathPrefix: '/me', statusCode, requestCount: 2 });

    const statuses = [await getStatus('/me'), await getStatus('/me'), await getStatus('/me')];

    expect(statuses).toEqual([statusCode, statusCode, 200]);
  });

  it('leaves other paths alone', async () => {
    const { getStatus } = await createFaultyApp({ pathPrefix: '/me', statusCode: 500 });

    expect(await getStatus('/tracking')).toBe(200);
  });

  it('can be cleared', async () => {
    const { app, getStatus } = await createFaultyApp({ pathPrefix: '/me', statusCode: 500 });

    await app.request('/dev/faults', { method: 'DELETE' });

    expect(await getStatus('/me')).toBe(200);
  });
});
