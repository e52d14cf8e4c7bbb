import { addHours } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { getPageClauses, toPage, type Page } from '../../http/pagination.ts';
import { toOperatorTelegram } from './responses.ts';
import { CANCELLATION_NOTICE_HOURS } from './schedule.ts';
import type { OperatorTelegram, QueueQuery } from './schemas.ts';
import { telegrams } from './tables.ts';

export async function listQueue(
  { database, clock }: Dependencies,
  query: QueueQuery,
): Promise<Page<OperatorTelegram>> {
  // By default the desk never prints a telegram that its sender may still cancel.
  const defaultDueBy =
    query.status === 'paid' ? addHours(clock.now(), CANCELLATION_NOTICE_HOURS) : undefined;
  const dueBy = query.dueBy ?? defaultDueBy;
  const page = getPageClauses(query, telegrams.deliverAt, telegrams.id, 'oldestFirst');
  const rows = await database
    .select()
    .from(telegrams)
    .where(
      and(eq(telegrams.status, query.status), dueBy && lte(telegrams.deliverAt, dueBy), page.where),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = toPage(rows, query, (row) => [row.deliverAt, row.id]);
  return { items: items.map(toOperatorTelegram), nextCursor };
}
