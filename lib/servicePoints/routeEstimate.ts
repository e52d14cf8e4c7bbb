import { getDistance } from 'geolib';
import { Platform } from 'react-native';

import type { Coordinates } from '@/lib/services/mapServices';

const MAX_WALKING_METRES = 2000;
const SPEEDS_KM_PER_HOUR = { walking: 4.5, driving: 45 };

export type TravelMode = keyof typeof SPEEDS_KM_PER_HOUR;
export type RouteEstimate = { metres: number; minutes: number; mode: TravelMode };

/** The straight line at a fixed speed. */
export function estimateRoute(start: Coordinates, end: Coordinates): RouteEstimate {
  const metres = getDistance(start, end);
  const mode = metres <= MAX_WALKING_METRES ? 'walking' : 'driving';
  const minutes = Math.max(1, Math.round((metres / 1000 / SPEEDS_KM_PER_HOUR[mode]) * 60));
  return { metres, minutes, mode };
}

const formatPosition = ({ lat, lng }: Coordinates) => `${lat},${lng}`;

/** Opens on any phone or computer, and starts from the recipient's own location. */
export function getDirectionsUrl(destination: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${formatPosition(destination)}`;
}

/** Opens the phone's maps app. Without `start` it begins at the current location. */
export function getMapsAppUrl(destination: Coordinates, mode?: TravelMode, start?: Coordinates) {
  const parameters =
    Platform.OS === 'ios'
      ? [
          `https://maps.apple.com/?daddr=${formatPosition(destination)}`,
          start && `saddr=${formatPosition(start)}`,
          mode && `dirflg=${mode === 'walking' ? 'w' : 'd'}`,
        ]
      : [
          getDirectionsUrl(destination),
          start && `origin=${formatPosition(start)}`,
          mode && `travelmode=${mode}`,
        ];
  return parameters.filter(Boolean).join('&');
}
