import { clearDraftOfPurchase, resetIdempotencyKey, type DraftName } from '@/lib/drafts/draftStore';

import type { Purchase, PurchaseKind } from './purchase';

type PurchaseEffects = {
  onPaid?: (purchase: Purchase) => void;
  /** The purchase can no longer be paid, so submitting its draft again must create a new one. */
  onFailed?: (purchase: Purchase) => void;
};

function createDraftEffects(name: DraftName): PurchaseEffects {
  return {
    onPaid: ({ id }) => clearDraftOfPurchase(name, id),
    onFailed: () => resetIdempotencyKey(name),
  };
}

/** What a result changes on the phone. It may arrive after a restart, so no screen can do this. */
export const purchaseEffects: Record<PurchaseKind, PurchaseEffects> = {
  shop_order: createDraftEffects('checkout'),
  telegram: createDraftEffects('telegram'),
  consignment: createDraftEffects('consignment'),
};
