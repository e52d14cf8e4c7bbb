import { openAuthSessionAsync } from 'expo-web-browser';

import { PAYMENT_RETURN_URL } from '@/lib/payments/returnLink';
import type { PaymentBrowser } from '@/lib/services/AppServices';

export const paymentBrowser: PaymentBrowser = {
  async openPage(url) {
    await openAuthSessionAsync(url, PAYMENT_RETURN_URL, {
      // iOS: shares no cookies with Safari, and so shows no "wants to sign in" prompt.
      preferEphemeralSession: true,
      // Android: keeps the page open while the payer confirms in their banking app.
      showInRecents: true,
    });
  },
};
