import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsForeground } from '@/lib/device/appState';
import { i18n } from '@/lib/i18n/i18n';

/** Refetches when the app returns to the foreground, and when the language changes. */
export function useQuerySync(): void {
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => {
    // Query keys leave the language out, so that cached lists stay readable offline after a switch.
    const refetchAll = () => void queryClient.invalidateQueries();
    i18n.on('languageChanged', refetchAll);
    return () => i18n.off('languageChanged', refetchAll);
  }, [queryClient]);
}
