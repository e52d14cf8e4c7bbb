import { z } from '@hono/zod-openapi';
import { asc, desc, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { InstantSchema } from '../values/dates.ts';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
const CURSOR_SEPARATOR = '_';

const CursorSchema = z
  .string()
  .max(100)
  .transform((cursor) => {
    const [time, id] = Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR);
    return { time, id };
  })
  .pipe(z.object({ time: InstantSchema, id: z.guid() }));

export const PageQuerySchema = z.object({
  cursor: CursorSchema.optional().describe('`nextCursor` of the previous page.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof PageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/**
 * The clauses that select one page by a time and a UUID; the table needs an index that ends with
 * both columns. `limit` includes one extra row, from which `toPage` learns that more follow.
 */
export function getPageClauses(
  { cursor, limit }: PageQuery,
  timeColumn: PgColumn,
  idColumn: PgColumn,
  order: 'newestFirst' | 'oldestFirst' = 'newestFirst',
) {
  const [direction, operator] = order === 'newestFirst' ? [desc, sql`<`] : [asc, sql`>`];
  return {
    where: cursor && sql`(${timeColumn}, ${idColumn}) ${operator} (${cursor.time}, ${cursor.id})`,
    orderBy: [direction(timeColumn), direction(idColumn)],
    limit: limit + 1,
  };
}

/** `getSortKey` returns a row's values of the columns given to `getPageClauses`. */
export function toPage<Row>(
  rows: Row[],
  { limit }: PageQuery,
  getSortKey: (row: Row) => [time: Date, id: string],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || !lastRow) return { items, nextCursor: null };
  const [time, id] = getSortKey(lastRow);
  const sortKey = [time.toISOString(), id].join(CURSOR_SEPARATOR);
  return { items, nextCursor: Buffer.from(sortKey).toString('base64url') };
}
