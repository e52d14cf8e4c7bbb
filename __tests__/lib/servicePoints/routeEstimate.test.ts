import { Platform } from 'react-native';

import { estimateRoute, getMapsAppUrl } from '@/lib/servicePoints/routeEstimate';

const START = { lat: 41, lng: 29 };

it.each([
  [41, { mode: 'walking', minutes: 1 }],
  [41.01, { mode: 'walking', minutes: 15 }],
  [41.1, { mode: 'driving', minutes: 15 }],
])('estimates the route to latitude %s', (lat, expected) => {
  expect(estimateRoute(START, { lat, lng: 29 })).toMatchObject(expected);
});

it('links to the platform’s maps app with the start and the mode', () => {
  expect(getMapsAppUrl({ lat: 40.5, lng: 29.5 }, 'walking', START)).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=40.5,29.5&saddr=41,29&dirflg=w',
      android:
        'https://www.google.com/maps/dir/?api=1&destination=40.5,29.5&origin=41,29&travelmode=walking',
    }),
  );
});
