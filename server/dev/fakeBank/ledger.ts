export type SaleStatus = 'captured' | 'settled' | 'voided' | 'declined';

export interface LedgerEntry {
  orderId: string;
  status: SaleStatus;
  amountKurus: number;
  refundsKurus: number[];
  /** Voids and credits that were refused because nothing was left to refund. */
  excessRefundCount: number;
}

export function hasApprovedSale(entry: LedgerEntry | undefined): boolean {
  return entry !== undefined && entry.status !== 'declined';
}

/** What the cardholder is still charged for one order. */
export function getBalanceKurus(entry: LedgerEntry): number {
  if (entry.status === 'voided' || entry.status === 'declined') return 0;
  return entry.refundsKurus.reduce((balance, refund) => balance - refund, entry.amountKurus);
}

export function createLedger() {
  const entries = new Map<string, LedgerEntry>();

  return {
    getEntry: (orderId: string) => entries.get(orderId),

    clearEntries: () => entries.clear(),

    listEntries: () => [...entries.values()],

    recordSale(orderId: string, amountKurus: number, status: SaleStatus) {
      entries.set(orderId, {
        orderId,
        status,
        amountKurus,
        refundsKurus: [],
        excessRefundCount: 0,
      });
    },

    /** The end-of-day run, after which a sale can be credited but no longer voided. */
    settleDay() {
      for (const entry of entries.values()) {
        if (entry.status === 'captured') entry.status = 'settled';
      }
    },

    getNetTotalKurus: () =>
      [...entries.values()].reduce((total, entry) => total + getBalanceKurus(entry), 0),
  };
}

export type Ledger = ReturnType<typeof createLedger>;
