import { eq } from 'drizzle-orm';
import {
  getFirstRow,
  type Database,
  type Queryable,
  type Transaction,
} from '../../../database/client.ts';
import { ApiError, commonProblems, createValidationError } from '../../../http/problems.ts';
import { foldForSearch } from '../../../i18n/turkishText.ts';
import { serializeMoney } from '../../../values/money.ts';
import { MAX_STOCK } from '../limits.ts';
import { shopProblems } from '../problems.ts';
import { lockProduct } from '../stock.ts';
import { products } from '../tables.ts';
import { lockCategory } from './categories.ts';
import { findProductPage, selectProducts, type ProductRecord } from './products.ts';
import type { OperatorProduct, ProductInput, ProductQuery, ProductUpdate } from './schemas.ts';

function toOperatorProduct(record: ProductRecord): OperatorProduct {
  const { id, categoryId, title, description, stock, isListed, imageIds } = record;
  const price = serializeMoney(record.priceKurus);
  return { id, categoryId, title, description, price, stock, isListed, imageIds };
}

export function toProductColumns({
  categoryId,
  title,
  description,
  price,
  isListed,
}: ProductUpdate) {
  const searchText = foldForSearch([title.en, title.tr, description.en, description.tr].join(' '));
  return { categoryId, title, description, searchText, priceKurus: price, isListed };
}

async function assertCategoryExists(transaction: Transaction, categoryId: string) {
  if (await lockCategory(transaction, categoryId)) return;
  throw createValidationError({
    categoryId: { en: 'There is no such category.', tr: 'Böyle bir kategori yok.' },
  });
}

export async function getOperatorProduct(queryable: Queryable, id: string) {
  const [record] = await selectProducts(queryable).where(eq(products.id, id));
  if (!record) throw new ApiError(commonProblems.not_found);
  return toOperatorProduct(record);
}

export async function listOperatorProducts(database: Database, query: ProductQuery) {
  const page = await findProductPage(database, query);
  return { ...page, items: page.items.map(toOperatorProduct) };
}

export function createProduct(database: Database, input: ProductInput) {
  return database.transaction(async (transaction) => {
    await assertCategoryExists(transaction, input.categoryId);
    const row = await transaction
      .insert(products)
      .values({ ...toProductColumns(input), stock: input.stock })
      .returning()
      .then(getFirstRow);
    return toOperatorProduct({ ...row, imageIds: [] });
  });
}

export function updateProduct(database: Database, id: string, update: ProductUpdate) {
  return database.transaction(async (transaction) => {
    await assertCategoryExists(transaction, update.categoryId);
    await transaction.update(products).set(toProductColumns(update)).where(eq(products.id, id));
    return getOperatorProduct(transaction, id);
  });
}

/** Relative, because an absolute figure would overwrite the reservations made since the count. */
export async function adjustStock(transaction: Transaction, id: string, change: number) {
  const { stock } = await lockProduct(transaction, id);
  const newStock = stock + change;
  if (newStock < 0 || newStock > MAX_STOCK) {
    throw new ApiError(shopProblems.stock_out_of_range, {
      parameters: { stock, limit: MAX_STOCK },
    });
  }
  await transaction.update(products).set({ stock: newStock }).where(eq(products.id, id));
  return getOperatorProduct(transaction, id);
}
