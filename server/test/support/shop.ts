import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { ISTANBUL_ADDRESS } from '../../dev/sampleAddresses.ts';
import { getFirstRow } from '../../src/database/client.ts';
import { createCategory } from '../../src/modules/shop/catalogue/categories.ts';
import { createProduct } from '../../src/modules/shop/catalogue/productEditing.ts';
import type { ProductInput } from '../../src/modules/shop/catalogue/schemas.ts';
import { products } from '../../src/modules/shop/tables.ts';
import { createMember } from './fixtures.ts';
import { payPurchase } from './payments.ts';
import type { TestServer } from './testServer.ts';

type Lines = { productId: string; qty: number }[];

export async function createCategoryId({ database }: TestServer, parentId: string | null = null) {
  const name = { en: 'Stamps', tr: 'Pullar' };
  return (await createCategory(database, { name, parentId, sortOrder: 0 })).id;
}

/** By default a listed product of ₺100 with 5 units, in a category of its own. */
export async function createProductId(server: TestServer, overrides: Partial<ProductInput> = {}) {
  const product = await createProduct(server.database, {
    categoryId: overrides.categoryId ?? (await createCategoryId(server)),
    title: { en: 'Tulip', tr: 'Lale' },
    description: { en: 'A stamp.', tr: 'Bir pul.' },
    price: 10_000,
    stock: 5,
    isListed: true,
    ...overrides,
  });
  return product.id;
}

export async function setProductColumns(
  { database }: TestServer,
  id: string,
  columns: Partial<typeof products.$inferInsert>,
) {
  await database.update(products).set(columns).where(eq(products.id, id));
}

export async function getStock({ database }: TestServer, id: string) {
  return getFirstRow(await database.select().from(products).where(eq(products.id, id))).stock;
}

/** A member with `lines` in the basket, and the checkout request that the app would send. */
export async function createBuyer(server: TestServer, lines: Lines, language: 'en' | 'tr' = 'en') {
  const member = await createMember(server, { language });
  const { token } = member;
  for (const line of lines) {
    expect((await server.post('/basket/lines', { token, body: line })).status).toBe(200);
    server.clock.advance({ seconds: 1 });
  }
  const getBasket = async () => (await server.get('/basket', { token })).body;
  const expectedTotal = (await getBasket()).total;
  const body = { lines, expectedTotal, address: ISTANBUL_ADDRESS, termsAccepted: true };
  return {
    ...member,
    getBasket,
    checkOut: (overrides = {}, idempotencyKey = randomUUID()) =>
      server.post('/shop-orders', { token, idempotencyKey, body: { ...body, ...overrides } }),
  };
}

/** An unpaid order of ₺259.90 for 2 of a new product's 5 units. */
export async function createUnpaidOrder(server: TestServer, language?: 'en' | 'tr') {
  const productId = await createProductId(server);
  const buyer = await createBuyer(server, [{ productId, qty: 2 }], language);
  const { id, reference } = (await buyer.checkOut()).body;
  const { token } = buyer;
  return {
    id: id as string,
    reference: reference as string,
    productId,
    buyer,
    purchase: { purchaseKind: 'shop_order', purchaseId: id, token } as const,
    getOrder: async () => (await server.get(`/shop-orders/${id}`, { token })).body,
  };
}

export async function createPaidOrder(server: TestServer, language?: 'en' | 'tr') {
  const order = await createUnpaidOrder(server, language);
  await payPurchase(server, order.purchase);
  return order;
}
