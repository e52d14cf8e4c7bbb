import pg from 'pg';
import { expect, it, vi } from 'vitest';
import { findFreePort } from '../../bench/support/processes.ts';
import { createDatabase } from '../../src/database/client.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

it('releases the connection of a transaction that cannot begin', async () => {
  const pool = server.database.$client;
  vi.spyOn(pg.Client.prototype, 'query').mockRejectedValueOnce(new Error('Connection terminated'));

  await expect(server.database.transaction(async () => {})).rejects.toThrow('begin');

  expect(pool.idleCount).toBe(pool.totalCount);
});

it('answers 503 while the database is unreachable', async () => {
  const { config, logger } = server.dependencies;
  const databaseUrl = `postgres://turna@127.0.0.1:${await findFreePort()}/turna`;
  vi.spyOn(server.dependencies, 'database', 'get').mockReturnValue(
    createDatabase({ ...config, databaseUrl }, logger),
  );

  const { body } = await server.get('/categories');

  expect(body).toMatchObject({ status: 503, code: 'service_unavailable' });
});
