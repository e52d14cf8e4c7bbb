import { hasWrongCheckDigit, isTrackingNumber } from '@/lib/tracking/trackingNumbers';

/** The likeliest reason why an entry has no shipment. */
export function getNotFoundReason(entry: string): 'format' | 'typo' | 'unknown' {
  if (!isTrackingNumber(entry)) return 'format';
  return hasWrongCheckDigit(entry) ? 'typo' : 'unknown';
}
