import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLockerParcels } from '@/lib/api/lockerParcels';
import { useFormat } from '@/lib/format/useFormat';
import { useServices } from '@/lib/services/servicesContext';

import { listReadyParcels } from './expiry';

const REMINDER_LEAD_MS = 24 * 3_600_000;
const PERMISSION_QUERY_KEY = ['reminderPermission'];

/** A query, so that it is read again when the user returns from system settings. */
export function useReminderPermission() {
  const { reminderScheduler } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: reminderScheduler.getPermission,
    networkMode: 'always',
    staleTime: 0,
  });
  const requestPermission = async () => {
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await reminderScheduler.requestPermission());
  };
  return { permission, requestPermission };
}

/** Keeps the member's parcels loaded, with one local reminder for each that is ready. */
export function useLockerReminders(): void {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { reminderScheduler } = useServices();
  const { permission } = useReminderPermission();
  const { data: parcels } = useLockerParcels();

  useEffect(() => {
    if (!parcels || permission !== 'granted') return;
    const reminders = listReadyParcels(parcels, Date.now() + REMINDER_LEAD_MS).map(
      ({ locker, expiresAt }) => ({
        time: Date.parse(expiresAt) - REMINDER_LEAD_MS,
        title: t('lockers.reminderTitle'),
        body: t('lockers.reminderBody', { name: locker.name, time: formatTime(expiresAt) }),
      }),
    );
    void reminderScheduler.replaceReminders(reminders);
  }, [formatTime, parcels, permission, reminderScheduler, t]);
}
