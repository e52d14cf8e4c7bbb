import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { BERLIN_ADDRESS, ISTANBUL_ADDRESS } from '../../dev/sampleAddresses.ts';
import { installSampleTariffs } from '../support/fees.ts';
import {
  createBuyer,
  createProductId,
  createUnpaidOrder,
  getStock,
  setProductColumns,
} from '../support/shop.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
await installSampleTariffs(server);

async function createBuyerOfTwoUnits() {
  const productId = await createProductId(server);
  return { productId, ...(await createBuyer(server, [{ productId, qty: 2 }])) };
}

describe('checkout', () => {
  it('creates an order that awaits payment', async () => {
    const { checkOut } = await createBuyerOfTwoUnits();

    expect(await checkOut()).toMatchObject({
      status: 201,
      body: {
        status: 'pending_payment',
        address: ISTANBUL_ADDRESS,
        lines: [{ title: 'Tulip', qty: 2 }],
        total: '259.90',
      },
    });
  });

  it('reserves the stock', async () => {
    const { productId } = await createUnpaidOrder(server);

    expect(await getStock(server, productId)).toBe(3);
  });

  it('freezes the prices', async () => {
    const { productId, getOrder } = await createUnpaidOrder(server);

    await setProductColumns(server, productId, { priceKurus: 1 });

    expect(await getOrder()).toMatchObject({ lines: [{ unitPrice: '100.00' }], total: '259.90' });
  });

  it('refuses a total that the buyer has not confirmed', async () => {
    const { productId, checkOut } = await createBuyerOfTwoUnits();
    await setProductColumns(server, productId, { priceKurus: 11_000 });

    expect((await checkOut()).body).toMatchObject({ code: 'price_changed', fee: '279.90' });
  });

  it('refuses a line that is no longer available', async () => {
    const { productId, checkOut } = await createBuyerOfTwoUnits();
    await setProductColumns(server, productId, { stock: 1 });

    expect((await checkOut()).body.code).toBe('basket_unavailable');
  });

  it('refuses lines that differ from the basket', async () => {
    const { checkOut } = await createBuyerOfTwoUnits();

    const { body } = await checkOut({
      lines: [{ productId: await createProductId(server), qty: 2 }],
    });

    expect(body.code).toBe('basket_changed');
  });

  it.each([
    ['termsAccepted', { termsAccepted: false }],
    ['address.country', { address: BERLIN_ADDRESS }],
    ['address.district', { address: { ...ISTANBUL_ADDRESS, district: 'Çankaya' } }],
  ])('refuses an invalid %s', async (field, overrides) => {
    const { checkOut } = await createBuyerOfTwoUnits();

    expect((await checkOut(overrides)).body.errors).toMatchObject([{ field }]);
  });

  it('answers a repeated request with the same order', async () => {
    const { checkOut } = await createBuyerOfTwoUnits();
    const key = randomUUID();

    const [first, second] = await Promise.all([checkOut({}, key), checkOut({}, key)]);

    expect(first.status).toBe(201);
    expect(second.body).toEqual(first.body);
  });

  it('releases the buyer’s previous unpaid order', async () => {
    const { buyer, productId, getOrder } = await createUnpaidOrder(server);

    await buyer.checkOut();

    expect((await getOrder()).status).toBe('failed');
    expect(await getStock(server, productId)).toBe(3);
  });

  it('keeps the previous order when the next checkout is refused', async () => {
    const { buyer, getOrder } = await createUnpaidOrder(server);

    await buyer.checkOut({ expectedTotal: '1.00' });

    expect((await getOrder()).status).toBe('pending_payment');
  });
});

describe('simultaneous checkouts', () => {
  function createBuyers(count: number, getProductIds: (index: number) => string[]) {
    return Promise.all(
      Array.from({ length: count }, (_, index) =>
        createBuyer(
          server,
          getProductIds(index).map((productId) => ({ productId, qty: 1 })),
        ),
      ),
    );
  }

  async function checkOutTogether(buyers: Awaited<ReturnType<typeof createBuyers>>) {
    const responses = await Promise.all(buyers.map((buyer) => buyer.checkOut()));
    return responses.map((response) => response.status).sort();
  }

  it('gives exactly 5 orders when 50 buyers race for 5 units', async () => {
    const productId = await createProductId(server, { stock: 5 });
    const buyers = await createBuyers(50, () => [productId]);

    expect(await checkOutTogether(buyers)).toEqual([...Array(5).fill(201), ...Array(45).fill(409)]);
    expect(await getStock(server, productId)).toBe(0);
  });

  it('does not deadlock on opposite line orders', async () => {
    const ids = [
      await createProductId(server, { stock: 30 }),
      await createProductId(server, { stock: 30 }),
    ];
    const buyers = await createBuyers(30, (index) => (index % 2 ? ids : [...ids].reverse()));

    expect(await checkOutTogether(buyers)).toEqual(Array(30).fill(201));
  });

  it('does not deadlock when each buyer releases what another reserves', async () => {
    const ids = [
      await createProductId(server, { stock: 30 }),
      await createProductId(server, { stock: 30 }),
    ];
    const buyers = await createBuyers(20, (index) => [ids[index % 2]!]);
    await checkOutTogether(buyers);

    const responses = await Promise.all(
      buyers.map(async ({ token, checkOut }, index) => {
        const line = { productId: ids[(index + 1) % 2], qty: 1 };
        await server.delete(`/basket/lines/${ids[index % 2]}`, { token });
        await server.post('/basket/lines', { token, body: line });
        return checkOut({ lines: [line] });
      }),
    );

    expect(responses.map((response) => response.status)).toEqual(Array(20).fill(201));
  });

  it('leaves one reservation when one buyer checks out five times', async () => {
    const buyer = await createBuyerOfTwoUnits();

    expect(await checkOutTogether(Array(5).fill(buyer))).toEqual(Array(5).fill(201));
    expect(await getStock(server, buyer.productId)).toBe(3);
  });
});
