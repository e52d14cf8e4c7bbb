import type { Schemas } from '@/lib/api/types';
import type { PaymentAttempt } from '@/lib/payments/attemptStore';

import type { ApiClient } from './api';

export const ATTEMPT_STORAGE_ITEM = 'preview.secure.paymentAttempt';

const SENDER_PHONE = '+905321234567';

/** Creates a guest's telegram and starts its payment, as the app does before the browser opens. */
export async function startTelegramPayment(api: ApiClient) {
  const { lastDate: deliverOn } = await api.get<Schemas['TelegramDeliveryOptions']>(
    '/telegrams/delivery-options',
  );
  const { fee } = await api.post<Schemas['TelegramQuote']>('/telegrams/quote', { deliverOn });
  const { id, reference } = await api.post<Schemas['Telegram']>('/telegrams', {
    occasion: 'congratulation',
    text: 'Mutluluklar dileriz.',
    recipient: {
      name: 'Zeynep Kaya',
      phone: '+905331234567',
      country: 'TR',
      province: 'İstanbul',
      district: 'Kadıköy',
      neighbourhood: 'Caferağa Mah.',
      line: 'Moda Cad. No: 42',
      postalCode: '34710',
    },
    senderName: 'Elif Yılmaz',
    senderPhone: SENDER_PHONE,
    deliverOn,
    confirmedFee: fee,
  });
  const session = await api.post<Schemas['PaymentSession']>('/payments', {
    purchaseKind: 'telegram',
    purchaseId: id,
    guestProof: { reference, senderPhone: SENDER_PHONE },
  });

  const attempt: PaymentAttempt = {
    id: session.id,
    token: session.token,
    purchase: { kind: 'telegram', id, reference, amount: fee, senderPhone: SENDER_PHONE },
  };
  return { attempt, pageUrl: session.pageUrl };
}

/** The `storage` option of an app that was killed during `attempt`. */
export function storeAttempt(attempt: PaymentAttempt) {
  return { [ATTEMPT_STORAGE_ITEM]: JSON.stringify(attempt) };
}
