import { setTimeout as sleep } from 'node:timers/promises';
import { DEV_OPERATOR_KEY } from '../dev/operatorKey.ts';
import { ANKARA_ADDRESS, ISTANBUL_ADDRESS } from '../dev/sampleAddresses.ts';
import { MODA_LOCKER_ID } from '../dev/servicePoints/samplePoints.ts';
import type { Consignment, ConsignmentQuote } from '../src/modules/consignments/schemas.ts';
import type { LockerParcel } from '../src/modules/lockers/schemas.ts';
import type { Basket } from '../src/modules/shop/basket/schemas.ts';
import type { ShopOrder } from '../src/modules/shop/orders/schemas.ts';
import type { Telegram, TelegramQuote } from '../src/modules/telegrams/schemas.ts';
import { addCalendarDays, toIstanbulDate } from '../src/values/dates.ts';
import { generateDigits } from '../src/values/secrets.ts';
import { createClient } from './client.ts';
import type { Instance } from './instance.ts';
import type { Journal } from './journal.ts';
import { cancelPurchase, payPurchase } from './purchases.ts';
import type { SeedData } from './seed.ts';
import { createRandom } from './support.ts';

const MAX_PAUSE_MS = 400;

export type Actor = ReturnType<typeof createActors>[number];

/** One per member, each with its own sequence of random choices. */
export function createActors(
  instances: Instance[],
  { customers, products }: SeedData,
  journal: Journal,
  seed: string,
) {
  return customers.map((customer) => ({
    ...customer,
    products,
    journal,
    random: createRandom(`${seed}:${customer.email}`),
    member: createClient(instances, journal, customer.token),
    operator: createClient(instances, journal, DEV_OPERATOR_KEY),
  }));
}

async function buyProducts(actor: Actor) {
  const { member, operator, products, random } = actor;
  for (const { id } of random.shuffleItems(products).slice(0, 2)) {
    const line = { productId: id, qty: 1 + random.drawInteger(2) };
    await member.tryPost('/basket/lines', line, ['product_sold_out', 'insufficient_stock']);
  }
  const { lines, total } = await member.request<Basket>('GET', '/basket');
  if (lines.length === 0) return;

  const order = await member.tryPost<ShopOrder>(
    '/shop-orders',
    { lines, expectedTotal: total, address: ISTANBUL_ADDRESS, termsAccepted: true },
    ['basket_changed', 'basket_unavailable'],
  );
  if (!order) {
    for (const { productId } of lines) await member.request('DELETE', `/basket/lines/${productId}`);
    return;
  }

  const isPaid = await payPurchase(actor, { purchaseKind: 'shop_order', purchaseId: order.id });
  if (!isPaid || random.drawChance(60)) return;
  await cancelPurchase(actor, order.id, () =>
    operator.request('POST', `/operator/shop-orders/${order.id}/cancel`, { restock: true }),
  );
}

async function sendTelegram(actor: Actor) {
  const { member, random } = actor;
  const deliverOn = addCalendarDays(toIstanbulDate(new Date()), 2);
  const { fee } = await member.request<TelegramQuote>('POST', '/telegrams/quote', { deliverOn });
  const { id } = await member.request<Telegram>('POST', '/telegrams', {
    occasion: 'congratulation',
    text: 'Nice mutlu yıllara!',
    recipient: ISTANBUL_ADDRESS,
    senderName: 'Ayşe Yılmaz',
    senderPhone: '+905321234567',
    deliverOn,
    confirmedFee: fee,
  });

  const isPaid = await payPurchase(actor, { purchaseKind: 'telegram', purchaseId: id });
  if (!isPaid || random.drawChance(50)) return;
  await cancelPurchase(actor, id, () => member.request('POST', `/telegrams/${id}/cancel`, {}));
}

async function orderPickup(actor: Actor) {
  const { member, random } = actor;
  const { dates } = await member.request<{ dates: string[] }>(
    'GET',
    '/consignments/pickup-options',
  );
  const dims = { lengthCm: 30, widthCm: 20, heightCm: 10 };
  const parcel = { type: 'parcel', weightKg: 2, dims, pickupDate: dates.at(-1) };
  const { fee } = await member.request<ConsignmentQuote>('POST', '/consignments/quote', {
    ...parcel,
    origin: ANKARA_ADDRESS,
    destination: ISTANBUL_ADDRESS,
  });
  const { id } = await member.request<Consignment>('POST', '/consignments', {
    ...parcel,
    kind: 'order',
    sender: ANKARA_ADDRESS,
    recipient: ISTANBUL_ADDRESS,
    confirmedFee: fee,
  });

  const isPaid = await payPurchase(actor, { purchaseKind: 'consignment', purchaseId: id });
  if (!isPaid || random.drawChance(50)) return;
  await cancelPurchase(actor, id, () => member.request('POST', `/consignments/${id}/cancel`));
}

export async function announceParcel({ operator, email }: Actor): Promise<string> {
  const trackingNo = `KP${generateDigits(11)}`;
  const announcement = { trackingNo, lockerId: MODA_LOCKER_ID, recipientEmail: email };
  await operator.request('POST', '/operator/locker-parcels', announcement);
  return trackingNo;
}

/** Two scans of the barcode race for the parcel. */
async function receiveLockerParcel(actor: Actor) {
  const { member, operator, journal, random } = actor;
  const trackingNo = await announceParcel(actor);
  await operator.request('POST', `/operator/locker-parcels/${trackingNo}/deposit`);
  const { items } = await member.request<{ items: LockerParcel[] }>('GET', '/locker-parcels');
  const pickupBarcode = items.find((parcel) => parcel.trackingNo === trackingNo)?.pickupBarcode;

  const scanBarcode = () =>
    operator.tryPost(`/operator/lockers/${MODA_LOCKER_ID}/redemptions`, { pickupBarcode }, [
      'invalid_pickup_code',
    ]);
  const results = random.drawChance(75) ? await Promise.all([scanBarcode(), scanBarcode()]) : [];
  journal.redemptionCounts.set(trackingNo, results.filter(Boolean).length);
}

const FREQUENT_ACTIONS = [buyProducts, sendTelegram, receiveLockerParcel];
/** Pickups are half as frequent, which keeps a member under the hourly limit on consignments. */
const ACTIONS = [...FREQUENT_ACTIONS, ...FREQUENT_ACTIONS, orderPickup];

/** Each actor finishes its current action after `signal` aborts, so every request gets an answer. */
export async function runWorkload(actors: Actor[], signal: AbortSignal): Promise<void> {
  await Promise.all(
    actors.map(async (actor) => {
      while (!signal.aborted) {
        await actor.random.pickItem(ACTIONS)(actor);
        await sleep(actor.random.drawInteger(MAX_PAUSE_MS));
      }
    }),
  );
}
