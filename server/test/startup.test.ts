import { describe, expect, it, onTestFinished } from 'vitest';
import { findFreePort, toEnvironment } from '../bench/support/processes.ts';
import { createDevConfig } from '../dev/config.ts';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../dev/databases.ts';
import { createApp } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createDependencies } from '../src/dependencies.ts';
import { createRouter } from '../src/http/router.ts';
import { startServer } from '../src/server.ts';
import { startTestServer } from './support/testServer.ts';

const { dependencies } = await startTestServer();

describe('parseConfig', () => {
  it('names the missing variables in one line', () => {
    expect(() => parseConfig({})).toThrow(/^Invalid configuration: DATABASE_URL .*APP_SECRET .*$/);
  });

  const devEnvironment = toEnvironment(createDevConfig());
  const validEnvironment = {
    ...devEnvironment,
    APP_SECRET: 'a'.repeat(32),
    PUBLIC_URL: 'https://api.example.com',
    BANK_PAGE_URL: 'https://bank.example.com/fim/est3Dgate',
  };

  it('refuses the development secret', () => {
    const { APP_SECRET } = devEnvironment;

    expect(() => parseConfig({ ...validEnvironment, APP_SECRET })).toThrow(
      /^Invalid configuration: APP_SECRET \([^)]+\)$/,
    );
  });

  it('lists the fallback secrets after the current one', () => {
    const fallbacks = ['b'.repeat(32), 'c'.repeat(32)];

    const config = parseConfig({ ...validEnvironment, APP_SECRET_FALLBACKS: fallbacks.join(', ') });

    expect(config.appSecrets).toEqual([validEnvironment.APP_SECRET, ...fallbacks]);
  });

  it.each(['PUBLIC_URL', 'BANK_PAGE_URL', 'BANK_API_URL'])(
    'refuses a %s that crosses a network without TLS',
    (name) => {
      expect(() => parseConfig({ ...validEnvironment, [name]: 'http://example.com' })).toThrow(
        `Invalid configuration: ${name} (`,
      );
    },
  );
});

describe('migrateDatabase', () => {
  it('names DATABASE_URL and the cause in one line when the database is unreachable', async () => {
    const databaseUrl = `postgres://turna@127.0.0.1:${await findFreePort()}/turna`;

    await expect(
      migrateDatabase(createDependencies(createDevConfig({ databaseUrl }))),
    ).rejects.toThrow(/^Cannot connect to PostgreSQL at DATABASE_URL: .*ECONNREFUSED.*$/);
  });

  it('succeeds for instances that start together', async () => {
    const databaseUrl = replaceDatabaseName(
      dependencies.config.databaseUrl,
      `turna_test_migrations_${process.pid}`,
    );
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const results = await Promise.allSettled(
      [1, 2, 3].map(() => {
        const instance = createDependencies(createDevConfig({ databaseUrl, logLevel: 'silent' }));
        return migrateDatabase(instance).finally(() => instance.database.$client.end());
      }),
    );

    expect(results.filter((result) => result.status === 'rejected')).toEqual([]);
  }, 120_000);
});

describe('stopping the server', () => {
  it('lets a running request finish', async () => {
    let stopped: Promise<void> | undefined;
    const router = createRouter().get('/test/stop', async (c) => {
      stopped = server.stop();
      await new Promise((resolve) => setTimeout(resolve, 200));
      return c.text('finished');
    });
    const app = createApp({ ...dependencies, modules: [{ routers: [router] }] });
    const server = await startServer(dependencies, app);

    const response = await fetch(`http://127.0.0.1:${server.port}/test/stop`);

    expect(await response.text()).toBe('finished');
    await stopped;
  });
});
