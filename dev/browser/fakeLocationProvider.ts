import type { Permission } from '@/lib/services/AppServices';
import type { LocationProvider } from '@/lib/services/mapServices';

/** Set it to `denied` in localStorage to see the denied state. */
const PERMISSION_KEY = 'preview.locationPermission';
/** In Kadıköy, a short walk from the sample locker. */
const POSITION = { lat: 40.9808, lng: 29.0236 };

function readPermission(): Permission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

export function resetLocationPermission(): void {
  if (readPermission() === 'denied') localStorage.setItem(PERMISSION_KEY, 'granted');
}

export const fakeLocationProvider: LocationProvider = {
  getPermission: () => Promise.resolve(readPermission()),
  requestPermission() {
    if (readPermission() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
    return Promise.resolve(readPermission());
  },
  getPosition: () => Promise.resolve(POSITION),
};
