import * as Location from 'expo-location';

import type { LocationProvider } from '@/lib/services/mapServices';

import { toPermission } from './permissions';

const RECENT_FIX = { maxAge: 60_000, requiredAccuracy: 150 };

export const locationProvider: LocationProvider = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // The position is also refreshed without a user action, which must not open a dialog.
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
