import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, kurus } from '../../database/columns.ts';
import type { LocalizedText } from '../../i18n/language.ts';
import { users } from '../auth/tables.ts';
import type { Address } from '../postalCodes/addressSchemas.ts';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const localizedText = () => jsonb().$type<LocalizedText>();

export const categories = pgTable('categories', {
  id: uuid().primaryKey().defaultRandom(),
  parentId: uuid().references((): AnyPgColumn => categories.id),
  name: localizedText().notNull(),
  sortOrder: integer().notNull(),
});

export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of creation. */
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    title: localizedText().notNull(),
    description: localizedText().notNull(),
    /** The titles and descriptions, folded for search. */
    searchText: text().notNull(),
    priceKurus: kurus().notNull(),
    /** Units for sale: those reserved by orders are already subtracted. */
    stock: integer().notNull(),
    isListed: boolean().notNull(),
  },
  (table) => [
    check('products_stock_check', sql`${table.stock} >= 0`),
    check('products_price_check', sql`${table.priceKurus} > 0`),
    index('products_newest_index').on(table.sequenceNumber, table.id),
    index('products_price_index').on(table.priceKurus, table.id),
    index('products_category_newest_index').on(table.categoryId, table.sequenceNumber, table.id),
    index('products_category_price_index').on(table.categoryId, table.priceKurus, table.id),
    index('products_search_index').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

export const productImages = pgTable(
  'product_images',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of upload, which is the order of the gallery. */
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    thumbnail: bytea().notNull(),
    large: bytea().notNull(),
  },
  (table) => [index('product_images_product_index').on(table.productId, table.sequenceNumber)],
);

export const basketLines = pgTable(
  'basket_lines',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    qty: integer().notNull(),
    addedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.productId] }),
    check('basket_lines_qty_check', sql`${table.qty} > 0`),
  ],
);

export const shopOrderStatusEnum = pgEnum('shop_order_status', [
  'pending_payment',
  'paid',
  'shipped',
  'delivered',
  'cancelled',
  'failed',
]);

export const shopOrders = pgTable(
  'shop_orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    reference: text().notNull().unique(),
    /** Null once the buyer has deleted their account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: shopOrderStatusEnum().notNull(),
    /** Erased when the order has no buyer and a final status. */
    address: jsonb().$type<Address>(),
    shippingKurus: kurus().notNull(),
    totalKurus: kurus().notNull(),
    /** The version of the distance-sales terms that the buyer accepted. */
    termsVersion: text().notNull(),
    paymentRef: text(),
    trackingNo: text(),
    createdAt: instant().notNull(),
    paidAt: instant(),
    shippedAt: instant(),
    deliveredAt: instant(),
    cancelledAt: instant(),
  },
  (table) => [
    index('shop_orders_user_index').on(table.userId, table.createdAt, table.id),
    index('shop_orders_status_index').on(table.status, table.createdAt, table.id),
    uniqueIndex('shop_orders_one_pending_per_user_index')
      .on(table.userId)
      .where(sql`${table.status} = 'pending_payment'`),
  ],
);

/** The title and the price are copies from the moment of checkout. */
export const shopOrderLines = pgTable(
  'shop_order_lines',
  {
    orderId: uuid()
      .notNull()
      .references(() => shopOrders.id, { onDelete: 'cascade' }),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    lineIndex: integer().notNull(),
    title: localizedText().notNull(),
    unitPriceKurus: kurus().notNull(),
    qty: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.productId] }),
    check('shop_order_lines_qty_check', sql`${table.qty} > 0`),
  ],
);

export type ShopOrderRow = typeof shopOrders.$inferSelect;
export type ShopOrderStatus = ShopOrderRow['status'];
