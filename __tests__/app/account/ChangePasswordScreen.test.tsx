import { screen, waitFor } from '@testing-library/react-native';

import { api, renderScreen, testMember } from '@/__tests__/support';
import { fillFields, pressButton } from '@/__tests__/support/forms';
import { ChangePasswordScreen } from '@/app/account/ChangePasswordScreen';

it('sends both passwords and goes back', async () => {
  api.on('PUT /me/password', null);
  const { getCurrentRoute } = await renderScreen(ChangePasswordScreen, { member: testMember });

  await fillFields({
    'Current password': 'correct horse',
    'New password': 'battery staple',
    'Repeat new password': 'battery staple',
  });
  await pressButton('Save password');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(api.getRequests()[0].body).toEqual({
    currentPassword: 'correct horse',
    newPassword: 'battery staple',
  });
});

it('tells a linked member that the old passwords will stop working', async () => {
  await renderScreen(ChangePasswordScreen, { member: { ...testMember, legacySource: 'telegram' } });

  expect(screen.getByText(/passwords will stop working/)).toBeOnTheScreen();
});
