import type { Schemas } from '@/lib/api/types';

export type Payment = Schemas['Payment'];
export type PaymentOutcome = Payment['status'];

/** The server keeps an attempt pending after its page was closed, in case an approval follows. */
export function getOutcome({ status, canRetry }: Payment): PaymentOutcome {
  return status === 'pending' && canRetry ? 'abandoned' : status;
}
