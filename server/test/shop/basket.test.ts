import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { installSampleTariffs } from '../support/fees.ts';
import {
  createBuyer,
  createCategoryId,
  createProductId,
  setProductColumns,
} from '../support/shop.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
await installSampleTariffs(server);

/** A basket with `qty` of a product's 5 units. */
async function createBasket(qty: number) {
  const productId = await createProductId(server);
  return { productId, ...(await createBuyer(server, [{ productId, qty }])) };
}

function addLine(token: string, productId: string, qty: number) {
  return server.post('/basket/lines', { token, body: { productId, qty } });
}

it('is for members only', async () => {
  expect((await server.get('/basket')).status).toBe(401);
});

it('charges no shipping while it is empty', async () => {
  const { getBasket } = await createBuyer(server, []);

  expect(await getBasket()).toMatchObject({ lines: [], total: '0.00', canCheckOut: false });
});

it('adds shipping to the sum of the lines', async () => {
  const { getBasket } = await createBuyer(server, [
    { productId: await createProductId(server, { price: 1999 }), qty: 3 },
    { productId: await createProductId(server, { price: 10 }), qty: 1 },
  ]);

  expect(await getBasket()).toMatchObject({
    itemCount: 4,
    subtotal: '60.07',
    shipping: '59.90',
    total: '119.97',
  });
});

it('adds to an existing line', async () => {
  const { token, productId } = await createBasket(2);

  expect((await addLine(token, productId, 3)).body.lines).toMatchObject([{ qty: 5, maxQty: 5 }]);
});

it('sets a quantity', async () => {
  const { token, productId } = await createBasket(4);

  const { body } = await server.put(`/basket/lines/${productId}`, { token, body: { qty: 1 } });

  expect(body.lines).toMatchObject([{ qty: 1, total: '100.00' }]);
});

it('removes a line from its owner’s basket only', async () => {
  const { token, productId } = await createBasket(1);
  const otherBuyer = await createBuyer(server, [{ productId, qty: 1 }]);

  const { body } = await server.delete(`/basket/lines/${productId}`, { token });

  expect(body.lines).toEqual([]);
  expect((await otherBuyer.getBasket()).itemCount).toBe(1);
});

it('stops at the stock, even for simultaneous requests', async () => {
  const { token, productId, getBasket } = await createBasket(1);

  await Promise.all(Array.from({ length: 8 }, () => addLine(token, productId, 1)));

  expect((await getBasket()).itemCount).toBe(5);
});

it('names the stock when it refuses a quantity', async () => {
  const { token, productId } = await createBasket(4);

  expect((await addLine(token, productId, 2)).body).toMatchObject({
    code: 'insufficient_stock',
    detail: 'Your basket can hold at most 5 of this item.',
  });
});

it.each([0, -1, 1.5, 1e12])('refuses the quantity %d', async (qty) => {
  const { token, productId } = await createBasket(1);

  expect((await addLine(token, productId, qty)).status).toBe(400);
});

it('refuses an unknown product', async () => {
  const { token } = await createBuyer(server, []);

  expect((await addLine(token, randomUUID(), 1)).status).toBe(404);
});

it.each([
  ['the stock has dropped', { stock: 2 }, 2],
  ['the product is unlisted', { isListed: false }, 0],
])('flags a line when %s', async (_name, columns, maxQty) => {
  const { productId, getBasket } = await createBasket(3);

  await setProductColumns(server, productId, columns);

  expect(await getBasket()).toMatchObject({ lines: [{ qty: 3, maxQty }], canCheckOut: false });
});

it('counts the units of the member’s own unpaid order as available', async () => {
  const { checkOut, getBasket } = await createBasket(5);

  await checkOut();

  expect(await getBasket()).toMatchObject({ lines: [{ maxQty: 5 }], canCheckOut: true });
});

it('refuses a 51st product', async () => {
  const categoryId = await createCategoryId(server);
  const createLine = async () => ({
    productId: await createProductId(server, { categoryId }),
    qty: 1,
  });
  const { token } = await createBuyer(
    server,
    await Promise.all(Array.from({ length: 50 }, createLine)),
  );

  expect((await addLine(token, await createProductId(server), 1)).body.code).toBe('basket_full');
});
