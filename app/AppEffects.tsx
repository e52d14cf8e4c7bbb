import { useQuerySync } from '@/lib/api/useQuerySync';
import { useConnectivityMonitor } from '@/lib/connectivity/useConnectivityMonitor';
import { useLiveUpdates } from '@/lib/realtime/useLiveUpdates';

import { useResumePayment } from './payments/useResumePayment';

/** Runs the work that goes on behind every screen. Renders nothing. */
export function AppEffects() {
  useConnectivityMonitor();
  useLiveUpdates();
  useQuerySync();
  useResumePayment();
  return null;
}
