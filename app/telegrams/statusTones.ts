import type { TelegramStatus } from '@/lib/api/telegrams';
import type { Tone } from '@/theme';

export const toneByStatus: Record<TelegramStatus, Tone> = {
  pending_payment: 'warning',
  paid: 'brand',
  in_delivery: 'brand',
  delivered: 'success',
  cancelled: 'neutral',
  failed: 'error',
};
