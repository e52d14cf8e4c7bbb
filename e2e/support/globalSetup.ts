import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'pg';
import sirv from 'sirv';

import { isRunning, spawnDevServer, waitUntilReady } from '../../scripts/devServer';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');
const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

async function listenOnFreePort(listener?: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}

async function findFreePort() {
  const { server, port } = await listenOnFreePort();
  await once(server.close(), 'close');
  return port;
}

function getDatabaseUrl(databaseName: string) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`drop database if exists ${databaseName} with (force)`);
  await client.end();
}

async function exportPreview() {
  if (process.env.REUSE_PREVIEW) return;
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify'],
    { cwd: DEV_DIRECTORY },
  );
}

/** Serves the browser preview and a seeded API on free ports. Returns the teardown function. */
export default async function setUpServers() {
  const databaseName = `turna_e2e_${randomBytes(6).toString('hex')}`;
  const apiPort = await findFreePort();
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const apiServer = spawnDevServer({
    DATABASE_URL: getDatabaseUrl(databaseName),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    PORT: String(apiPort),
    PUBLIC_URL: apiUrl,
    SIMULATOR: 'off',
    // Each test sends its own X-Forwarded-For, so tests share no per-IP rate limit.
    TRUSTED_PROXY_COUNT: '1',
  });

  async function stopApiServer() {
    if (isRunning(apiServer)) {
      apiServer.kill('SIGKILL');
      await once(apiServer, 'exit');
    }
    await dropDatabase(databaseName);
  }

  try {
    const [isApiReady] = await Promise.all([waitUntilReady(apiServer, apiUrl), exportPreview()]);
    if (!isApiReady) throw new Error('The API exited before it was ready; see its output above.');
  } catch (error) {
    await stopApiServer();
    throw error;
  }

  const preview = await listenOnFreePort(sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true }));
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${preview.port}`;

  return async () => {
    preview.server.close();
    await stopApiServer();
  };
}
