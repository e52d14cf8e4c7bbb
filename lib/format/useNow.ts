import { useEffect, useState } from 'react';

import { useIsForeground } from '@/lib/device/appState';

const INTERVAL_MS = 30_000;
const PRECISION_MS = 1000;

/**
 * Epoch milliseconds, updated twice a minute, when the app returns to the foreground, and at
 * `deadline`, an ISO 8601 instant.
 */
export function useNow(deadline?: string | null): number {
  const isForeground = useIsForeground();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!isForeground) return;
    // Keeping a recent value avoids a second render of every component that has just mounted.
    const updateNow = () =>
      setNow((previous) =>
        Math.abs(Date.now() - previous) < PRECISION_MS ? previous : Date.now(),
      );
    updateNow();
    const timer = setInterval(updateNow, INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);

  useEffect(() => {
    const deadlineMs = deadline ? Date.parse(deadline) : 0;
    if (deadlineMs <= now) return;
    // One long timeout would miss the deadline if the phone's clock changed meanwhile.
    const timer = setInterval(() => {
      if (Date.now() >= deadlineMs) setNow(Date.now());
    }, PRECISION_MS);
    return () => clearInterval(timer);
  }, [deadline, now]);

  return now;
}
