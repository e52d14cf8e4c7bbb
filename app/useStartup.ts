import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { restoreSession } from '@/lib/auth/session';
import { useDraftStore } from '@/lib/drafts/draftStore';
import { restorePickups } from '@/lib/lockers/pickupStore';
import { restoreAttempt } from '@/lib/payments/attemptStore';
import type { AppServices } from '@/lib/services/AppServices';
import { useSettingsStore } from '@/lib/settings/settingsStore';
import { fontAssets } from '@/theme/fontAssets';

/** Loads what the first screen depends on, behind the splash screen. Returns whether it is done. */
export function useStartup(services: AppServices): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    // A step that fails leaves its default (system font, phone's language, signed out) in place.
    void Promise.allSettled([
      loadFonts(fontAssets),
      useSettingsStore.persist.rehydrate(),
      useDraftStore.persist.rehydrate(),
      restoreSession(services).then(() =>
        Promise.all([restoreAttempt(services), restorePickups(services)]),
      ),
    ]).then(() => setIsReady(true));
  }, [services]);
  return isReady;
}
