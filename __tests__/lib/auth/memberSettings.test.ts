import { act, waitFor } from '@testing-library/react-native';

import { api, renderAppHook, setOffline, testMember } from '@/__tests__/support';
import { useAuthStore } from '@/lib/auth/authStore';
import { changeSettings, useSettingsUpload } from '@/lib/auth/memberSettings';

it('saves a change made offline once the connection returns', async () => {
  api.on('PATCH /me', testMember);
  await renderAppHook(useSettingsUpload, { member: testMember, isOffline: true });
  await act(async () => changeSettings({ theme: 'dark' }));

  await setOffline(false);

  await waitFor(() => expect(useAuthStore.getState().hasUnsavedSettings).toBe(false));
  expect(api.getRequests()).toMatchObject([{ body: { language: 'en', theme: 'dark' } }]);
});

it('sends nothing for a guest', async () => {
  await renderAppHook(useSettingsUpload);

  await act(async () => changeSettings({ theme: 'dark' }));

  expect(api.getRequests()).toEqual([]);
});
