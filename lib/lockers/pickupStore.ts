import { create } from 'zustand';

import { useAuthStore } from '@/lib/auth/authStore';
import type { AppServices } from '@/lib/services/AppServices';

export const PICKUP_STORAGE_KEY = 'lockerPickups';

export type Pickup = { code: string; barcode: string };
type PickupsByTrackingNo = Record<string, Pickup>;

/** The codes of the member's ready parcels. Their only stored copy is in secure storage. */
export const usePickupStore = create<{ pickups: PickupsByTrackingNo }>(() => ({ pickups: {} }));

export async function savePickups({ secureStorage }: AppServices, pickups: PickupsByTrackingNo) {
  const storedValue = JSON.stringify(pickups);
  if (storedValue === JSON.stringify(usePickupStore.getState().pickups)) return;
  usePickupStore.setState({ pickups });
  await secureStorage.setItem(PICKUP_STORAGE_KEY, storedValue);
}

export function clearPickups({ secureStorage }: AppServices): Promise<void> {
  usePickupStore.setState({ pickups: {} });
  return secureStorage.deleteItem(PICKUP_STORAGE_KEY);
}

/** Call after `restoreSession`. */
export async function restorePickups(services: AppServices): Promise<void> {
  // The iOS keychain survives an uninstall.
  if (!useAuthStore.getState().user) return clearPickups(services);
  const storedValue = await services.secureStorage.getItem(PICKUP_STORAGE_KEY);
  if (!storedValue) return;
  usePickupStore.setState({ pickups: JSON.parse(storedValue) as PickupsByTrackingNo });
}
