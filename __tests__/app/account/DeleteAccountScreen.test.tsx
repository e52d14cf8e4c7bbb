import { screen, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderScreen, testMember } from '@/__tests__/support';
import { fillFields, pressButton } from '@/__tests__/support/forms';
import { DeleteAccountScreen } from '@/app/account/DeleteAccountScreen';
import { useAuthStore } from '@/lib/auth/authStore';

beforeEach(() =>
  api.on('GET /me/deletion-warnings', { readyParcelCount: 2, pendingRefundCount: 1 }),
);

async function submitDeletion() {
  await renderScreen(DeleteAccountScreen, {
    member: testMember,
    otherScreens: { Tabs: () => null },
  });
  await fillFields({ Password: 'correct horse' });
  await pressButton('Delete my account');
}

it('warns about ready parcels and pending refunds', async () => {
  await renderScreen(DeleteAccountScreen, { member: testMember });

  expect(await screen.findByText(/^2 parcels are waiting/)).toBeOnTheScreen();
  expect(screen.getByText(/^A refund is still pending/)).toBeOnTheScreen();
});

it('offers no deletion while the warnings are unknown', async () => {
  api.on('GET /me/deletion-warnings', createProblem(500, 'internal_error'));
  await renderScreen(DeleteAccountScreen, { member: testMember });

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});

it('ends the session after deleting', async () => {
  api.on('DELETE /me', null);

  await submitDeletion();

  await waitFor(() => expect(useAuthStore.getState().status).toBe('undecided'));
});

it('stays signed in after a wrong password', async () => {
  const errors = [{ field: 'password', message: 'Incorrect.' }];
  api.on('DELETE /me', createProblem(403, 'incorrect_password', { errors }));

  await submitDeletion();

  await screen.findByText('Incorrect.');
  expect(useAuthStore.getState().status).toBe('member');
});
