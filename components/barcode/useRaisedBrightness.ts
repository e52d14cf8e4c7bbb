import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from '@/lib/device/appState';
import { useServices } from '@/lib/services/servicesContext';

/** Keeps the screen bright for a scanner while the calling component is what the user sees. */
export function useRaisedBrightness(): void {
  const { screenBrightness } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    screenBrightness.raise();
    return () => screenBrightness.restore();
  }, [isFocused, isForeground, screenBrightness]);
}
