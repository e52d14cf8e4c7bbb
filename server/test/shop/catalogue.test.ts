import { describe, expect, it } from 'vitest';
import { countQueries } from '../support/queries.ts';
import { createCategoryId, createProductId } from '../support/shop.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function listProductIds(query: Record<string, string>) {
  const ids: string[] = [];
  let cursor: string | null = null;
  do {
    const parameters = new URLSearchParams({ ...query, limit: '2', ...(cursor && { cursor }) });
    const { body } = await server.get(`/products?${parameters}`);
    ids.push(...body.items.map((product: { id: string }) => product.id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

async function createPricedProducts(prices: number[]) {
  const categoryId = await createCategoryId(server);
  const ids = [];
  for (const price of prices) ids.push(await createProductId(server, { categoryId, price }));
  return { categoryId, ids };
}

describe('GET /categories', () => {
  it('gives each category its parent and its name in the requested language', async () => {
    const parentId = await createCategoryId(server);
    const id = await createCategoryId(server, parentId);

    const { body } = await server.get('/categories', { language: 'tr' });

    expect(body.items).toContainEqual({ id, parentId, name: 'Pullar' });
  });
});

describe('GET /products', () => {
  it.each([
    ['newest', [2, 1, 0]],
    ['price_asc', [1, 2, 0]],
    ['price_desc', [0, 2, 1]],
  ])('sorts by %s across pages', async (sort, expectedIndexes) => {
    const { categoryId, ids } = await createPricedProducts([300, 100, 200]);

    expect(await listProductIds({ categoryId, sort })).toEqual(
      expectedIndexes.map((index) => ids[index]),
    );
  });

  it('lists products of equal price once each', async () => {
    const { categoryId, ids } = await createPricedProducts([100, 100, 100, 100, 100]);

    expect(await listProductIds({ categoryId, sort: 'price_asc' })).toEqual(ids.sort());
  });

  it('includes the products of subcategories', async () => {
    const parentId = await createCategoryId(server);
    const id = await createProductId(server, {
      categoryId: await createCategoryId(server, parentId),
    });

    expect(await listProductIds({ categoryId: parentId })).toEqual([id]);
  });

  it('leaves out unlisted products', async () => {
    const categoryId = await createCategoryId(server);
    await createProductId(server, { categoryId, isListed: false });

    expect(await listProductIds({ categoryId })).toEqual([]);
  });

  it.each(['igdir', 'IĞDIR', 'apricot', 'kayisi igdir'])(
    'finds "Iğdır kayısısı" by "%s"',
    async (query) => {
      const categoryId = await createCategoryId(server);
      await createProductId(server, { categoryId });
      const id = await createProductId(server, {
        categoryId,
        title: { en: 'Apricot', tr: 'Iğdır kayısısı' },
      });

      expect(await listProductIds({ categoryId, query })).toEqual([id]);
    },
  );

  it('takes % literally', async () => {
    await createProductId(server);

    expect(await listProductIds({ query: '%' })).toEqual([]);
  });

  it.each(['cursor=x', `cursor=1_${'-'.repeat(36)}`, 'sort=random', 'limit=101', 'query=%00'])(
    'refuses %s',
    async (query) => {
      expect((await server.get(`/products?${query}`)).status).toBe(400);
    },
  );

  it('loads a page with one query', async () => {
    await createPricedProducts([100, 200, 300]);

    expect(await countQueries(() => server.get('/products'))).toBe(1);
  });
});

describe('GET /products/{id}', () => {
  it('describes the product in the requested language', async () => {
    const id = await createProductId(server);

    const { body } = await server.get(`/products/${id}`, { language: 'tr' });

    expect(body).toMatchObject({
      title: 'Lale',
      description: 'Bir pul.',
      price: '100.00',
      stock: 5,
    });
  });

  it('answers 404 for an unlisted product', async () => {
    const id = await createProductId(server, { isListed: false });

    expect((await server.get(`/products/${id}`)).status).toBe(404);
  });
});

describe('GET /products/{id}/related', () => {
  async function listRelatedIds(id: string | undefined) {
    const { body } = await server.get(`/products/${id}/related`);
    return body.items.map((product: { id: string }) => product.id);
  }

  it('lists the 8 newest other products of the category', async () => {
    const { ids } = await createPricedProducts(Array(10).fill(100));
    await createProductId(server);

    expect(await listRelatedIds(ids[9])).toEqual(ids.slice(1, 9).reverse());
  });

  it('includes the products of sibling subcategories', async () => {
    const parentId = await createCategoryId(server);
    const createInSubcategory = async () =>
      createProductId(server, { categoryId: await createCategoryId(server, parentId) });
    const siblingId = await createInSubcategory();

    expect(await listRelatedIds(await createInSubcategory())).toEqual([siblingId]);
  });

  it.each([{ isListed: false }, { stock: 0 }])('leaves out a product with %o', async (columns) => {
    const { categoryId, ids } = await createPricedProducts([100]);
    await createProductId(server, { categoryId, ...columns });

    expect(await listRelatedIds(ids[0])).toEqual([]);
  });

  it('answers 404 for an unlisted product', async () => {
    const id = await createProductId(server, { isListed: false });

    expect((await server.get(`/products/${id}/related`)).status).toBe(404);
  });
});
