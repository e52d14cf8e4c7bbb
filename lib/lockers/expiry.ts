import type { TFunction } from 'i18next';

import type { LockerParcel } from '@/lib/api/lockerParcels';

const MINUTE_MS = 60_000;

export type ReadyParcel = LockerParcel & { expiresAt: string };

export function isReady(parcel: LockerParcel, now: number): parcel is ReadyParcel {
  return parcel.status === 'ready' && Date.parse(parcel.expiresAt ?? '') > now;
}

/** The status at `now`: a parcel expires on time even while the server cannot be reached. */
export function getCurrentStatus(parcel: LockerParcel, now: number): LockerParcel['status'] {
  return parcel.status === 'ready' && !isReady(parcel, now) ? 'expired_returned' : parcel.status;
}

/** The parcels that can be collected at `now`, the most urgent first. */
export function listReadyParcels(parcels: LockerParcel[], now: number): ReadyParcel[] {
  return parcels
    .filter((parcel) => isReady(parcel, now))
    .sort((first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt));
}

/** "1 day 4 h left", "3 days left", "3 h 20 min left" or "5 min left". */
export function formatTimeLeft(t: TFunction, expiresAt: string, now: number): string {
  const totalMinutes = Math.max(1, Math.floor((Date.parse(expiresAt) - now) / MINUTE_MS));
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  if (days > 0) {
    return t(hours > 0 ? 'lockers.daysLeft' : 'lockers.wholeDaysLeft', { count: days, hours });
  }
  if (hours > 0) {
    return t(minutes > 0 ? 'lockers.hoursLeft' : 'lockers.wholeHoursLeft', { hours, minutes });
  }
  return t('lockers.minutesLeft', { minutes });
}
