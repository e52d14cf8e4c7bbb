import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDevConfig } from '../../dev/config.ts';
import { dropDatabase, replaceDatabaseName, withMaintenanceClient } from '../../dev/databases.ts';
import { startFakeBank } from '../../dev/fakeBank/fakeBank.ts';
import { createFakeBankConfig } from '../../dev/fakeBank/state.ts';
import { createApp } from '../../src/app.ts';
import type { Config } from '../../src/config.ts';
import { createDependencies, type Dependencies } from '../../src/dependencies.ts';
import { createRateLimiter } from '../../src/http/rateLimiter.ts';
import { rateLimits } from '../../src/http/tables.ts';
import { createLogger } from '../../src/logger.ts';
import type { Mail } from '../../src/mail/mailer.ts';
import type { ServerModule } from '../../src/modules/serverModule.ts';
import { startServer } from '../../src/server.ts';
import { createTestClock } from './clock.ts';
import { createHttpClient } from './httpClient.ts';
import { runDueJobs } from './jobs.ts';

interface TestServerOptions {
  config?: Partial<Config>;
  /** Modules to serve in addition to the real ones. */
  extraModules?: ServerModule[];
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

async function cloneTemplateDatabase(): Promise<string> {
  const { databaseUrl } = createDevConfig();
  const databaseName = `turna_test_${randomBytes(6).toString('hex')}`;
  await withMaintenanceClient(databaseUrl, (client) =>
    client.query(`create database ${databaseName} template ${inject('templateName')}`),
  );
  return replaceDatabaseName(databaseUrl, databaseName);
}

/**
 * Call with `await` at the top of a test file. Serves the real app on a loopback port, with a
 * database of its own unless `config.databaseUrl` names another instance's. Rows persist between
 * the file's tests; the clock, mail, logs, jobs, rate limits and bank faults are reset before each.
 */
export async function startTestServer({ config = {}, extraModules = [] }: TestServerOptions = {}) {
  const databaseUrl = config.databaseUrl ?? (await cloneTemplateDatabase());
  const bank = await startFakeBank();
  const clock = createTestClock();
  const sentMail: Mail[] = [];
  const logLines: string[] = [];

  const realDependencies = createDependencies(
    createDevConfig({
      host: '127.0.0.1',
      port: 0,
      trustedProxyCount: 1,
      bank: createFakeBankConfig(bank.url),
      ...config,
      databaseUrl,
    }),
    createLogger('debug', { write: (line) => logLines.push(line) }),
  );
  const dependencies: Dependencies = {
    ...realDependencies,
    clock,
    mailer: { send: async (mail) => void sentMail.push(mail) },
    modules: [...realDependencies.modules, ...extraModules],
  };
  const { database } = dependencies;
  const server = await startServer(dependencies, createApp(dependencies));
  const url = `http://127.0.0.1:${server.port}`;
  dependencies.config.publicUrl = url;

  beforeEach(async ({ onTestFailed }) => {
    clock.reset();
    bank.setFaults({});
    sentMail.length = 0;
    logLines.length = 0;
    dependencies.rateLimiter = createRateLimiter(database, dependencies.config);
    await database.delete(rateLimits);
    await database.execute(
      sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
    );
    onTestFailed(() => console.error(...logLines.filter((line) => line.includes('"error":'))));
  });

  afterAll(async () => {
    await server.stop();
    await bank.stop();
    await database.$client.end();
    if (!config.databaseUrl) await dropDatabase(databaseUrl);
  });

  return {
    ...createHttpClient(url),
    url,
    dependencies,
    database,
    clock,
    bank,
    sentMail,
    logLines,
    runDueJobs: () => runDueJobs(dependencies),
  };
}
