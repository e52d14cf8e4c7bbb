import { useEffect, useState } from 'react';

import { useIsForeground } from '@/lib/device/appState';

/** Epoch milliseconds, updated every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs: number): number {
  const isForeground = useIsForeground();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isForeground) return;
    const updateNow = () => setNow(Date.now());
    updateNow();
    const timer = setInterval(updateNow, intervalMs);
    return () => clearInterval(timer);
  }, [isForeground, intervalMs]);
  return now;
}
