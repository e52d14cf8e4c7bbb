import type { PaymentAttempt } from '@/lib/payments/attemptStore';

import type { ApiClient } from './api';
import { createUnpaidTelegram } from './telegrams';

export const ATTEMPT_STORAGE_ITEM = 'preview.secure.paymentAttempt';

/** Does what the app does for a guest's telegram before the browser opens. */
export async function startTelegramPayment(api: ApiClient) {
  const { telegram, session } = await createUnpaidTelegram(api, 'tomorrow');
  const { id, reference, fee, senderPhone } = telegram;
  const attempt: PaymentAttempt = {
    id: session.id,
    token: session.token,
    purchase: { kind: 'telegram', id, reference, amount: fee, senderPhone },
  };
  return { attempt, pageUrl: session.pageUrl };
}

/** The `storage` option of an app that was killed during `attempt`. */
export function storeAttempt(attempt: PaymentAttempt) {
  return { [ATTEMPT_STORAGE_ITEM]: JSON.stringify(attempt) };
}
