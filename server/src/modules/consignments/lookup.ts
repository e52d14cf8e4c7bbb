import { and, eq, or, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { selectPage, type Page, type PageOrder, type PageQuery } from '../../http/pagination.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { toIstanbulDate } from '../../values/dates.ts';
import { getRefundsByPurchaseId } from '../payments/refunds.ts';
import { toConsignment, toOperatorConsignment } from './responses.ts';
import type { Consignment, OperatorConsignment, PickupListQuery } from './schemas.ts';
import { consignments, type ConsignmentRow } from './tables.ts';

type Condition = SQL | undefined;

export function isOwnConsignment(userId: string, id: string): Condition {
  return and(eq(consignments.id, id), eq(consignments.userId, userId));
}

export function hasBarcodeOrReference(code: string): Condition {
  return or(eq(consignments.barcode, code), eq(consignments.reference, code));
}

export async function getConsignmentRow(
  queryable: Queryable,
  condition: Condition,
): Promise<ConsignmentRow> {
  const [row] = await queryable.select().from(consignments).where(condition);
  if (!row) throw new ApiError(commonProblems.not_found);
  return row;
}

/** Payment, cancellation, acceptance and deletion all take this lock before they decide. */
export function lockConsignments(transaction: Transaction, condition: Condition) {
  return transaction.select().from(consignments).where(condition).for('update');
}

function findPage(queryable: Queryable, filter: Condition, query: PageQuery, order: PageOrder) {
  return selectPage(queryable.select().from(consignments), {
    query,
    filter,
    sortColumns: [consignments.createdAt, consignments.id],
    getSortKey: (row) => [row.createdAt, row.id],
    order,
  });
}

export async function listMemberConsignments(
  { database, clock }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<Consignment>> {
  const isOwn = eq(consignments.userId, userId);
  const { items, nextCursor } = await findPage(database, isOwn, query, 'newestFirst');
  const refunds = await getRefundsByPurchaseId(
    database,
    items.map(({ id }) => id),
  );
  const now = clock.now();
  return { items: items.map((row) => toConsignment(row, now, refunds.get(row.id))), nextCursor };
}

export async function listPickups(
  { database, clock }: Dependencies,
  query: PickupListQuery,
): Promise<Page<OperatorConsignment>> {
  const isDue = and(
    eq(consignments.status, 'submitted'),
    eq(consignments.pickupDate, query.date ?? toIstanbulDate(clock.now())),
  );
  const { items, nextCursor } = await findPage(database, isDue, query, 'oldestFirst');
  return { items: items.map(toOperatorConsignment), nextCursor };
}
