import { useEffect } from 'react';

import { useUpdateProfile } from '@/lib/api/account';
import { useIsOnline } from '@/lib/connectivity/connectivityStore';
import { useSettingsStore, type Settings } from '@/lib/settings/settingsStore';

import { useAuthStore } from './authStore';

/** Applies `changes` at once. A member's are saved to the account when there is a connection. */
export function changeSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
  if (useAuthStore.getState().user) useAuthStore.setState({ hasUnsavedSettings: true });
}

/** Saves changed settings to the account, for its mail and for the member's next phone. */
export function useSettingsUpload(): void {
  const { language, theme } = useSettingsStore();
  const hasUnsavedSettings = useAuthStore((state) => state.hasUnsavedSettings);
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile();

  useEffect(() => {
    if (!hasUnsavedSettings || !isOnline) return;
    // Only the latest call's `onSuccess` runs, so a change made meanwhile stays unsaved.
    updateProfile(
      { language, theme },
      { onSuccess: () => useAuthStore.setState({ hasUnsavedSettings: false }) },
    );
  }, [hasUnsavedSettings, isOnline, language, theme, updateProfile]);
}
