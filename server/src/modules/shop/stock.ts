import { and, eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { products, shopOrderLines } from './tables.ts';

/** Locks in id order, so that two orders with the same products cannot deadlock. */
export function lockProducts(transaction: Transaction, productIds: string[] | SQLWrapper) {
  return transaction
    .select({ stock: products.stock })
    .from(products)
    .where(inArray(products.id, productIds))
    .orderBy(products.id)
    .for('no key update');
}

export async function lockProduct(transaction: Transaction, productId: string) {
  const [product] = await lockProducts(transaction, [productId]);
  if (!product) throw new ApiError(commonProblems.not_found);
  return product;
}

export function selectOrderProductIds(transaction: Transaction, orderId: string) {
  return transaction
    .select({ productId: shopOrderLines.productId })
    .from(shopOrderLines)
    .where(eq(shopOrderLines.orderId, orderId));
}

async function moveStock(transaction: Transaction, orderId: string, sign: 1 | -1) {
  await transaction
    .update(products)
    .set({ stock: sql`${products.stock} + ${sign} * ${shopOrderLines.qty}` })
    .from(shopOrderLines)
    .where(and(eq(shopOrderLines.orderId, orderId), eq(shopOrderLines.productId, products.id)));
}

/** The caller has locked the order's products and checked their stock. */
export function reserveStock(transaction: Transaction, orderId: string) {
  return moveStock(transaction, orderId, -1);
}

export async function releaseStock(transaction: Transaction, orderId: string) {
  await lockProducts(transaction, selectOrderProductIds(transaction, orderId));
  await moveStock(transaction, orderId, 1);
}
