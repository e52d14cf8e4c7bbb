import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../../database/client.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ApiError, commonProblems } from '../../../http/problems.ts';
import type { Language } from '../../../i18n/language.ts';
import { lockMember } from '../../auth/memberLock.ts';
import { imageIdsField } from '../catalogue/images.ts';
import { MAX_BASKET_LINES, MAX_LINE_QTY } from '../limits.ts';
import { shopProblems } from '../problems.ts';
import { basketLines, products, shopOrderLines } from '../tables.ts';
import { calculateTotals, serializeTotals, toPricedLine } from './pricing.ts';
import type { Basket, LineInput } from './schemas.ts';

/** Units reserved by the member's own unpaid order count, as their next checkout releases them. */
function getMaxQtyField(userId: string) {
  return sql<number>`case when not products.is_listed then 0 else least(${MAX_LINE_QTY},
    products.stock + coalesce((
      select lines.qty from shop_order_lines lines
      join shop_orders orders on orders.id = lines.order_id
      where orders.user_id = ${userId} and orders.status = 'pending_payment'
        and lines.product_id = products.id), 0)) end`;
}

export function listBasketLines(queryable: Queryable, userId: string) {
  return queryable
    .select({
      productId: products.id,
      title: products.title,
      imageIds: imageIdsField,
      unitPriceKurus: products.priceKurus,
      qty: basketLines.qty,
      maxQty: getMaxQtyField(userId),
    })
    .from(basketLines)
    .innerJoin(products, eq(products.id, basketLines.productId))
    .where(eq(basketLines.userId, userId))
    .orderBy(basketLines.addedAt, basketLines.productId);
}

export function isLineAvailable(line: { qty: number; maxQty: number }): boolean {
  return line.qty <= line.maxQty;
}

export async function getBasket(
  { database, config }: Dependencies,
  userId: string,
  language: Language,
): Promise<Basket> {
  const lines = await listBasketLines(database, userId);
  return {
    lines: lines.map((line) => ({
      ...toPricedLine(line, config.publicUrl, language),
      maxQty: line.maxQty,
    })),
    itemCount: lines.reduce((sum, line) => sum + line.qty, 0),
    ...serializeTotals(await calculateTotals(database, lines)),
    canCheckOut: lines.length > 0 && lines.every(isLineAvailable),
  };
}

async function assertQtyAvailable(
  transaction: Transaction,
  userId: string,
  { productId, qty }: LineInput,
) {
  const [product] = await transaction
    .select({ maxQty: getMaxQtyField(userId) })
    .from(products)
    .where(eq(products.id, productId));
  if (!product) throw new ApiError(commonProblems.not_found);
  if (product.maxQty === 0) throw new ApiError(shopProblems.product_sold_out);
  if (qty > product.maxQty)
    throw new ApiError(shopProblems.insufficient_stock, { parameters: product });
}

function changeQty(
  { database, clock }: Dependencies,
  userId: string,
  productId: string,
  getNewQty: (currentQty: number) => number,
) {
  return database.transaction(async (transaction) => {
    await lockMember(transaction, userId);
    const lines = await transaction
      .select()
      .from(basketLines)
      .where(eq(basketLines.userId, userId));
    const currentLine = lines.find((line) => line.productId === productId);
    if (!currentLine && lines.length >= MAX_BASKET_LINES) {
      throw new ApiError(shopProblems.basket_full, { parameters: { limit: MAX_BASKET_LINES } });
    }
    const qty = getNewQty(currentLine?.qty ?? 0);
    await assertQtyAvailable(transaction, userId, { productId, qty });
    await transaction
      .insert(basketLines)
      .values({ userId, productId, qty, addedAt: clock.now() })
      .onConflictDoUpdate({ target: [basketLines.userId, basketLines.productId], set: { qty } });
  });
}

export function addToBasket(dependencies: Dependencies, userId: string, line: LineInput) {
  return changeQty(dependencies, userId, line.productId, (currentQty) => currentQty + line.qty);
}

export function setBasketQty(dependencies: Dependencies, userId: string, line: LineInput) {
  return changeQty(dependencies, userId, line.productId, () => line.qty);
}

export async function removeFromBasket(
  { database }: Dependencies,
  userId: string,
  productId: string,
) {
  await database
    .delete(basketLines)
    .where(and(eq(basketLines.userId, userId), eq(basketLines.productId, productId)));
}

/** Keeps whatever the member has added since checking out. */
export async function removePurchasedQuantities(
  transaction: Transaction,
  userId: string,
  orderId: string,
) {
  const isOwnLine = eq(basketLines.userId, userId);
  const isOrderLine = and(
    eq(shopOrderLines.orderId, orderId),
    eq(shopOrderLines.productId, basketLines.productId),
  );
  const fullyPurchasedIds = transaction
    .select({ productId: shopOrderLines.productId })
    .from(shopOrderLines)
    .where(and(isOrderLine, lte(basketLines.qty, shopOrderLines.qty)));

  await transaction
    .delete(basketLines)
    .where(and(isOwnLine, inArray(basketLines.productId, fullyPurchasedIds)));
  await transaction
    .update(basketLines)
    .set({ qty: sql`${basketLines.qty} - ${shopOrderLines.qty}` })
    .from(shopOrderLines)
    .where(and(isOwnLine, isOrderLine, gt(basketLines.qty, shopOrderLines.qty)));
}
