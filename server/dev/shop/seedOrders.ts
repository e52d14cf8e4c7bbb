import { randomUUID } from 'node:crypto';
import { addHours, subHours } from 'date-fns';
import { inArray, sql } from 'drizzle-orm';
import { type Transaction } from '../../src/database/client.ts';
import { LEGAL_VERSIONS } from '../../src/modules/legal/versions.ts';
import { calculateTotals } from '../../src/modules/shop/basket/pricing.ts';
import { reserveStock } from '../../src/modules/shop/stock.ts';
import {
  products,
  shopOrderLines,
  shopOrders,
  type ShopOrderStatus,
} from '../../src/modules/shop/tables.ts';
import { recordShipments } from '../../src/modules/tracking/ingestion.ts';
import { ISTANBUL_ADDRESS } from '../sampleAddresses.ts';
import { MAIN_MEMBER } from '../seed/members.ts';
import { seedPaidPayment } from '../seed/payments.ts';

interface SampleOrder {
  reference: string;
  status: ShopOrderStatus;
  ageHours: number;
  /** Quantities by English title. */
  quantities: Record<string, number>;
  trackingNo?: string;
}

const SAMPLE_ORDERS: SampleOrder[] = [
  {
    reference: 'H7KM4TXW29',
    status: 'pending_payment',
    ageHours: 0,
    quantities: { 'Rize tea card': 2 },
  },
  {
    reference: 'R3NF8CPA64',
    status: 'paid',
    ageHours: 5,
    quantities: { 'Istanbul tulip': 4, 'Galata Tower': 1 },
  },
  {
    reference: 'W9DT2MHK57',
    status: 'shipped',
    ageHours: 50,
    trackingNo: 'KP05512048836',
    quantities: { 'Cappadocia balloons': 2, 'Eastern Express cover': 1, 'Mount Ararat card': 3 },
  },
  {
    reference: 'C4XA7RNE38',
    status: 'delivered',
    ageHours: 240,
    trackingNo: 'KP05509317742',
    quantities: { '2027 year album': 1 },
  },
  { reference: 'M6PE3WFT82', status: 'cancelled', ageHours: 410, quantities: { 'Barn owl': 2 } },
  {
    reference: 'T2HC9KDR45',
    status: 'failed',
    ageHours: 600,
    quantities: { 'Loggerhead turtle': 1, 'Bosphorus dolphins': 1 },
  },
];

async function seedShipment(
  transaction: Transaction,
  trackingNo: string,
  shippedAt: Date,
  deliveredAt: Date | null,
) {
  const events = [
    { time: shippedAt, code: 'EMA', place: 'Altındağ, Ankara' },
    { time: addHours(shippedAt, 9), code: 'EDE', place: 'Ankara' },
    ...(deliveredAt ? [{ time: deliveredAt, code: 'EMI', place: 'Kadıköy, İstanbul' }] : []),
  ];
  const origin = { country: 'TR', province: 'Ankara' };
  await recordShipments(
    transaction,
    [{ trackingNo, origin, destination: ISTANBUL_ADDRESS, events }],
    shippedAt,
  );
}

async function seedOrder(transaction: Transaction, userId: string, sample: SampleOrder, now: Date) {
  const { reference, status, trackingNo, quantities } = sample;
  const id = randomUUID();
  const productRows = await transaction
    .select()
    .from(products)
    .where(inArray(sql`${products.title}->>'en'`, Object.keys(quantities)));
  const lines = productRows.map((product, lineIndex) => ({
    orderId: id,
    productId: product.id,
    lineIndex,
    title: product.title,
    unitPriceKurus: product.priceKurus,
    qty: quantities[product.title.en] ?? 1,
  }));
  const totals = await calculateTotals(transaction, lines);

  const createdAt = subHours(now, sample.ageHours);
  const paidAt = status === 'pending_payment' || status === 'failed' ? null : createdAt;
  const shippedAt = trackingNo ? addHours(createdAt, 22) : null;
  const deliveredAt = status === 'delivered' ? addHours(createdAt, 70) : null;
  const cancelledAt = status === 'cancelled' ? addHours(createdAt, 3) : null;
  const payment =
    paidAt &&
    (await seedPaidPayment(transaction, {
      purchaseKind: 'shop_order',
      purchaseId: id,
      userId,
      amountKurus: totals.totalKurus,
      paidAt,
      refundStatus: cancelledAt ? 'completed' : undefined,
    }));

  await transaction.insert(shopOrders).values({
    id,
    reference,
    userId,
    status,
    address: { ...ISTANBUL_ADDRESS, name: MAIN_MEMBER.name, phone: MAIN_MEMBER.phone },
    ...totals,
    termsVersion: LEGAL_VERSIONS['distance-sales'],
    paymentRef: payment?.paymentRef,
    trackingNo,
    createdAt,
    paidAt,
    shippedAt,
    deliveredAt,
    cancelledAt,
  });
  await transaction.insert(shopOrderLines).values(lines);
  if (status !== 'failed' && status !== 'cancelled') await reserveStock(transaction, id);
  if (trackingNo && shippedAt) await seedShipment(transaction, trackingNo, shippedAt, deliveredAt);
}

export async function seedOrders(transaction: Transaction, now: Date) {
  for (const sample of SAMPLE_ORDERS) await seedOrder(transaction, MAIN_MEMBER.id, sample, now);
}
