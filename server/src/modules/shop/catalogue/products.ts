import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  like,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Queryable } from '../../../database/client.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Page } from '../../../http/pagination.ts';
import { ApiError, commonProblems } from '../../../http/problems.ts';
import type { Language } from '../../../i18n/language.ts';
import { createSearchPattern } from '../../../i18n/turkishText.ts';
import { serializeMoney } from '../../../values/money.ts';
import { MAX_LINE_QTY, MAX_RELATED_PRODUCT_COUNT } from '../limits.ts';
import { categories, products } from '../tables.ts';
import { getImageUrl, getThumbnailUrl, imageIdsField } from './images.ts';
import type { Product, ProductQuery } from './schemas.ts';

const SORTS = {
  newest: { field: 'sequenceNumber', direction: desc, operator: sql`<` },
  price_asc: { field: 'priceKurus', direction: asc, operator: sql`>` },
  price_desc: { field: 'priceKurus', direction: desc, operator: sql`<` },
} as const;

const { searchText: _searchText, ...productColumns } = getTableColumns(products);

export function selectProducts(queryable: Queryable) {
  return queryable.select({ ...productColumns, imageIds: imageIdsField }).from(products);
}

export type ProductRecord = Awaited<ReturnType<typeof selectProducts>>[number];

/** A separate query, because PostgreSQL chooses the right index only for literal ids. */
async function getCategoryFilter(queryable: Queryable, categoryId: string) {
  const rows = await queryable
    .select({ id: categories.id })
    .from(categories)
    .where(or(eq(categories.id, categoryId), eq(categories.parentId, categoryId)));
  return inArray(
    products.categoryId,
    rows.map((row) => row.id),
  );
}

export async function findProductPage(
  queryable: Queryable,
  { categoryId, query, sort, cursor, limit }: ProductQuery,
  filter?: SQL,
): Promise<Page<ProductRecord>> {
  const { field, direction, operator } = SORTS[sort];
  const words = query ? query.split(/\s+/) : [];
  const rows = await selectProducts(queryable)
    .where(
      and(
        filter,
        categoryId ? await getCategoryFilter(queryable, categoryId) : undefined,
        ...words.map((word) => like(products.searchText, createSearchPattern(word))),
        cursor &&
          sql`(${products[field]}, ${products.id}) ${operator} (${cursor.sortValue}::bigint, ${cursor.id})`,
      ),
    )
    .orderBy(direction(products[field]), direction(products.id))
    .limit(limit + 1);

  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? `${lastRow[field]}_${lastRow.id}` : null,
  };
}

function toProduct(record: ProductRecord, publicUrl: string, language: Language): Product {
  return {
    id: record.id,
    categoryId: record.categoryId,
    title: record.title[language],
    description: record.description[language],
    images: record.imageIds.map((imageId) => getImageUrl(publicUrl, imageId, 'large')),
    thumbnailUrl: getThumbnailUrl(publicUrl, record.imageIds),
    price: serializeMoney(record.priceKurus),
    stock: record.stock,
    maxQty: Math.min(record.stock, MAX_LINE_QTY),
  };
}

export async function listProducts(
  { database, config }: Dependencies,
  query: ProductQuery,
  language: Language,
): Promise<Page<Product>> {
  const page = await findProductPage(database, query, eq(products.isListed, true));
  return {
    ...page,
    items: page.items.map((record) => toProduct(record, config.publicUrl, language)),
  };
}

async function getListedRecord(queryable: Queryable, id: string): Promise<ProductRecord> {
  const [record] = await selectProducts(queryable).where(eq(products.id, id));
  if (!record?.isListed) throw new ApiError(commonProblems.not_found);
  return record;
}

export async function getProduct(
  { database, config }: Dependencies,
  id: string,
  language: Language,
) {
  return toProduct(await getListedRecord(database, id), config.publicUrl, language);
}

export async function listRelatedProducts(
  { database, config }: Dependencies,
  id: string,
  language: Language,
): Promise<Product[]> {
  const { categoryId } = await getListedRecord(database, id);
  const [category] = await database.select().from(categories).where(eq(categories.id, categoryId));
  const { items } = await findProductPage(
    database,
    {
      categoryId: category?.parentId ?? categoryId,
      sort: 'newest',
      limit: MAX_RELATED_PRODUCT_COUNT,
    },
    and(ne(products.id, id), eq(products.isListed, true), gt(products.stock, 0)),
  );
  return items.map((record) => toProduct(record, config.publicUrl, language));
}
