import { useState } from 'react';

/**
 * Whether a query has answered, failed or paused offline. It stays `true` when a paused query
 * resumes, so that a form that waited for it is not unmounted when the connection returns.
 */
export function useHasSettled(query: { isFetched: boolean; isPaused: boolean }): boolean {
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && (query.isFetched || query.isPaused)) setHasSettled(true);
  return hasSettled;
}
