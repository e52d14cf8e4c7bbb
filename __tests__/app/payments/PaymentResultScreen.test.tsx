import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderScreen } from '@/__tests__/support';
import { createFakeServices } from '@/__tests__/support/fakeServices';
import {
  createPayment,
  paymentSession,
  telegramPurchase,
  testAttempt,
} from '@/__tests__/support/payments';
import { PaymentResultScreen } from '@/app/payments/PaymentResultScreen';
import {
  ensureIdempotencyKey,
  getDraft,
  saveDraft,
  setDraftPurchase,
} from '@/lib/drafts/draftStore';
import { ATTEMPT_STORAGE_KEY, saveAttempt } from '@/lib/payments/attemptStore';
import type { Payment } from '@/lib/payments/outcome';
import type { PurchaseKind } from '@/lib/payments/purchase';

function renderResult(payment: Partial<Payment>, kind?: PurchaseKind) {
  api.on('GET /payments/{id}', createPayment(payment));
  return renderAttempt(kind);
}

async function renderAttempt(kind: PurchaseKind = 'telegram') {
  const services = createFakeServices();
  await saveAttempt(services, { ...testAttempt, purchase: { ...telegramPurchase, kind } });
  const result = await renderScreen(PaymentResultScreen, { routeName: 'PaymentResult', services });
  return { ...result, getStoredAttempt: () => services.secureStorage.getItem(ATTEMPT_STORAGE_KEY) };
}

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

it.each([
  [{ status: 'paid' }, 'Your telegram is booked'],
  [{ status: 'declined' }, 'Payment declined'],
  [{ status: 'timed_out' }, 'Payment timed out'],
  [{ status: 'pending', canRetry: true }, 'Payment not finished'],
  [{ status: 'pending', canRetry: false }, 'Waiting for the bank'],
] as const)('titles %o "%s"', async (payment, title) => {
  await renderResult(payment);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

it('says so when there is no payment', async () => {
  await renderScreen(PaymentResultScreen);

  expect(screen.getByText('No payment in progress')).toBeOnTheScreen();
});

describe('a paid purchase', () => {
  it.each([
    ['shop_order', 'View order', 'ShopOrder'],
    ['telegram', 'Follow telegram', 'TelegramDetail'],
    ['consignment', 'Show barcode', 'ConsignmentDetail'],
  ] as const)('of kind %s leads to its detail', async (kind, label, routeName) => {
    const { getCurrentRoute } = await renderResult({ status: 'paid' }, kind);

    await pressButton(label);

    expect(getCurrentRoute().name).toBe(routeName);
  });

  it("shares a telegram's reference", async () => {
    const { services } = await renderResult({ status: 'paid' });

    await pressButton('Share');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining('TG4K7M9QXA'),
    );
  });

  it('clears its draft and its stored attempt', async () => {
    saveDraft('telegram', { text: 'Tebrikler' });
    setDraftPurchase('telegram', telegramPurchase.id);

    const { getStoredAttempt } = await renderResult({ status: 'paid' });

    await waitFor(() => expect(getDraft('telegram')).toBeUndefined());
    expect(await getStoredAttempt()).toBeNull();
  });
});

describe('a declined payment', () => {
  it('keeps the draft under a new key', async () => {
    saveDraft('telegram', { text: 'Tebrikler' });
    const oldKey = ensureIdempotencyKey('telegram');

    await renderResult({ status: 'declined' });

    await waitFor(() => expect(ensureIdempotencyKey('telegram')).not.toBe(oldKey));
    expect(getDraft('telegram')?.values).toEqual({ text: 'Tebrikler' });
  });

  it('reopens the basket when no screen is behind it', async () => {
    const { getCurrentRoute } = await renderResult({ status: 'declined' }, 'shop_order');

    await pressButton('Review and try again');

    expect(getCurrentRoute().name).toBe('Basket');
  });

  it('is paid again in place while the purchase is payable', async () => {
    await renderResult({ status: 'declined', canRetry: true }, 'consignment');
    await screen.findByText('Payment declined');
    api.on('POST /payments', paymentSession);
    api.on('GET /payments/{id}', createPayment({ id: paymentSession.id, status: 'paid' }));

    await pressButton('Try paying again');

    expect(await screen.findByText('Your pickup is booked')).toBeOnTheScreen();
    expect(api.getRequests('GET /payments/{id}').at(-1)?.headers).toMatchObject({
      'x-payment-token': paymentSession.token,
    });
  });
});

describe('a pending payment', () => {
  it('offers no second payment', async () => {
    await renderResult({ status: 'pending' });
    await screen.findByText('Waiting for the bank');

    expect(screen.queryByRole('button', { name: /again/ })).toBeNull();
  });

  it('becomes paid without a tap', async () => {
    await renderResult({ status: 'pending' });
    await screen.findByText('Waiting for the bank');

    api.on('GET /payments/{id}', createPayment({ status: 'paid' }));

    expect(
      await screen.findByText('Your telegram is booked', {}, { timeout: 10_000 }),
    ).toBeOnTheScreen();
  });

  it('stays stored when the user leaves', async () => {
    const { getStoredAttempt } = await renderResult({ status: 'pending' });
    await screen.findByText('Waiting for the bank');

    await pressButton('Close');

    expect(await getStoredAttempt()).not.toBeNull();
  });
});

describe('a payment whose status fails to load', () => {
  beforeEach(() => api.on('GET /payments/{id}', createProblem(500, 'internal_error')));

  it('warns against paying twice', async () => {
    await renderAttempt();

    expect(await screen.findByText(/don’t pay again/)).toBeOnTheScreen();
  });

  it('shows its result after a retry', async () => {
    await renderAttempt();
    await screen.findByText('We can’t check your payment');
    api.on('GET /payments/{id}', createPayment({ status: 'paid' }));

    await pressButton('Check again');

    expect(await screen.findByText('Your telegram is booked')).toBeOnTheScreen();
  });
});

it('stops resuming an abandoned payment when the user leaves', async () => {
  const { getStoredAttempt, navigation } = await renderResult({
    status: 'pending',
    canRetry: true,
  });
  await screen.findByText('Payment not finished');

  await act(async () => navigation.goBack());

  expect(await getStoredAttempt()).toBeNull();
});

it('shows the refund of a reversed payment', async () => {
  await renderResult({
    status: 'reversed',
    refund: { reference: 'RF4K7M9QXA', status: 'pending' },
  });

  expect(await screen.findByText('RF4K7M9QXA')).toBeOnTheScreen();
});
