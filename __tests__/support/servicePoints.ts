import { act, screen } from '@testing-library/react-native';

import type { ServicePoint } from '@/lib/api/servicePoints';
import type { Permission } from '@/lib/services/AppServices';
import type { Coordinates, LocationProvider, MapViewProps } from '@/lib/services/mapServices';

export const USER_POSITION = { lat: 40.9808, lng: 29.0236 };

export const modaLocker: ServicePoint = {
  id: 'L-MODA',
  type: 'locker',
  name: 'Moda',
  address: 'Caferağa Mah., Moda Cad. 42, 34710 Kadıköy, İstanbul',
  lat: 40.9857,
  lng: 29.0262,
  hours: 'Open 24 hours',
  openingHours: [
    { weekdays: [1, 2, 3, 4, 5, 6, 7], periods: [{ opensAt: '00:00', closesAt: '24:00' }] },
  ],
};

export const bahariyeBranch: ServicePoint = {
  id: 'B-BAHARIYE',
  type: 'branch',
  name: 'Bahariye',
  address: 'Caferağa Mah., General Asım Gündüz Cad. 61, 34710 Kadıköy, İstanbul',
  lat: 40.9868,
  lng: 29.0306,
  hours: 'Mon–Fri 08:30–12:30, 13:30–17:00',
  openingHours: [
    {
      weekdays: [1, 2, 3, 4, 5],
      periods: [
        { opensAt: '08:30', closesAt: '12:30' },
        { opensAt: '13:30', closesAt: '17:00' },
      ],
    },
  ],
};

/** The permission is undetermined until the prompt gives `answer`. */
export function createPromptingLocationProvider(answer: Permission): LocationProvider {
  let permission: Permission = 'undetermined';
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => (permission = answer)),
    getPosition: jest.fn().mockResolvedValue(USER_POSITION),
  };
}

export function getMapProps(): MapViewProps {
  return screen.getByTestId('map').props as MapViewProps;
}

export function findMarker(label: string) {
  return getMapProps().markers.find((marker) => marker.label === label);
}

export function pressMarker(label: string) {
  return act(async () => findMarker(label)?.onPress?.());
}

/** The permission is granted, and the position arrives only with `resolvePosition`. */
export function createDeferredLocationProvider() {
  let resolve: (position: Coordinates) => void;
  const position = new Promise<Coordinates>((resolvePromise) => (resolve = resolvePromise));
  const locationProvider: LocationProvider = {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getPosition: () => position,
  };
  return { locationProvider, resolvePosition: () => act(async () => resolve(USER_POSITION)) };
}
