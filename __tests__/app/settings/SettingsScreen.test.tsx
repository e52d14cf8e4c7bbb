import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { API_URL, renderScreen, testMember } from '@/__tests__/support';
import { pressButton } from '@/__tests__/support/forms';
import { SettingsScreen } from '@/app/settings/SettingsScreen';

jest.mock('expo-web-browser');
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

it('leads a member to account deletion', async () => {
  const { getCurrentRoute } = await renderScreen(SettingsScreen, { member: testMember });

  await pressButton('Delete account');

  expect(getCurrentRoute().name).toBe('DeleteAccount');
});

it('shows a guest no account actions', async () => {
  await renderScreen(SettingsScreen);

  expect(screen.queryByText(/Sign out|Delete account/)).toBeNull();
});

it('opens a legal document in the chosen language', async () => {
  await renderScreen(SettingsScreen, { language: 'tr' });

  await pressButton('Aydınlatma metni');

  expect(openBrowserAsync).toHaveBeenCalledWith(`${API_URL}/legal/privacy?lang=tr`);
});

it("shows the app's version", async () => {
  await renderScreen(SettingsScreen);

  expect(screen.getByText('Turna, version 2.3.4')).toBeOnTheScreen();
});
