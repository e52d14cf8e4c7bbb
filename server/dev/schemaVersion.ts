import { createHash } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIRECTORY } from '../src/database/migrate.ts';
import { serverModules } from '../src/modules/index.ts';

/** Names databases that are kept between runs, so that a schema change selects a new one. */
export function getSchemaVersion(): string {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const inputs = [
    migrations.map((migration) => migration.hash),
    serverModules.map((module) => Boolean(module.loadReferenceData)),
  ];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex').slice(0, 12);
}
