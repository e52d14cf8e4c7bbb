import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  CITY_SPAN,
  createBounds,
  getLongitudeSpan,
  STREET_SPAN,
  toViewport,
  updateViewport,
} from '@/lib/servicePoints/bounds';
import type { Bounds, Coordinates } from '@/lib/services/mapServices';

import type { SearchOrigin } from './useSearchOrigin';

/** Predicts `bounds`, so that the markers and the list load while the camera is still moving. */
function createCamera(centre: Coordinates, longitudeSpan: number, mapWidth: number) {
  const bounds = createBounds(centre, longitudeSpan, longitudeSpan);
  return {
    focus: createBounds(centre, longitudeSpan),
    bounds,
    viewport: toViewport(bounds, mapWidth),
  };
}

function createOriginCamera({ position, provinceName }: SearchOrigin, mapWidth: number) {
  return createCamera(position, provinceName ? CITY_SPAN : STREET_SPAN, mapWidth);
}

/**
 * What the map should show (`focus`), what it shows after the user's gestures (`bounds`), and the
 * area whose markers to load (`viewport`).
 */
export function useNearbyCamera(origin: SearchOrigin, isFollowingOrigin: boolean) {
  const { width } = useWindowDimensions();
  const [camera, setCamera] = useState(() => createOriginCamera(origin, width));

  // The first position arrives after the first render. Later ones do not move the camera.
  const [provinceName, setProvinceName] = useState(origin.provinceName);
  if (provinceName !== origin.provinceName) {
    setProvinceName(origin.provinceName);
    if (isFollowingOrigin) setCamera(createOriginCamera(origin, width));
  }

  return {
    ...camera,
    setFocus: (focus: Bounds) => setCamera((current) => ({ ...current, focus })),
    setBounds: (bounds: Bounds) =>
      setCamera(({ focus, viewport }) => ({
        focus,
        bounds,
        viewport: updateViewport(viewport, bounds, width),
      })),
    /** Keeps the zoom level unless `longitudeSpan` is given. */
    centreOn: (centre: Coordinates, longitudeSpan?: number) =>
      setCamera(createCamera(centre, longitudeSpan ?? getLongitudeSpan(camera.bounds), width)),
  };
}
