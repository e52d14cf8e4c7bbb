import type { ShopOrderStatus } from '@/lib/api/shopOrders';
import type { Tone } from '@/theme';

export const toneByStatus: Record<ShopOrderStatus, Tone> = {
  pending_payment: 'warning',
  paid: 'brand',
  shipped: 'brand',
  delivered: 'success',
  cancelled: 'neutral',
  failed: 'error',
};
