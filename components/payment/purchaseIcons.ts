import type { IconName } from '@/components/Icon';
import type { PurchaseKind } from '@/lib/payments/purchase';

export const purchaseIcons: Record<PurchaseKind, IconName> = {
  shop_order: 'storefront',
  telegram: 'mail',
  consignment: 'cube',
};
