import { useIsRestoring } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { restoreSession } from '@/lib/auth/session';
import { useDraftStore } from '@/lib/drafts/draftStore';
import { restorePickups } from '@/lib/lockers/pickupStore';
import { restoreAttempt } from '@/lib/payments/attemptStore';
import { useServices } from '@/lib/services/servicesContext';
import { useSettingsStore } from '@/lib/settings/settingsStore';
import { fontAssets } from '@/theme/fontAssets';

/** Loads what the first screen depends on, behind the splash screen. Returns whether it is done. */
export function useStartup(): boolean {
  const services = useServices();
  // Without the persisted query cache, the first frame would be a skeleton.
  const isRestoringCache = useIsRestoring();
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
  return isReady && !isRestoringCache;
}
