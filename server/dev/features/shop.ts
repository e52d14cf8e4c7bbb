import type { Page } from '../../src/http/pagination.ts';
import type { ShopOrder } from '../../src/modules/shop/orders/schemas.ts';
import { categories, type ShopOrderStatus } from '../../src/modules/shop/tables.ts';
import { generateDigits } from '../../src/values/secrets.ts';
import type { OperatorClient } from '../operatorClient.ts';
import { seedCatalogue } from '../shop/seedCatalogue.ts';
import { seedOrders } from '../shop/seedOrders.ts';
import type { DevFeature } from './devFeature.ts';

const STEPS_PER_STATUS = 3;
const WAREHOUSE_PLACE = 'Altındağ, Ankara';
const startTime = new Date().toISOString();

/** Leaves out the seeded orders, so that every status stays on show. */
async function listNewOrders(callOperatorApi: OperatorClient, status: ShopOrderStatus) {
  const page = await callOperatorApi<Page<ShopOrder>>(
    'GET',
    `/operator/shop-orders?status=${status}&limit=100`,
  );
  return page.items.filter((order) => order.createdAt > startTime);
}

function reportScan(
  callOperatorApi: OperatorClient,
  trackingNo: string | null,
  code: string,
  place: string,
) {
  const events = [{ time: new Date().toISOString(), code, place }];
  return callOperatorApi('POST', '/operator/shipments', { shipments: [{ trackingNo, events }] });
}

export const shopFeature: DevFeature = {
  async seed({ database, clock }) {
    if ((await database.$count(categories)) > 0) return;
    await database.transaction(async (transaction) => {
      await seedCatalogue(transaction);
      await seedOrders(transaction, clock.now());
    });
  },

  async simulate(callOperatorApi, stepIndex) {
    if (stepIndex % STEPS_PER_STATUS !== 0) return;
    for (const { id, trackingNo, address } of await listNewOrders(callOperatorApi, 'shipped')) {
      await callOperatorApi('POST', `/operator/shop-orders/${id}/deliver`);
      await reportScan(callOperatorApi, trackingNo, 'EMI', address?.province ?? WAREHOUSE_PLACE);
    }
    for (const { id } of await listNewOrders(callOperatorApi, 'paid')) {
      const trackingNo = `KP${generateDigits(11)}`;
      await callOperatorApi('POST', `/operator/shop-orders/${id}/ship`, { trackingNo });
      await reportScan(callOperatorApi, trackingNo, 'EMA', WAREHOUSE_PLACE);
    }
  },
};
