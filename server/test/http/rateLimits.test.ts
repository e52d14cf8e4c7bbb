import { io } from 'socket.io-client';
import { describe, expect, it } from 'vitest';
import type { RateLimit } from '../../src/http/rateLimiter.ts';
import { rateLimits } from '../../src/http/tables.ts';
import { createOperatorKey } from '../support/fixtures.ts';
import { connectSocket } from '../support/sockets.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

const proxiedServer = await startTestServer({ config: { requestsPerMinutePerIp: 1 } });
const directServer = await startTestServer({
  config: { ...proxiedServer.dependencies.config, trustedProxyCount: 0 },
});

const requestFrom = (server: TestServer, forwardedFor: string, path = '/track/KP00000000000') =>
  server.get(path, { headers: { 'X-Forwarded-For': forwardedFor } });

describe('the limit per IP address', () => {
  it('answers 429 with Retry-After', async () => {
    await requestFrom(proxiedServer, '192.0.2.1');

    const { status, headers } = await requestFrom(proxiedServer, '192.0.2.1');

    expect(status).toBe(429);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('counts each client behind a trusted proxy separately', async () => {
    await requestFrom(proxiedServer, '192.0.2.1');

    expect((await requestFrom(proxiedServer, '192.0.2.2')).status).toBe(404);
  });

  it('ignores addresses that the client put before that of the proxy', async () => {
    await requestFrom(proxiedServer, '192.0.2.8, 192.0.2.1');

    expect((await requestFrom(proxiedServer, '192.0.2.9, 192.0.2.1')).status).toBe(429);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    await requestFrom(directServer, '192.0.2.1');

    expect((await requestFrom(directServer, '192.0.2.2')).status).toBe(429);
  });

  it('counts the addresses of one IPv6 network together', async () => {
    await requestFrom(proxiedServer, '2001:db8:0:1::1');

    expect((await requestFrom(proxiedServer, '2001:db8::1:a:b:c:d')).status).toBe(429);
  });

  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:2::1'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ])('counts %s and %s separately', async (firstAddress, secondAddress) => {
    await requestFrom(proxiedServer, firstAddress);

    expect((await requestFrom(proxiedServer, secondAddress)).status).toBe(404);
  });

  it('exempts health checks', async () => {
    await requestFrom(proxiedServer, '192.0.2.1', '/health');

    expect((await requestFrom(proxiedServer, '192.0.2.1', '/health')).status).toBe(200);
  });
});

describe('sockets of one IP address', () => {
  it('are refused past the limit', async () => {
    await connectSocket(directServer);

    await expect(connectSocket(directServer)).rejects.toThrow('websocket error');
  });

  it('are closed without a token lookup past the limit', async () => {
    const socket = io(directServer.url, {
      transports: ['websocket'],
      auth: { token: 'unknown' },
      reconnection: false,
    });

    const outcome = await new Promise((resolve) => {
      socket.once('connect_error', resolve).io.once('close', resolve);
    });

    expect(outcome).toBe('transport close');
  });
});

describe('operator requests of one IP address', () => {
  const getMetrics = (token: string) => directServer.get('/operator/metrics', { token });

  it('are limited while their key is unknown', async () => {
    await getMetrics('unknown');

    expect((await getMetrics('unknown')).status).toBe(429);
  });

  it('are not limited with a valid key', async () => {
    const key = await createOperatorKey(directServer, 'metrics');
    await getMetrics(key);

    expect((await getMetrics(key)).status).toBe(200);
  });
});

describe('a database limit', () => {
  const limit: RateLimit = { name: 'test', store: 'database', maxCount: 1, windowSeconds: 60 };
  const consumeAttempt = (server: TestServer) =>
    server.dependencies.rateLimiter.consume(limit, 'ayse@example.com');

  it('holds across instances', async () => {
    await consumeAttempt(proxiedServer);

    await expect(consumeAttempt(directServer)).rejects.toThrow('rate_limited');
  });

  it.each(['refund', 'reset'] as const)('allows another attempt after %s', async (method) => {
    await consumeAttempt(proxiedServer);

    await proxiedServer.dependencies.rateLimiter[method](limit, 'ayse@example.com');

    await expect(consumeAttempt(proxiedServer)).resolves.toBeUndefined();
  });

  it('stores no key in plain text', async () => {
    await consumeAttempt(proxiedServer);

    const rows = await proxiedServer.database.select().from(rateLimits);

    expect(rows).toEqual([expect.objectContaining({ key: expect.not.stringContaining('ayse') })]);
  });
});
