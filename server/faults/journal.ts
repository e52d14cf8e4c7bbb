/** What the clients were told. The invariants compare it with the database, bank and mailbox. */
export function createJournal() {
  return {
    /** The last acknowledged state of each purchase, by id. */
    purchases: new Map<string, 'created' | 'paid' | 'cancelled'>(),
    /** The references in all responses to a purchase's cancellation, by purchase id. */
    refundReferences: new Map<string, string[]>(),
    /** The number of redemptions that opened the door, by tracking number of a deposited parcel. */
    redemptionCounts: new Map<string, number>(),
    /** The mails that an instance was sending when it was killed. */
    interruptedMails: [] as { subject: string; killTime: number }[],
    /** The requests that were answered with a 500. */
    internalErrors: [] as string[],
    requestCount: 0,
    retryCount: 0,
  };
}

export type Journal = ReturnType<typeof createJournal>;
