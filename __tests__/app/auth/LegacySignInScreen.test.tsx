import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderScreen, testMember } from '@/__tests__/support';
import { fillFields, pressButton } from '@/__tests__/support/forms';
import { LegacySignInScreen } from '@/app/auth/LegacySignInScreen';
import { useAuthStore } from '@/lib/auth/authStore';

const session = { token: 'new-token', user: testMember };

async function submitPhilatelyAccount() {
  await renderScreen(LegacySignInScreen);
  await userEvent.press(screen.getByRole('radio', { name: 'Philately' }));
  await fillFields({ Username: 'ayse', Password: 'eski' });
  await pressButton('Sign in');
}

const waitForMember = () => waitFor(() => expect(useAuthStore.getState().user).toEqual(testMember));

it('signs in with the chosen app’s account', async () => {
  api.on('POST /auth/legacy', session);

  await submitPhilatelyAccount();

  await waitForMember();
  expect(api.getRequests()[0].body).toEqual({
    legacySource: 'philately',
    username: 'ayse',
    password: 'eski',
    theme: 'system',
  });
});

it('asks for the member’s password when the address is taken', async () => {
  api.on('POST /auth/legacy', createProblem(409, 'member_password_required'));
  await submitPhilatelyAccount();

  await fillFields({ 'Turna password': 'correct horse' });
  api.on('POST /auth/legacy', session);
  await pressButton('Link and sign in');

  await waitForMember();
  expect(api.getRequests()[1].body).toMatchObject({ memberPassword: 'correct horse' });
});
