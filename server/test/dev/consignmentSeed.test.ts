import { expect, it } from 'vitest';
import { authFeature } from '../../dev/features/auth.ts';
import { seedConsignments } from '../../dev/seed/consignments.ts';
import { consignments } from '../../src/modules/consignments/tables.ts';
import { installSampleTariffs } from '../support/fees.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

it('seeds every status once, however often it runs', async () => {
  await installSampleTariffs(server);
  await authFeature.seed?.(server.dependencies);
  await seedConsignments(server.dependencies);
  await seedConsignments(server.dependencies);
  const rows = await server.database.select().from(consignments);
  const statuses = rows.map(({ status }) => status).sort();
  expect(statuses).toEqual(['accepted', 'cancelled', 'draft', 'expired', 'submitted', 'submitted']);
});
