import type { Schemas } from '@/lib/api/types';

export type PurchaseKind = Schemas['PurchaseKind'];

/** Something that exists on the server and awaits payment. */
export type Purchase = {
  kind: PurchaseKind;
  id: string;
  reference: string;
  amount: string;
  /** With `reference`, it proves a telegram's sender, who may be a guest. */
  senderPhone?: string;
};
