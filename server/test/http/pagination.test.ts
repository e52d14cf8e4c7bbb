import { describe, expect, it } from 'vitest';
import { PageQuerySchema, selectPage, type PageOrder } from '../../src/http/pagination.ts';
import { users } from '../../src/modules/auth/tables.ts';
import { createMember } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

// Two pairs with equal times, so that a page boundary falls inside a pair.
const members = await Promise.all(
  [1, 2, 2, 3, 3].map((day) => createMember(server, { createdAt: new Date(2027, 0, day) })),
);
const oldestFirstIds = members
  .toSorted((left, right) => +left.createdAt - +right.createdAt || (left.id < right.id ? -1 : 1))
  .map((member) => member.id);

async function listAllIds(order: PageOrder, cursor?: string) {
  const query = PageQuerySchema.parse({ cursor, limit: '2' });
  const { items, nextCursor } = await selectPage(server.database.select().from(users), {
    query,
    sortColumns: [users.createdAt, users.id],
    getSortKey: (row) => [row.createdAt, row.id],
    order,
  });
  const laterIds: string[] = nextCursor ? await listAllIds(order, nextCursor) : [];
  return [...items.map((item) => item.id), ...laterIds];
}

describe('cursor pagination', () => {
  it('visits every row once, newest first', async () => {
    expect(await listAllIds('newestFirst')).toEqual(oldestFirstIds.toReversed());
  });

  it('visits every row once, oldest first', async () => {
    expect(await listAllIds('oldestFirst')).toEqual(oldestFirstIds);
  });

  it.each([{ cursor: 'not-a-cursor' }, { limit: '101' }])('refuses %o', (query) => {
    expect(PageQuerySchema.safeParse(query).success).toBe(false);
  });
});
