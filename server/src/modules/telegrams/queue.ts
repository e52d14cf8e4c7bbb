import { addHours } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { selectPage, type Page } from '../../http/pagination.ts';
import { toOperatorTelegram } from './responses.ts';
import { CANCELLATION_NOTICE_HOURS } from './schedule.ts';
import type { OperatorTelegram, QueueQuery } from './schemas.ts';
import { telegrams } from './tables.ts';

export async function listQueuedTelegrams(
  { database, clock }: Dependencies,
  query: QueueQuery,
): Promise<Page<OperatorTelegram>> {
  // By default the desk never prints a telegram that its sender may still cancel.
  const defaultDueBy =
    query.status === 'paid' ? addHours(clock.now(), CANCELLATION_NOTICE_HOURS) : undefined;
  const dueBy = query.dueBy ?? defaultDueBy;
  const { items, nextCursor } = await selectPage(database.select().from(telegrams), {
    query,
    filter: and(eq(telegrams.status, query.status), dueBy && lte(telegrams.deliverAt, dueBy)),
    sortColumns: [telegrams.deliverAt, telegrams.id],
    getSortKey: (row) => [row.deliverAt, row.id],
    order: 'oldestFirst',
  });
  return { items: items.map(toOperatorTelegram), nextCursor };
}
