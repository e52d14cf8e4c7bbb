import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

it('lets no foreign key block the deletion of a member', async () => {
  const { rows } = await server.database.execute(sql`
    select conname from pg_constraint
    where confrelid = 'users'::regclass and confdeltype not in ('c', 'n')`);

  expect(rows).toEqual([]);
});

it('indexes every reference to a member, so that deleting one scans no table', async () => {
  const { rows } = await server.database.execute(sql`
    select conname from pg_constraint
    where confrelid = 'users'::regclass
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);

  expect(rows).toEqual([]);
});
