import type { PaymentAttempt } from '@/lib/payments/attemptStore';
import type { Payment } from '@/lib/payments/outcome';
import type { Purchase } from '@/lib/payments/purchase';

export const telegramPurchase: Purchase = {
  kind: 'telegram',
  id: 'purchase-1',
  reference: 'TG4K7M9QXA',
  amount: '145.00',
  senderPhone: '+905321234567',
};

export const testAttempt: PaymentAttempt = {
  id: 'payment-1',
  token: 'payment-token',
  purchase: telegramPurchase,
};

/** The response of `POST /payments`. */
export const paymentSession = {
  id: 'payment-2',
  token: 'new-payment-token',
  pageUrl: 'https://api.test/payments/payment-2/page',
  amount: '145.00',
  expiresAt: '2027-01-11T07:30:00.000Z',
};

export function createPayment(overrides: Partial<Payment>): Payment {
  return {
    id: testAttempt.id,
    purchaseKind: telegramPurchase.kind,
    purchaseId: telegramPurchase.id,
    amount: telegramPurchase.amount,
    currency: 'TRY',
    status: 'pending',
    canRetry: false,
    refund: null,
    expiresAt: paymentSession.expiresAt,
    ...overrides,
  };
}
