import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { selectPage, type PageQuery } from '../../http/pagination.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { serializeMoney } from '../../values/money.ts';
import { payments, refunds, type Refund } from './tables.ts';

export async function listRejectedRefunds({ database }: Dependencies, query: PageQuery) {
  const select = database
    .select({ refund: refunds, payment: payments })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId));
  const { items, nextCursor } = await selectPage(select, {
    query,
    filter: eq(refunds.status, 'rejected'),
    sortColumns: [refunds.createdAt, refunds.id],
    getSortKey: ({ refund }) => [refund.createdAt, refund.id],
    order: 'oldestFirst',
  });
  return {
    nextCursor,
    items: items.map(({ refund, payment }) => ({
      id: refund.id,
      reference: refund.reference,
      amount: serializeMoney(refund.amountKurus),
      errorCode: refund.errorCode,
      bankOrderId: payment.id,
      purchaseKind: payment.purchaseKind,
      purchaseId: payment.purchaseId,
      createdAt: refund.createdAt.toISOString(),
    })),
  };
}

async function updateRejectedRefund(
  { database }: Dependencies,
  id: string,
  changes: Partial<Refund>,
): Promise<void> {
  const { rowCount } = await database
    .update(refunds)
    .set(changes)
    .where(and(eq(refunds.id, id), eq(refunds.status, 'rejected')));
  if (rowCount === 0) throw new ApiError(commonProblems.not_found);
}

export function retryRejectedRefund(dependencies: Dependencies, id: string): Promise<void> {
  const nextAttemptAt = dependencies.clock.now();
  return updateRejectedRefund(dependencies, id, {
    status: 'pending',
    attemptCount: 0,
    nextAttemptAt,
  });
}

export function completeRejectedRefund(dependencies: Dependencies, id: string): Promise<void> {
  const completedAt = dependencies.clock.now();
  return updateRejectedRefund(dependencies, id, { status: 'completed', completedAt });
}
