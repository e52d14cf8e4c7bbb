import { screen, userEvent } from '@testing-library/react-native';

import { api, renderScreen, testMember } from '@/__tests__/support';
import { TelegramScreen } from '@/app/telegrams/TelegramScreen';

async function renderEntry(options?: Parameters<typeof renderScreen>[1]) {
  api.on('GET /fees/prices/{service}', { fee: '145.00', currency: 'TRY' });
  const result = await renderScreen(TelegramScreen, options);
  await screen.findByText('₺145.00 anywhere in Türkiye');
  return result;
}

it.each([
  [/Send a telegram/, 'TelegramComposer'],
  [/Follow a telegram/, 'TelegramLookup'],
  [/My telegrams/, 'Telegrams'],
  [/Saved texts/, 'SavedTexts'],
])('leads from %s to %s', async (name, routeName) => {
  const { getCurrentRoute } = await renderEntry({ member: testMember });
  await userEvent.press(screen.getByRole('button', { name }));
  expect(getCurrentRoute().name).toBe(routeName);
});

it('hides the history and the saved items from a guest', async () => {
  await renderEntry();
  expect(screen.queryByText(/My telegrams|Saved/)).toBeNull();
});
