import type { TestProject } from 'vitest/node';
import { createDevConfig } from '../../dev/config.ts';
import { hasDatabase, replaceDatabaseName, withMaintenanceClient } from '../../dev/databases.ts';
import { getSchemaVersion } from '../../dev/schemaVersion.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { createDependencies } from '../../src/dependencies.ts';

/** Builds the migrated template that every test file clones, unless an earlier run has. */
export default async function createTemplateDatabase(project: TestProject) {
  const { databaseUrl } = createDevConfig();
  const templateName = `turna_template_${getSchemaVersion()}`;
  // Renamed when complete, so that an interrupted run leaves no partial template.
  const partialName = `${templateName}_partial`;

  await withMaintenanceClient(databaseUrl, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    if (await hasDatabase(client, templateName)) return;
    await client.query(`drop database if exists ${partialName}`);
    await client.query(`create database ${partialName}`);
    const dependencies = createDependencies(
      createDevConfig({ databaseUrl: replaceDatabaseName(databaseUrl, partialName) }),
    );
    await migrateDatabase(dependencies).finally(() => dependencies.database.$client.end());
    await client.query(`alter database ${partialName} rename to ${templateName}`);
  });
  project.provide('templateName', templateName);
}
