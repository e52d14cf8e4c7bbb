import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { createWorkerLogger } from '../jobs/worker.ts';
import { connectClient } from './client.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Updates the schema and loads reference data. Instances that start together take turns. */
export async function migrateDatabase(dependencies: Dependencies): Promise<void> {
  const { config, database, logger, modules } = dependencies;
  const client = await connectClient(config.databaseUrl);
  try {
    await client.query(`select pg_advisory_lock(hashtext('turna.migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: createWorkerLogger(logger) });
    for (const module of modules) await module.loadReferenceData?.(dependencies);
  } finally {
    // Ending the session releases the lock.
    await client.end();
  }
}
