import { useProfileRefresh } from '@/lib/api/account';
import { useQuerySync } from '@/lib/api/useQuerySync';
import { useSettingsUpload } from '@/lib/auth/memberSettings';
import { useConnectivityMonitor } from '@/lib/connectivity/useConnectivityMonitor';
import { useLockerReminders } from '@/lib/lockers/useLockerReminders';
import { useLiveUpdates } from '@/lib/realtime/useLiveUpdates';

import { useResetOnAccountSwitch } from './navigation/useResetOnAccountSwitch';
import { useResumePayment } from './payments/useResumePayment';

/** Runs the work that goes on behind every screen. Renders nothing. */
export function AppEffects() {
  useConnectivityMonitor();
  useLiveUpdates();
  useLockerReminders();
  useProfileRefresh();
  useQuerySync();
  useSettingsUpload();
  useResetOnAccountSwitch();
  useResumePayment();
  return null;
}
