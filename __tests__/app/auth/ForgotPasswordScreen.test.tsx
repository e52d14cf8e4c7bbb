import { screen } from '@testing-library/react-native';

import { api, createProblem, renderScreen } from '@/__tests__/support';
import { pressButton } from '@/__tests__/support/forms';
import { ForgotPasswordScreen } from '@/app/auth/ForgotPasswordScreen';

const params = { email: 'ayse@example.com' };

it('confirms without saying whether the account exists', async () => {
  api.on('POST /auth/password-reset', null);
  await renderScreen(ForgotPasswordScreen, { params });

  await pressButton('Send reset link');

  expect(await screen.findByText(/^If ayse@example.com has an account/)).toBeOnTheScreen();
});

it('shows a rate limit inline', async () => {
  api.on('POST /auth/password-reset', createProblem(429, 'rate_limited', { detail: 'Too many.' }));
  await renderScreen(ForgotPasswordScreen, { params });

  await pressButton('Send reset link');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Too many\./);
});
