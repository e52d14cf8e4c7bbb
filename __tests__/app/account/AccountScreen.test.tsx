import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, renderScreen, TEST_TOKEN, testMember } from '@/__tests__/support';
import { pressButton } from '@/__tests__/support/forms';
import { AccountScreen } from '@/app/account/AccountScreen';
import { useAuthStore } from '@/lib/auth/authStore';

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out of Turna?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
}

it.each([
  ['My shipments', 'Consignments'],
  ['Lockers', 'Lockers'],
  ['My orders', 'ShopOrders'],
  ['My telegrams', 'Telegrams'],
  ['Saved texts', 'SavedTexts'],
  ['Saved recipients', 'SavedRecipients'],
  ['Settings', 'Settings'],
])('opens %s', async (label, routeName) => {
  const { getCurrentRoute } = await renderScreen(AccountScreen, {
    member: testMember,
    isTab: true,
  });

  await pressButton(label);

  expect(getCurrentRoute().name).toBe(routeName);
});

it('hides saved items from a guest', async () => {
  await renderScreen(AccountScreen, { isTab: true });

  expect(screen.getByRole('button', { name: 'Register' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved/)).toBeNull();
});

it('offers a guest the telegram lookup by its name', async () => {
  await renderScreen(AccountScreen, { isTab: true });

  expect(screen.getByRole('button', { name: 'Follow a telegram' })).toBeOnTheScreen();
});

it('offers verification to an unverified member', async () => {
  const member = { ...testMember, emailVerified: false };
  const { getCurrentRoute } = await renderScreen(AccountScreen, { member, isTab: true });

  await pressButton(/Verify your e-mail/);

  expect(getCurrentRoute().name).toBe('VerifyEmail');
});

it('revokes the token on sign-out', async () => {
  api.on('POST /auth/logout', null);
  await renderScreen(AccountScreen, { member: testMember, isTab: true });

  await signOut();

  await waitFor(() =>
    expect(api.getRequests('POST /auth/logout')).toMatchObject([
      { headers: { authorization: `Bearer ${TEST_TOKEN}` } },
    ]),
  );
});

it('signs out without a connection', async () => {
  api.disconnect('POST /auth/logout');
  await renderScreen(AccountScreen, { member: testMember, isTab: true, isOffline: true });

  await signOut();

  expect(useAuthStore.getState()).toMatchObject({ status: 'undecided', token: null });
});
