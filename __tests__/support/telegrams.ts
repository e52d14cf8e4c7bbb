import type { DeliveryOptions, Telegram } from '@/lib/api/telegrams';

import { testAddress } from './postalCodes';

export const testDeliveryOptions: DeliveryOptions = {
  today: '2030-01-11',
  lastDate: '2030-03-12',
  hours: [9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21],
  hoursToday: [20, 21],
  defaultHour: 17,
  asapDeliverAt: '2030-01-11T17:20:00.000Z',
};

/** A paid telegram that can be cancelled. */
export function createTelegram(overrides: Partial<Telegram> = {}): Telegram {
  return {
    id: '3f2b8c1e-6a4d-4e7f-9b1a-2c5d8e0f4a6b',
    reference: 'TG7K4M9XQ3AD',
    status: 'paid',
    occasion: 'congratulation',
    text: 'Ömür boyu mutluluklar.',
    recipient: testAddress,
    senderName: 'Elif Yılmaz',
    senderPhone: '+905321234567',
    deliverOn: '2030-01-12',
    deliverAt: '2030-01-12T14:00:00.000Z',
    fee: '145.00',
    currency: 'TRY',
    paymentRef: 'payment-1',
    failureReason: null,
    canCancel: true,
    cancelDeadline: '2030-01-12T12:00:00.000Z',
    refund: null,
    createdAt: '2030-01-11T07:00:00.000Z',
    paidAt: '2030-01-11T07:02:00.000Z',
    dispatchedAt: null,
    closedAt: null,
    ...overrides,
  };
}
