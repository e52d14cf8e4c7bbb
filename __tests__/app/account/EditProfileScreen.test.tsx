import { screen, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderScreen, testMember } from '@/__tests__/support';
import { fillFields, pressButton } from '@/__tests__/support/forms';
import { EditProfileScreen } from '@/app/account/EditProfileScreen';
import { useAuthStore } from '@/lib/auth/authStore';

it('saves the profile and goes back', async () => {
  api.on('PATCH /me', { ...testMember, name: 'Ayşe Demir' });
  const { getCurrentRoute } = await renderScreen(EditProfileScreen, { member: testMember });

  await fillFields({ 'Full name': 'Ayşe Demir' });
  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(api.getRequests()[0].body).toEqual({ name: 'Ayşe Demir', phone: testMember.phone });
  expect(useAuthStore.getState().user?.name).toBe('Ayşe Demir');
});

it('keeps the typed name when saving fails', async () => {
  api.on('PATCH /me', createProblem(500, 'internal_error', { detail: 'Not saved.' }));
  await renderScreen(EditProfileScreen, { member: testMember });

  await fillFields({ 'Full name': 'Ayşe Demir' });
  await pressButton('Save');

  await screen.findByText('Not saved.');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ayşe Demir');
});
