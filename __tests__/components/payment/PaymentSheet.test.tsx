import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderComponent } from '@/__tests__/support';
import { paymentSession, telegramPurchase, testAttempt } from '@/__tests__/support/payments';
import { PaymentSheet } from '@/components/payment/PaymentSheet';
import { ensureIdempotencyKey, saveDraft } from '@/lib/drafts/draftStore';
import { ATTEMPT_STORAGE_KEY, useAttemptStore } from '@/lib/payments/attemptStore';

function renderSheet(options?: Parameters<typeof renderComponent>[1]) {
  const lines = [{ label: 'Deliver to', value: 'Konak, İzmir' }];
  return renderComponent(
    <PaymentSheet purchase={telegramPurchase} lines={lines} onClose={jest.fn()} />,
    options,
  );
}

const getPayButton = () => screen.getByRole('button', { name: 'Pay ₺145.00 by card' });

it('shows the summary', async () => {
  await renderSheet();

  expect(screen.getByText('TG4K7M9QXA')).toBeOnTheScreen();
  expect(screen.getByText('Konak, İzmir')).toBeOnTheScreen();
});

it("opens the bank's page and then the result", async () => {
  api.on('POST /payments', paymentSession);
  const { services, getCurrentRoute } = await renderSheet();

  await userEvent.press(getPayButton());

  await waitFor(() => expect(getCurrentRoute().name).toBe('PaymentResult'));
  expect(services.paymentBrowser.openPage).toHaveBeenCalledWith(paymentSession.pageUrl);
  expect(api.getRequests('POST /payments')[0].body).toEqual({
    purchaseKind: 'telegram',
    purchaseId: 'purchase-1',
    guestProof: { reference: 'TG4K7M9QXA', senderPhone: '+905321234567' },
  });
});

describe("while the bank's page is open", () => {
  async function openBankPage() {
    api.on('POST /payments', paymentSession);
    const openPage = jest.fn(() => new Promise<void>(() => undefined));
    const result = await renderSheet({ services: { paymentBrowser: { openPage } } });
    await userEvent.press(getPayButton());
    await waitFor(() => expect(openPage).toHaveBeenCalled());
    return result;
  }

  it('has the attempt in secure storage', async () => {
    const { services } = await openBankPage();

    expect(await services.secureStorage.getItem(ATTEMPT_STORAGE_KEY)).toContain(
      paymentSession.token,
    );
  });

  it('ignores a second press', async () => {
    await openBankPage();

    await userEvent.press(getPayButton());

    expect(api.getRequests('POST /payments')).toHaveLength(1);
  });
});

it('shows the earlier result instead of paying twice', async () => {
  useAttemptStore.setState({ attempt: testAttempt });
  api.on('POST /payments', createProblem(409, 'purchase_already_paid'));
  const { services, getCurrentRoute } = await renderSheet();

  await userEvent.press(getPayButton());

  await waitFor(() => expect(getCurrentRoute().name).toBe('PaymentResult'));
  expect(services.paymentBrowser.openPage).not.toHaveBeenCalled();
});

it("renews the draft's key when its purchase can no longer be paid", async () => {
  saveDraft('telegram', { text: 'Tebrikler' });
  const oldKey = ensureIdempotencyKey('telegram');
  api.on('POST /payments', createProblem(409, 'purchase_not_payable', { detail: 'Too late.' }));
  await renderSheet();

  await userEvent.press(getPayButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(/Too late\./);
  expect(ensureIdempotencyKey('telegram')).not.toBe(oldKey);
});

it('disables paying while offline', async () => {
  await renderSheet({ isOffline: true });

  expect(getPayButton()).toBeDisabled();
});
