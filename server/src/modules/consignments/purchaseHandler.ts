import { eq } from 'drizzle-orm';
import { ApiError } from '../../http/problems.ts';
import type { PurchaseHandler } from '../payments/purchaseHandler.ts';
import { submitConsignment } from './creation.ts';
import { getConsignmentRow, lockConsignments } from './lookup.ts';
import { consignmentProblems } from './problems.ts';
import { consignments } from './tables.ts';

export const consignmentPurchaseHandler: PurchaseHandler = {
  kind: 'consignment',

  async lockPurchase(transaction, purchaseId) {
    const [row] = await lockConsignments(transaction, eq(consignments.id, purchaseId));
    if (!row) return undefined;
    return { userId: row.userId, amountKurus: row.feeKurus, isPayable: row.status === 'draft' };
  },

  async assertPaymentCanStart(transaction, purchaseId, now) {
    const { expiresAt } = await getConsignmentRow(transaction, eq(consignments.id, purchaseId));
    if (now >= expiresAt) throw new ApiError(consignmentProblems.consignment_expired);
  },

  async markPaid(transaction, { purchaseId, paymentRef, now }) {
    const draft = await getConsignmentRow(transaction, eq(consignments.id, purchaseId));
    await submitConsignment(transaction, draft, { paymentRef, now });
  },

  // A draft reserves nothing, so it stays payable after a decline or a timeout.
  markFailed: () => Promise.resolve(),
};
