import type { PaymentBrowser } from '@/lib/services/AppServices';

const CLOSE_CHECK_MS = 200;

/** Opens the page in a popup, which the dev server's return page closes. */
export const fakePaymentBrowser: PaymentBrowser = {
  openPage: (url) =>
    new Promise((resolve, reject) => {
      const popup = window.open(url, 'payment', 'width=390,height=760');
      if (!popup) return reject(new Error('The browser blocked the payment popup'));
      const timer = setInterval(() => {
        if (!popup.closed) return;
        clearInterval(timer);
        resolve();
      }, CLOSE_CHECK_MS);
    }),
};
