import { sql } from 'drizzle-orm';
import { getBalanceKurus } from '../dev/fakeBank/ledger.ts';
import { payments, refunds } from '../src/modules/payments/tables.ts';
import type { Deployment } from './deployment.ts';
import type { Journal } from './journal.ts';
import type { SeedData } from './seed.ts';

type Outcome = Deployment & SeedData & { journal: Journal };

/** Returns one line for each violation. */
type Invariant = (outcome: Outcome) => string[] | Promise<string[]>;

/** Each purchase's state in the journal's terms, and what its buyer should have been charged. */
async function listPurchases({ dependencies: { database } }: Outcome) {
  const { rows } = await database.execute<{ id: string; state: string; owedKurus: number }>(sql`
    select id, state, case when state = 'paid' then amount_kurus::int else 0 end as "owedKurus"
    from (
      select id, status::text as state, total_kurus as amount_kurus from shop_orders
      union all
      select id, status::text, fee_kurus from telegrams
      union all
      select id, replace(status::text, 'submitted', 'paid'), fee_kurus from consignments
    ) as purchases`);
  return rows;
}

const checkPurchases: Invariant = async (outcome) => {
  const { purchases } = outcome.journal;
  const storedStates = new Map((await listPurchases(outcome)).map(({ id, state }) => [id, state]));
  return [...new Set([...purchases.keys(), ...storedStates.keys()])].flatMap((id) => {
    const [acknowledged, stored] = [purchases.get(id), storedStates.get(id)];
    // A buyer who closed the app has not seen the payment's result.
    const isConsistent = acknowledged === 'created' ? stored : acknowledged === stored;
    return isConsistent ? [] : [`purchase ${id}: acknowledged ${acknowledged}, stored ${stored}`];
  });
};

const checkStock: Invariant = async ({ dependencies: { database }, products }) => {
  const { rows } = await database.execute<{ id: string; unitCount: number }>(sql`
    select id, stock + (
      select coalesce(sum(qty), 0)::int
      from shop_order_lines join shop_orders on shop_orders.id = order_id
      where product_id = products.id and status in ('pending_payment', 'paid')
    ) as "unitCount"
    from products`);
  return products.flatMap(({ id, stock }) => {
    const unitCount = rows.find((row) => row.id === id)?.unitCount;
    return unitCount === stock ? [] : [`product ${id}: ${unitCount} units, expected ${stock}`];
  });
};

const checkLedger: Invariant = async (outcome) => {
  const { bank, dependencies } = outcome;
  const paymentRows = await dependencies.database.select().from(payments);
  const purchaseIdsByPaymentId = new Map(paymentRows.map((row) => [row.id, row.purchaseId]));
  const balances = new Map((await listPurchases(outcome)).map((row) => [row.id, -row.owedKurus]));
  for (const entry of bank.listEntries()) {
    const purchaseId = purchaseIdsByPaymentId.get(entry.orderId) ?? `of order ${entry.orderId}`;
    balances.set(purchaseId, (balances.get(purchaseId) ?? 0) + getBalanceKurus(entry));
  }
  return [...balances]
    .filter(([, balanceKurus]) => balanceKurus !== 0)
    .map(([id, balanceKurus]) => `purchase ${id}: the bank differs by ${balanceKurus} kuruş`);
};

const checkRefunds: Invariant = async ({ bank, dependencies, journal }) => {
  const refundRows = await dependencies.database.select().from(refunds);
  const storedReferences = new Set(refundRows.map(({ reference }) => reference));
  const hasOneStoredRefund = (references: string[]) =>
    references.every((each) => each === references[0] && storedReferences.has(each));
  return [
    ...[...journal.refundReferences]
      .filter(([, references]) => !hasOneStoredRefund(references))
      .map(([id, references]) => `purchase ${id}: refund references ${references.join()}`),
    // The bank refuses a second refund, so only its count of requests reveals one.
    ...bank
      .listEntries()
      .filter((entry) => entry.excessRefundCount > 0)
      .map((entry) => `payment ${entry.orderId}: refund requested again after it was made`),
  ];
};

const checkRedemptions: Invariant = async ({ dependencies: { database }, journal }) => {
  const { rows } = await database.execute<{ trackingNo: string; status: string }>(
    sql`select tracking_no as "trackingNo", status from locker_parcels`,
  );
  const statuses = new Map(rows.map(({ trackingNo, status }) => [trackingNo, status]));
  const expectedStatusesByCount = ['ready', 'collected'];
  return [...journal.redemptionCounts].flatMap(([trackingNo, count]) => {
    const status = statuses.get(trackingNo) ?? 'missing';
    const isConsistent = status === expectedStatusesByCount[count];
    return isConsistent ? [] : [`parcel ${trackingNo}: ${status} after ${count} redemptions`];
  });
};

const checkMail: Invariant = async ({ dependencies: { database }, journal, mailbox }) => {
  const { rows } = await database.execute<{ text: string }>(sql`
    select 'receipt for order ' || reference as text from shop_orders where paid_at is not null
    union all
    select reference || ' has been cancelled' from shop_orders where status = 'cancelled'
    union all
    select tracking_no from locker_parcels where status = 'ready'`);
  const deliveredText = mailbox.deliveries.map(({ subject, text }) => subject + text).join();
  return [...rows.map(({ text }) => text), ...journal.interruptedMails.map((mail) => mail.subject)]
    .filter((text) => !deliveredText.includes(text))
    .map((text) => `no mail contains "${text}"`);
};

export const INVARIANTS: Record<string, Invariant> = {
  'Every acknowledged purchase is stored, and no other': checkPurchases,
  'Stock adds up': checkStock,
  "The bank's ledger equals ours": checkLedger,
  'Each refund is made once': checkRefunds,
  'Each collected parcel opened one door': checkRedemptions,
  'Every receipt and pickup code is mailed': checkMail,
  'No request got a 500': ({ journal }) => journal.internalErrors,
};
