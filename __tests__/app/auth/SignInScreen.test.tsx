import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderScreen, testMember } from '@/__tests__/support';
import { fillFields, pressButton } from '@/__tests__/support/forms';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { TOKEN_STORAGE_KEY } from '@/lib/auth/session';

const credentials = { 'E-mail': ' İlker@Example.com ', Password: 'correct horse' };

const pressReturnKey = () => fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');

it('stores the token of a successful sign-in', async () => {
  api.on('POST /auth/login', { token: 'new-token', user: testMember });
  const { services } = await renderScreen(SignInScreen);

  await fillFields(credentials);
  await pressButton('Sign in');

  await waitFor(async () =>
    expect(await services.secureStorage.getItem(TOKEN_STORAGE_KEY)).toBe('new-token'),
  );
  expect(api.getRequests()[0].body).toEqual({
    email: 'ilker@example.com',
    password: 'correct horse',
  });
});

it('shows a wrong password inline', async () => {
  api.on('POST /auth/login', createProblem(401, 'invalid_credentials', { detail: 'Incorrect.' }));
  await renderScreen(SignInScreen);

  await fillFields(credentials);
  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Incorrect\./);
});

it('sends one request for two presses of the return key', async () => {
  api.stall('POST /auth/login');
  await renderScreen(SignInScreen);
  await fillFields(credentials);

  await pressReturnKey();
  await pressReturnKey();

  await screen.findByRole('button', { name: 'Sign in', busy: true });
  expect(api.getRequests()).toHaveLength(1);
});

it('sends nothing while offline', async () => {
  await renderScreen(SignInScreen, { isOffline: true });
  await fillFields(credentials);

  await pressReturnKey();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(api.getRequests()).toEqual([]);
});

it('takes the typed address to Forgot password', async () => {
  const { getCurrentRoute } = await renderScreen(SignInScreen);

  await fillFields({ 'E-mail': 'ayse@example.com' });
  await pressButton('Forgot password');

  expect(getCurrentRoute()).toEqual({
    name: 'ForgotPassword',
    params: { email: 'ayse@example.com' },
  });
});

it('drops the refused password on opening Forgot password', async () => {
  api.on('POST /auth/login', createProblem(401, 'invalid_credentials', { detail: 'Incorrect.' }));
  await renderScreen(SignInScreen);
  await fillFields(credentials);
  await pressButton('Sign in');
  await screen.findByText('Incorrect.');

  await pressButton('Forgot password');

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  expect(screen.queryByText('Incorrect.')).toBeNull();
});

it('reveals the password on request', async () => {
  await renderScreen(SignInScreen);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('switches the language before signing in', async () => {
  await renderScreen(SignInScreen, { routeName: 'Tabs' });

  await pressButton('Türkçe');

  expect(await screen.findByText('Turna’ya hoş geldiniz')).toBeOnTheScreen();
});
