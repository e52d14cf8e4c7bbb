import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../../../database/client.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { selectPage, type PageOrder, type PageQuery } from '../../../http/pagination.ts';
import { ApiError, commonProblems } from '../../../http/problems.ts';
import type { Language } from '../../../i18n/language.ts';
import { getRefundsByPurchaseId } from '../../payments/refunds.ts';
import { serializeTotals, toPricedLine } from '../basket/pricing.ts';
import { imageIdsField } from '../catalogue/images.ts';
import { products, shopOrderLines, shopOrders, type ShopOrderRow } from '../tables.ts';
import type { OrderQueueQuery, ShopOrder } from './schemas.ts';

function listOrderLines(queryable: Queryable, orderIds: string[]) {
  return queryable
    .select({ ...getTableColumns(shopOrderLines), imageIds: imageIdsField })
    .from(shopOrderLines)
    .innerJoin(products, eq(products.id, shopOrderLines.productId))
    .where(inArray(shopOrderLines.orderId, orderIds))
    .orderBy(shopOrderLines.lineIndex);
}

/** Adds the lines and refunds, with one query each for all of `rows`. */
export async function loadOrderDetails(
  queryable: Queryable,
  rows: ShopOrderRow[],
  publicUrl: string,
  language: Language,
): Promise<ShopOrder[]> {
  const orderIds = rows.map((row) => row.id);
  const lines = await listOrderLines(queryable, orderIds);
  const refunds = await getRefundsByPurchaseId(queryable, orderIds);
  return rows.map((row) => ({
    id: row.id,
    reference: row.reference,
    status: row.status,
    lines: lines
      .filter((line) => line.orderId === row.id)
      .map((line) => toPricedLine(line, publicUrl, language)),
    address: row.address,
    ...serializeTotals(row),
    paymentRef: row.paymentRef,
    trackingNo: row.trackingNo,
    refund: refunds.get(row.id) ?? null,
    createdAt: row.createdAt.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
    shippedAt: row.shippedAt?.toISOString() ?? null,
    deliveredAt: row.deliveredAt?.toISOString() ?? null,
    cancelledAt: row.cancelledAt?.toISOString() ?? null,
  }));
}

async function getOrder(
  { database, config }: Dependencies,
  filter: SQL | undefined,
  language: Language,
) {
  const rows = await database.select().from(shopOrders).where(filter);
  if (rows.length === 0) throw new ApiError(commonProblems.not_found);
  return getFirstRow(await loadOrderDetails(database, rows, config.publicUrl, language));
}

async function listOrders(
  { database, config }: Dependencies,
  { filter, query, order }: { filter: SQL; query: PageQuery; order: PageOrder },
  language: Language,
) {
  const page = await selectPage(database.select().from(shopOrders), {
    query,
    filter,
    sortColumns: [shopOrders.createdAt, shopOrders.id],
    getSortKey: (row) => [row.createdAt, row.id],
    order,
  });
  return {
    ...page,
    items: await loadOrderDetails(database, page.items, config.publicUrl, language),
  };
}

export function getMemberOrder(
  dependencies: Dependencies,
  userId: string,
  id: string,
  language: Language,
) {
  return getOrder(
    dependencies,
    and(eq(shopOrders.id, id), eq(shopOrders.userId, userId)),
    language,
  );
}

export function getOperatorOrder(dependencies: Dependencies, id: string, language: Language) {
  return getOrder(dependencies, eq(shopOrders.id, id), language);
}

export function listMemberOrders(
  dependencies: Dependencies,
  userId: string,
  query: PageQuery,
  language: Language,
) {
  const filter = eq(shopOrders.userId, userId);
  return listOrders(dependencies, { filter, query, order: 'newestFirst' }, language);
}

export function listOperatorOrders(
  dependencies: Dependencies,
  query: OrderQueueQuery,
  language: Language,
) {
  const filter = eq(shopOrders.status, query.status);
  return listOrders(dependencies, { filter, query, order: 'oldestFirst' }, language);
}
