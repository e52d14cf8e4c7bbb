import { eq, inArray } from 'drizzle-orm';
import { Hono } from 'hono';
import { payments, refunds } from '../../src/modules/payments/tables.ts';
import { createFakeBank } from '../fakeBank/fakeBank.ts';
import type { DevFeature } from './devFeature.ts';

const bank = createFakeBank();

export const paymentsFeature: DevFeature = {
  // The bank's ledger is in memory. Seeded and earlier sales must be in it to be refundable.
  async seed({ database }) {
    const sales = await database
      .select({ payment: payments, refund: refunds })
      .from(payments)
      .leftJoin(refunds, eq(refunds.paymentId, payments.id))
      .where(inArray(payments.status, ['paid', 'reversed']));
    for (const { payment, refund } of sales) {
      const status = refund?.status === 'completed' ? 'voided' : 'settled';
      bank.recordSale(payment.id, (refund ?? payment).amountKurus, status);
    }
  },

  createRouter: () => new Hono().route('/bank', bank.app),
};
