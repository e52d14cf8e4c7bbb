import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOperatorKey } from '../support/fixtures.ts';
import { createCategoryId, createProductId, getStock } from '../support/shop.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const token = await createOperatorKey(server, 'shop');
const name = { en: 'Birds', tr: 'Kuşlar' };
const productFields = {
  title: { en: 'Heron', tr: 'Balıkçıl' },
  description: name,
  price: '80.5',
  isListed: true,
};

function adjustStock(id: string, change: number, idempotencyKey = randomUUID()) {
  return server.post(`/operator/products/${id}/stock-adjustments`, {
    token,
    idempotencyKey,
    body: { change },
  });
}

it('refuses a key without the shop scope', async () => {
  const trackingKey = await createOperatorKey(server, 'tracking');

  expect((await server.get('/operator/products', { token: trackingKey })).status).toBe(403);
});

describe('categories', () => {
  it('creates a subcategory', async () => {
    const parentId = await createCategoryId(server);

    const { body } = await server.post('/operator/categories', { token, body: { name, parentId } });

    expect((await server.get('/operator/categories', { token })).body.items).toContainEqual({
      id: body.id,
      name,
      parentId,
      sortOrder: 0,
    });
  });

  it('refuses a third level', async () => {
    const parentId = await createCategoryId(server, await createCategoryId(server));

    const { body } = await server.post('/operator/categories', { token, body: { name, parentId } });

    expect(body.errors).toMatchObject([{ field: 'parentId' }]);
  });

  it('moves a category to the front', async () => {
    const id = await createCategoryId(server);

    await server.put(`/operator/categories/${id}`, { token, body: { name, sortOrder: -1 } });

    expect((await server.get('/categories')).body.items[0]).toMatchObject({ id, name: 'Birds' });
  });

  it('deletes an empty category', async () => {
    const id = await createCategoryId(server);

    await server.delete(`/operator/categories/${id}`, { token });

    expect((await server.get('/categories')).body.items).not.toContainEqual(
      expect.objectContaining({ id }),
    );
  });

  it('keeps a category that has a product', async () => {
    const categoryId = await createCategoryId(server);
    await createProductId(server, { categoryId });

    const { body } = await server.delete(`/operator/categories/${categoryId}`, { token });

    expect(body.code).toBe('category_not_empty');
  });
});

describe('products', () => {
  it('puts a new product on sale', async () => {
    const categoryId = await createCategoryId(server);

    const { body } = await server.post('/operator/products', {
      token,
      body: { ...productFields, categoryId, stock: 7 },
    });

    expect((await server.get(`/products/${body.id}`)).body).toMatchObject({
      title: 'Heron',
      price: '80.50',
      stock: 7,
    });
  });

  it.each([
    ['categoryId', { categoryId: randomUUID() }],
    ['price', { price: '0.00' }],
    ['stock', { stock: -1 }],
    ['title.tr', { title: { en: 'Heron', tr: ' ' } }],
  ])('refuses an invalid %s', async (field, overrides) => {
    const categoryId = await createCategoryId(server);

    const { body } = await server.post('/operator/products', {
      token,
      body: { ...productFields, categoryId, stock: 1, ...overrides },
    });

    expect(body.errors).toMatchObject([{ field }]);
  });

  it('finds a product by its new title', async () => {
    const categoryId = await createCategoryId(server);
    const id = await createProductId(server, { categoryId });

    await server.put(`/operator/products/${id}`, { token, body: { ...productFields, categoryId } });

    expect(
      (await server.get(`/products?categoryId=${categoryId}&query=heron`)).body.items,
    ).toMatchObject([{ id }]);
  });

  it('shows unlisted products to the operator', async () => {
    const id = await createProductId(server, { isListed: false });

    expect((await server.get('/operator/products', { token })).body.items[0]).toMatchObject({
      id,
      isListed: false,
    });
  });
});

describe('stock adjustments', () => {
  it('applies a repeated request once', async () => {
    const id = await createProductId(server, { stock: 5 });
    const idempotencyKey = randomUUID();

    await Promise.all([adjustStock(id, 10, idempotencyKey), adjustStock(id, 10, idempotencyKey)]);

    expect(await getStock(server, id)).toBe(15);
  });

  it('refuses to go below zero', async () => {
    const id = await createProductId(server, { stock: 5 });

    expect((await adjustStock(id, -6)).body.code).toBe('stock_out_of_range');
  });
});
