import { randomUUID } from 'node:crypto';
import { and, eq, lt, sql } from 'drizzle-orm';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { beforeEach } from 'vitest';
import { getFirstRow } from '../../src/database/client.ts';
import { instant } from '../../src/database/columns.ts';
import { ApiError, commonProblems } from '../../src/http/problems.ts';
import { createNestpayGateway } from '../../src/modules/payments/gateway/nestpayGateway.ts';
import type { PurchaseHandler } from '../../src/modules/payments/purchaseHandler.ts';
import { requestRefund } from '../../src/modules/payments/refunds.ts';
import { createMember } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';

export const PRICE_KURUS = 14_500;
export const SENDER_PHONE = '+905321234567';

const purchases = pgTable('test_purchases', {
  id: uuid().primaryKey(),
  userId: uuid(),
  status: text().notNull(),
  paidCount: integer().notNull(),
  createdAt: instant().notNull(),
});

/** A minimal purchase. A `draft` stays payable after a failure; a guest's reference is the id. */
const purchaseHandler: PurchaseHandler = {
  kind: 'telegram',
  async lockPurchase(transaction, id) {
    const [row] = await transaction
      .select()
      .from(purchases)
      .where(eq(purchases.id, id))
      .for('update');
    const isPayable = row?.status === 'unpaid' || row?.status === 'draft';
    return row && { userId: row.userId, amountKurus: PRICE_KURUS, isPayable };
  },
  async markPaid(transaction, { purchaseId }) {
    await transaction
      .update(purchases)
      .set({ status: 'paid', paidCount: sql`${purchases.paidCount} + 1` })
      .where(eq(purchases.id, purchaseId));
  },
  async markFailed(transaction, { purchaseId, reason }) {
    await transaction
      .update(purchases)
      .set({ status: reason })
      .where(and(eq(purchases.id, purchaseId), eq(purchases.status, 'unpaid')));
  },
  async listUnpaidIds(database, { createdBefore }) {
    const isOverdue = and(eq(purchases.status, 'unpaid'), lt(purchases.createdAt, createdBefore));
    return (await database.select().from(purchases).where(isOverdue)).map(({ id }) => id);
  },
  async findGuestPurchaseId(_dependencies, { reference, senderPhone }) {
    if (senderPhone !== SENDER_PHONE) throw new ApiError(commonProblems.not_found);
    return reference;
  },
};

/** A test server that sells only the minimal purchase. Each test starts with an empty bank. */
export async function startPaymentServer() {
  const server = await startTestServer();
  const { bank, clock, database, dependencies } = server;
  const { paymentGateway } = dependencies;
  const otherModules = dependencies.modules.filter((module) => !module.purchaseHandler);
  dependencies.modules = [...otherModules, { purchaseHandler }];
  await database.execute(sql`create table ${purchases}
    (id uuid primary key, user_id uuid, status text, paid_count int, created_at timestamptz)`);

  beforeEach(async () => {
    bank.clearEntries();
    dependencies.paymentGateway = paymentGateway;
    await database.execute(
      sql`delete from refunds; delete from payments; delete from ${purchases}`,
    );
  });

  return {
    ...server,

    async createPurchase(status: 'unpaid' | 'draft' = 'unpaid') {
      const { id: userId, token } = await createMember(server);
      const id = randomUUID();
      await database
        .insert(purchases)
        .values({ id, userId, status, paidCount: 0, createdAt: clock.now() });
      return { purchaseKind: purchaseHandler.kind, purchaseId: id, userId, token };
    },

    getPurchase: ({ purchaseId }: { purchaseId: string }) =>
      database.select().from(purchases).where(eq(purchases.id, purchaseId)).then(getFirstRow),

    cancelPurchase: ({ purchaseId }: { purchaseId: string }) =>
      database.transaction(async (transaction) => {
        await transaction
          .update(purchases)
          .set({ status: 'cancelled' })
          .where(eq(purchases.id, purchaseId));
        return requestRefund(transaction, { purchaseId, now: clock.now() });
      }),

    /** Until the end of the test, so that a stalled bank does not hold it for long. */
    shortenBankTimeout() {
      const config = { ...dependencies.config.bank, timeoutMs: 1500 };
      dependencies.paymentGateway = createNestpayGateway(config);
    },
  };
}
