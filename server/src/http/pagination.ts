import { z } from '@hono/zod-openapi';
import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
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

export type PageOrder = 'newestFirst' | 'oldestFirst';

/** A Drizzle `select` that has no `where`, `orderBy` or `limit` yet. */
interface UnfilteredSelect<Row> {
  where(condition: SQL | undefined): {
    orderBy(...columns: SQL[]): { limit(rowCount: number): PromiseLike<Row[]> };
  };
}

interface PageOptions<Row> {
  query: PageQuery;
  filter?: SQL;
  /** The table needs an index that ends with both columns. */
  sortColumns: [time: PgColumn, id: PgColumn];
  /** Returns a row's values of `sortColumns`. */
  getSortKey: (row: NoInfer<Row>) => [time: Date, id: string];
  order: PageOrder;
}

/** Runs `select` for one page. */
export async function selectPage<Row>(
  select: UnfilteredSelect<Row>,
  { query: { cursor, limit }, filter, sortColumns, getSortKey, order }: PageOptions<Row>,
): Promise<Page<Row>> {
  const [timeColumn, idColumn] = sortColumns;
  const [direction, operator] = order === 'newestFirst' ? [desc, sql`<`] : [asc, sql`>`];
  const isAfterCursor =
    cursor && sql`(${timeColumn}, ${idColumn}) ${operator} (${cursor.time}, ${cursor.id})`;
  // The extra row shows whether another page follows.
  const rows = await select
    .where(and(filter, isAfterCursor))
    .orderBy(direction(timeColumn), direction(idColumn))
    .limit(limit + 1);

  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || !lastRow) return { items, nextCursor: null };
  const [time, id] = getSortKey(lastRow);
  const sortKey = [time.toISOString(), id].join(CURSOR_SEPARATOR);
  return { items, nextCursor: Buffer.from(sortKey).toString('base64url') };
}
