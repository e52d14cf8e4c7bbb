import { openAuthSessionAsync } from 'expo-web-browser';

import { paymentBrowser } from '@/lib/device/paymentBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

it('opens a private session that ends at the return link', async () => {
  await paymentBrowser.openPage('https://api.test/payments/1/page');

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://api.test/payments/1/page',
    'turna://payment-return',
    expect.objectContaining({ preferEphemeralSession: true }),
  );
});
