import * as Location from 'expo-location';

import { locationProvider } from '@/lib/device/locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const createFix = (latitude: number) =>
  ({ coords: { latitude, longitude: 29 } }) as Location.LocationObject;

it.each(['granted', 'denied', 'undetermined'])('reports the permission %s', async (status) => {
  const response = { status, granted: status === 'granted' } as Location.LocationPermissionResponse;
  location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await locationProvider.getPermission()).toBe(status);
});

it('uses a recent fix without waiting for a new one', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(createFix(41));

  expect(await locationProvider.getPosition()).toEqual({ lat: 41, lng: 29 });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('waits for a new fix when there is no recent one', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue(createFix(40));

  expect(await locationProvider.getPosition()).toEqual({ lat: 40, lng: 29 });
});
