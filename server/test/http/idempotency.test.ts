import { randomUUID } from 'node:crypto';
import { createRoute, z } from '@hono/zod-openapi';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { allowMemberOrGuest } from '../../src/http/authentication.ts';
import { IdempotencyHeadersSchema, runIdempotently } from '../../src/http/idempotency.ts';
import { defineJsonBody, defineJsonResponse } from '../../src/http/openApi.ts';
import { createRouter } from '../../src/http/router.ts';
import { idempotencyRecords } from '../../src/http/tables.ts';
import { purgeRequestRecordsJob } from '../../src/modules/operations/jobs.ts';
import { createMember } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';

const createOrder = vi.fn(async () => ({ id: randomUUID() }));

const router = createRouter();
router.openapi(
  createRoute({
    method: 'post',
    path: '/test/orders',
    ...allowMemberOrGuest(),
    request: {
      headers: IdempotencyHeadersSchema,
      body: defineJsonBody(z.object({ qty: z.int() })),
    },
    responses: { 201: defineJsonResponse(z.object({ id: z.uuid() }), 'The order.') },
  }),
  async (c) => c.json(await runIdempotently(c, createOrder), 201),
);

const server = await startTestServer({ extraModules: [{ routers: [router] }] });

let idempotencyKey: string;
beforeEach(() => {
  idempotencyKey = randomUUID();
  createOrder.mockClear();
});

const postOrder = (options = {}) =>
  server.post('/test/orders', { idempotencyKey, body: { qty: 1 }, ...options });

describe('Idempotency-Key', () => {
  it('is required', async () => {
    expect((await postOrder({ idempotencyKey: undefined })).status).toBe(400);
  });

  it('gives concurrent duplicates one result', async () => {
    const responses = await Promise.all(Array.from({ length: 15 }, () => postOrder()));

    expect(createOrder).toHaveBeenCalledOnce();
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  it('is scoped to the body', async () => {
    await postOrder();
    await postOrder({ body: { qty: 2 } });

    expect(createOrder).toHaveBeenCalledTimes(2);
  });

  it('is scoped to the member', async () => {
    await postOrder({ token: (await createMember(server)).token });
    await postOrder({ token: (await createMember(server)).token });

    expect(createOrder).toHaveBeenCalledTimes(2);
  });

  it('lets a failed request be retried', async () => {
    createOrder.mockRejectedValueOnce(new Error('The first attempt failed'));
    await postOrder();

    expect((await postOrder()).status).toBe(201);
  });

  it('stores the response encrypted', async () => {
    const { body } = await postOrder();

    const records = await server.database.select().from(idempotencyRecords);

    expect(JSON.stringify(records)).not.toContain(body.id);
  });

  it.each([
    { hours: 71, expectedRunCount: 1 },
    { hours: 73, expectedRunCount: 2 },
  ])('is kept for 72 hours (after $hours)', async ({ hours, expectedRunCount }) => {
    await postOrder();
    server.clock.advance({ hours });
    await purgeRequestRecordsJob.run(server.dependencies);

    await postOrder();

    expect(createOrder).toHaveBeenCalledTimes(expectedRunCount);
  });
});
