import { screen, userEvent } from '@testing-library/react-native';

import { api, createProblem, renderScreen } from '@/__tests__/support';
import { fillFields, pressButton } from '@/__tests__/support/forms';
import { RegisterScreen } from '@/app/auth/RegisterScreen';

const validFields = {
  'Full name': 'İlker Şahin',
  'E-mail': 'ilker@example.com',
  Phone: '0532 123 45 67',
  Password: 'correct horse',
  'Repeat password': 'correct horse',
};

async function submitRegistration(overrides: Record<string, string> = {}) {
  await renderScreen(RegisterScreen, { theme: 'dark' });
  await fillFields({ ...validFields, ...overrides });
  await userEvent.press(screen.getByRole('checkbox'));
  await pressButton('Create account');
}

it('sends the normalised details and the phone’s theme', async () => {
  api.stall('POST /auth/register');

  await submitRegistration();

  await screen.findByRole('button', { name: 'Create account', busy: true });
  expect(api.getRequests()[0].body).toEqual({
    name: 'İlker Şahin',
    email: 'ilker@example.com',
    phone: '+905321234567',
    password: 'correct horse',
    termsAccepted: true,
    theme: 'dark',
  });
});

it.each([
  [{ 'Repeat password': 'other horse' }, 'The passwords don’t match.'],
  [{ Password: 'short', 'Repeat password': 'short' }, 'Use at least 8 characters.'],
  [{ 'E-mail': 'ilker@' }, 'Enter an address like name@example.com.'],
])('refuses %j', async (overrides, message) => {
  await submitRegistration(overrides);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('requires consent to the terms', async () => {
  await renderScreen(RegisterScreen);

  await fillFields(validFields);
  await pressButton('Create account');

  expect(await screen.findByText('Accept the terms to create an account.')).toBeOnTheScreen();
});

it('shows a taken address under its field', async () => {
  const errors = [{ field: 'email', message: 'Already registered.' }];
  api.on('POST /auth/register', createProblem(409, 'email_taken', { errors }));

  await submitRegistration();

  await screen.findByText('Already registered.');
  expect(screen.getByLabelText('E-mail')).toHaveProp('accessibilityHint', 'Already registered.');
});

it('asks before going back discards typed text', async () => {
  const { getCurrentRoute } = await renderScreen(RegisterScreen);
  await fillFields({ 'Full name': 'İlker' });

  await pressButton('Back');
  expect(getCurrentRoute().name).toBe('Current');

  await pressButton('Discard');
  expect(getCurrentRoute().name).toBe('Previous');
});
