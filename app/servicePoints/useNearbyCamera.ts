import { useState } from 'react';

import { CITY_SPAN, createBounds, getLongitudeSpan, STREET_SPAN } from '@/lib/servicePoints/bounds';
import type { Bounds, Coordinates } from '@/lib/services/mapServices';

import type { SearchOrigin } from './useSearchOrigin';

/** Predicts `bounds`, so that the markers and the list load while the camera is still moving. */
function createCamera(centre: Coordinates, longitudeSpan: number) {
  return {
    focus: createBounds(centre, longitudeSpan),
    bounds: createBounds(centre, longitudeSpan, longitudeSpan),
  };
}

function createOriginCamera({ position, provinceName }: SearchOrigin) {
  return createCamera(position, provinceName ? CITY_SPAN : STREET_SPAN);
}

/** What the map should show (`focus`) and what it shows after the user's gestures (`bounds`). */
export function useNearbyCamera(origin: SearchOrigin, isFollowingOrigin: boolean) {
  const [camera, setCamera] = useState(() => createOriginCamera(origin));

  // The first position arrives after the first render. Later ones do not move the camera.
  const [provinceName, setProvinceName] = useState(origin.provinceName);
  if (provinceName !== origin.provinceName) {
    setProvinceName(origin.provinceName);
    if (isFollowingOrigin) setCamera(createOriginCamera(origin));
  }

  return {
    ...camera,
    setFocus: (focus: Bounds) => setCamera((current) => ({ ...current, focus })),
    setBounds: (bounds: Bounds) => setCamera((current) => ({ ...current, bounds })),
    /** Keeps the zoom level unless `longitudeSpan` is given. */
    centreOn: (centre: Coordinates, longitudeSpan?: number) =>
      setCamera(createCamera(centre, longitudeSpan ?? getLongitudeSpan(camera.bounds))),
  };
}
