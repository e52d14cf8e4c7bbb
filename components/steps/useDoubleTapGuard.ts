import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Every step has its primary button in the same position, so the second tap of a double tap would
 * skip a step or submit an unread review.
 */
export function useDoubleTapGuard() {
  const lastTapTime = useRef(-Infinity);
  return {
    recordTap() {
      lastTapTime.current = performance.now();
    },
    isSecondTap: () => performance.now() - lastTapTime.current < DOUBLE_TAP_INTERVAL_MS,
  };
}
