import { screen, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderScreen, testMember } from '@/__tests__/support';
import { fillFields, pressButton } from '@/__tests__/support/forms';
import { VerifyEmailScreen } from '@/app/auth/VerifyEmailScreen';
import { useAuthStore } from '@/lib/auth/authStore';

const member = { ...testMember, emailVerified: false };

it('verifies as soon as a whole code is pasted, and goes back', async () => {
  api.on('POST /auth/email-verification/confirm', testMember);
  const { getCurrentRoute } = await renderScreen(VerifyEmailScreen, { member });

  await fillFields({ 'Verification code': ' 482 916 ' });

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(api.getRequests()[0].body).toEqual({ code: '482916' });
  expect(useAuthStore.getState().user?.emailVerified).toBe(true);
});

it('shows why a code was refused', async () => {
  api.on(
    'POST /auth/email-verification/confirm',
    createProblem(400, 'incorrect_verification_code', { detail: 'Attempts left: 4.' }),
  );
  await renderScreen(VerifyEmailScreen, { member });

  await fillFields({ 'Verification code': '000000' });

  expect(await screen.findByText('Attempts left: 4.')).toBeOnTheScreen();
});

it('empties the field for a new code', async () => {
  api.on('POST /auth/email-verification', null);
  await renderScreen(VerifyEmailScreen, { member });
  await fillFields({ 'Verification code': '123' });

  await pressButton('Send a new code');

  await waitFor(() => expect(screen.getByLabelText('Verification code')).toHaveDisplayValue(''));
});
