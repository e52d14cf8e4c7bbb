import type { Database, Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { GuestProof } from './schemas.ts';
import type { PurchaseKind } from './tables.ts';

export interface LockedPurchase {
  userId: string | null;
  amountKurus: number;
  /** Whether its status is the one that awaits payment. */
  isPayable: boolean;
}

export type FailureReason = 'declined' | 'timed_out';

/**
 * How a module that sells something takes part in its payment.
 *
 * Every transaction locks in this order: the purchase, its payments, then any other row.
 * `markPaid` and `markFailed` run with the purchase locked, and only while it is payable.
 */
export interface PurchaseHandler {
  kind: PurchaseKind;
  /** Selects the purchase `FOR UPDATE`. */
  lockPurchase(
    transaction: Transaction,
    purchaseId: string,
    now: Date,
  ): Promise<LockedPurchase | undefined>;
  markPaid(
    transaction: Transaction,
    event: { purchaseId: string; paymentRef: string; now: Date },
    dependencies: Dependencies,
  ): Promise<void>;
  /** May leave the purchase payable, which allows another attempt. */
  markFailed(
    transaction: Transaction,
    event: { purchaseId: string; reason: FailureReason; now: Date },
    dependencies: Dependencies,
  ): Promise<void>;
  /** Throws an `ApiError` to refuse a new attempt for a payable purchase. */
  assertPaymentCanStart?(transaction: Transaction, purchaseId: string, now: Date): Promise<void>;
  /** Purchases that await payment. Without this method, one that has no attempt never times out. */
  listUnpaidIds?(
    database: Database,
    query: { createdBefore: Date; limit: number },
  ): Promise<string[]>;
  /** Throws an `ApiError` for a wrong proof. Without this method, guests cannot pay. */
  findGuestPurchaseId?(
    dependencies: Dependencies,
    proof: GuestProof,
    clientIp: string,
  ): Promise<string>;
}

export function listPurchaseHandlers({ modules }: Dependencies): PurchaseHandler[] {
  return modules.flatMap((module) => module.purchaseHandler ?? []);
}

export function getPurchaseHandler(dependencies: Dependencies, kind: PurchaseKind) {
  const handler = listPurchaseHandlers(dependencies).find((candidate) => candidate.kind === kind);
  if (!handler) throw new Error(`No module has a purchase handler of kind "${kind}"`);
  return handler;
}
