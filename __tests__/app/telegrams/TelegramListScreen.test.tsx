import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderComponent, renderScreen, testMember } from '@/__tests__/support';
import { createTelegram } from '@/__tests__/support/telegrams';
import { LookupScreen } from '@/app/telegrams/LookupScreen';
import { TelegramListScreen } from '@/app/telegrams/TelegramListScreen';
import { endSession } from '@/lib/auth/session';
import {
  rememberTelegram,
  useRememberedTelegramsStore,
} from '@/lib/telegrams/rememberedTelegramsStore';

const telegram = createTelegram();
const detailRoute = { name: 'TelegramDetail', params: { telegramId: telegram.id } };

async function submitLookup() {
  await userEvent.paste(screen.getByLabelText('Reference number'), telegram.reference);
  await userEvent.paste(screen.getByLabelText('Sender’s phone'), '0532 123 45 67');
  await userEvent.press(screen.getByRole('button', { name: 'Find telegram' }));
}

describe('for a member', () => {
  it('opens a telegram', async () => {
    api.on('GET /telegrams', { items: [telegram], nextCursor: null });
    const { getCurrentRoute } = await renderScreen(TelegramListScreen, { member: testMember });
    await userEvent.press(await screen.findByRole('button', { name: /TG7K4M9XQ3AD/ }));
    expect(getCurrentRoute()).toEqual(detailRoute);
  });

  it('has an empty state', async () => {
    api.on('GET /telegrams', { items: [], nextCursor: null });
    await renderScreen(TelegramListScreen, { member: testMember });
    expect(await screen.findByText('No telegrams yet')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    api.on('GET /telegrams', createProblem(500, 'internal_error'));
    await renderScreen(TelegramListScreen, { member: testMember });
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('for a guest', () => {
  it('opens the telegram that matches a reference and phone', async () => {
    api.on('POST /telegrams/lookup', telegram);
    const { getCurrentRoute } = await renderScreen(TelegramListScreen);
    await submitLookup();
    await waitFor(() => expect(getCurrentRoute()).toEqual(detailRoute));
  });

  it('says when nothing matches', async () => {
    api.on(
      'POST /telegrams/lookup',
      createProblem(404, 'telegram_not_found', { detail: 'No match.' }),
    );
    await renderScreen(TelegramListScreen);
    await submitLookup();
    expect(await screen.findByText('No match.')).toBeOnTheScreen();
  });

  it('shows the current status of a remembered telegram', async () => {
    rememberTelegram(telegram);
    api.on('POST /telegrams/lookup', createTelegram({ status: 'delivered' }));
    await renderScreen(TelegramListScreen);
    expect(await screen.findByText('Delivered')).toBeOnTheScreen();
  });

  it('shows a remembered reference offline', async () => {
    rememberTelegram(telegram);
    await renderScreen(TelegramListScreen, { isOffline: true });
    expect(await screen.findByText(telegram.reference)).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  const getRememberedTelegrams = () => useRememberedTelegramsStore.getState().telegrams;

  beforeEach(() => api.on('POST /telegrams/lookup', telegram));

  it('forgets a telegram that the member looked up', async () => {
    const { getCurrentRoute, ...dependencies } = await renderScreen(LookupScreen, {
      member: testMember,
    });
    await submitLookup();
    await waitFor(() => expect(getCurrentRoute()).toEqual(detailRoute));
    await act(() => endSession(dependencies));
    expect(getRememberedTelegrams()).toEqual([]);
  });

  it('keeps a telegram that a guest sent', async () => {
    rememberTelegram(telegram);
    const dependencies = await renderComponent(<></>, { member: testMember });
    await act(() => endSession(dependencies));
    expect(getRememberedTelegrams()).toHaveLength(1);
  });
});
