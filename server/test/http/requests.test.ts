import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { defineJsonBody, defineJsonResponse } from '../../src/http/openApi.ts';
import { createRouter } from '../../src/http/router.ts';
import { startTestServer } from '../support/testServer.ts';

const router = createRouter();
router.openapi(
  createRoute({
    method: 'post',
    path: '/test/echo',
    request: {
      body: defineJsonBody(z.object({ name: z.string(), extra: z.unknown().optional() })),
    },
    responses: { 200: defineJsonResponse(z.object({ name: z.string() }), 'The name.') },
  }),
  (c) => c.json({ name: c.req.valid('json').name }, 200),
);
router.get('/test/failure/:token', async (c) => {
  await c.var.dependencies.database.execute(sql`select ${c.req.param('token')} from missing_table`);
  return c.body(null, 204);
});

const server = await startTestServer({ extraModules: [{ routers: [router] }] });

function postRawBody(body: RequestInit['body'], contentType = 'application/json') {
  const headers = { 'Content-Type': contentType };
  return fetch(`${server.url}/test/echo`, { method: 'POST', headers, body, duplex: 'half' });
}

describe('errors', () => {
  it('are translated problem+json with a message for each field', async () => {
    const { headers, body } = await server.post('/test/echo', { body: {}, language: 'tr' });

    expect(headers.get('Content-Type')).toBe('application/problem+json');
    expect(body).toEqual({
      status: 400,
      code: 'validation_failed',
      detail: 'Bazı bilgiler eksik veya hatalı.',
      errors: [{ field: 'name', message: 'Bu alanı doldurun.' }],
      requestId: headers.get('X-Request-Id'),
    });
  });

  it('cover unknown paths', async () => {
    expect((await server.get('/dev/mail')).body).toMatchObject({ status: 404, code: 'not_found' });
  });

  it('hide the cause of an unexpected failure from the client', async () => {
    const { body } = await server.get('/test/failure/value');

    expect(body).toMatchObject({ status: 500, code: 'internal_error' });
    expect(JSON.stringify(body)).not.toContain('missing_table');
  });
});

describe('request bodies', () => {
  const largeBody = JSON.stringify({ name: 'a'.repeat(70_000) });

  it('refuses malformed JSON', async () => {
    expect(await (await postRawBody('{"name":')).json()).toMatchObject({
      code: 'malformed_request',
    });
  });

  it('refuses another content type', async () => {
    expect((await postRawBody('name=a', 'text/plain')).status).toBe(415);
  });

  it('refuses a body over the limit', async () => {
    expect((await postRawBody(largeBody)).status).toBe(413);
  });

  it('refuses a chunked body over the limit', async () => {
    expect((await postRawBody(new Blob([largeBody]).stream())).status).toBe(413);
  });

  it('accepts a chunked body within the limit', async () => {
    expect((await postRawBody(new Blob(['{"name":"a"}']).stream())).status).toBe(200);
  });

  it('refuses deep nesting', async () => {
    const nestedArrays = '['.repeat(20_000) + ']'.repeat(20_000);

    expect((await postRawBody(`{"name":"a","extra":${nestedArrays}}`)).status).toBe(400);
  });

  it.each(['a\0b', 'a\ud800'])('refuses unstorable text %# in any field', async (name) => {
    const { body } = await server.post('/test/echo', { body: { name } });

    expect(body).toMatchObject({ status: 400, errors: [{ field: 'name' }] });
  });
});

describe('logs', () => {
  it('hold the route, status and request id', async () => {
    const { headers } = await server.get('/ready');

    expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
      { route: '/ready', status: 200, requestId: headers.get('X-Request-Id') },
    ]);
  });

  it("hold a failure's cause, but no value from the path, query, headers or SQL", async () => {
    await server.get('/test/failure/secret-1?token=secret-2', { token: 'secret-3' });

    expect(server.logLines.join()).toContain('missing_table');
    expect(server.logLines.join()).not.toContain('secret-');
  });
});

it('sends security headers and no CORS headers', async () => {
  const { headers } = await server.get('/health', { headers: { Origin: 'https://example.com' } });

  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(headers.has('Access-Control-Allow-Origin')).toBe(false);
});
