import { screen, userEvent } from '@testing-library/react-native';

import { api, createProblem, renderScreen, testMember } from '@/__tests__/support';
import { stubPostalCodeApi } from '@/__tests__/support/postalCodes';
import { createTelegram } from '@/__tests__/support/telegrams';
import { TelegramDetailScreen } from '@/app/telegrams/detail/TelegramDetailScreen';
import type { Telegram } from '@/lib/api/telegrams';
import {
  rememberTelegram,
  useRememberedTelegramsStore,
} from '@/lib/telegrams/rememberedTelegramsStore';

const telegram = createTelegram();
const params = { telegramId: telegram.id };
const cancelledTelegram = createTelegram({
  status: 'cancelled',
  canCancel: false,
  closedAt: '2030-01-11T08:00:00.000Z',
  refund: { reference: 'RF4K7M9X', status: 'pending' },
});

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

function renderAsMember(overrides?: Partial<Telegram>) {
  api.on('GET /telegrams/{id}', createTelegram(overrides));
  return renderScreen(TelegramDetailScreen, { member: testMember, params });
}

function renderAsGuest() {
  rememberTelegram(telegram);
  api.on('POST /telegrams/lookup', telegram);
  return renderScreen(TelegramDetailScreen, { params });
}

beforeEach(stubPostalCodeApi);

it('shows the cancellation deadline in Türkiye’s time', async () => {
  await renderAsMember();
  expect(await screen.findByText('Free to cancel until: Sat 12 Jan 15:00')).toBeOnTheScreen();
});

it('shows the refund reference after cancelling', async () => {
  await renderAsMember();
  await pressButton('Cancel telegram');
  api.on('POST /telegrams/{id}/cancel', cancelledTelegram);
  api.on('GET /telegrams/{id}', cancelledTelegram);
  await pressButton('Cancel and refund');
  expect(await screen.findByText('RF4K7M9X')).toBeOnTheScreen();
});

it('cancels for a guest with the remembered reference and phone', async () => {
  api.on('POST /telegrams/{id}/cancel', cancelledTelegram);
  await renderAsGuest();
  await pressButton('Cancel telegram');
  await pressButton('Cancel and refund');
  await screen.findByText('Telegram cancelled');
  expect(api.getRequests('POST /telegrams/{id}/cancel')[0]?.body).toEqual({
    guestProof: { reference: telegram.reference, senderPhone: telegram.senderPhone },
  });
});

it('explains a cancellation that lost to dispatch', async () => {
  await renderAsMember();
  await pressButton('Cancel telegram');
  api.on(
    'POST /telegrams/{id}/cancel',
    createProblem(409, 'telegram_not_cancellable', { detail: 'Too late.' }),
  );
  api.on('GET /telegrams/{id}', createTelegram({ status: 'in_delivery', canCancel: false }));
  await pressButton('Cancel and refund');
  expect(await screen.findByRole('heading', { name: 'In delivery' })).toBeOnTheScreen();
  expect(screen.getByText('Too late.')).toBeOnTheScreen();
});

it('disables Cancel after the deadline', async () => {
  await renderAsMember({ canCancel: false });
  expect(await screen.findByRole('button', { name: 'Cancel telegram' })).toBeDisabled();
});

it('offers to pay an unpaid telegram', async () => {
  await renderAsMember({ status: 'pending_payment', paidAt: null });
  await pressButton('Pay ₺145.00');
  expect(screen.getByRole('button', { name: 'Pay ₺145.00 by card' })).toBeOnTheScreen();
});

it('gives the reason for a failure and drops the skipped milestones', async () => {
  await renderAsMember({
    status: 'failed',
    failureReason: 'refused',
    closedAt: telegram.deliverAt,
  });
  expect(await screen.findByText('The recipient didn’t accept it.')).toBeOnTheScreen();
  expect(screen.queryByText('Out with the courier')).toBeNull();
});

it('shares the reference', async () => {
  const { services } = await renderAsMember();
  await pressButton('Share');
  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining(telegram.reference),
  );
});

it('removes a guest’s telegram from the phone', async () => {
  await renderAsGuest();
  await screen.findByText(telegram.reference);
  await pressButton('Remove from this phone');
  expect(useRememberedTelegramsStore.getState().telegrams).toEqual([]);
});

it('leads a guest who has no proof to the lookup', async () => {
  const { getCurrentRoute } = await renderScreen(TelegramDetailScreen, { params });
  await pressButton('Follow a telegram');
  expect(getCurrentRoute().name).toBe('TelegramLookup');
});
