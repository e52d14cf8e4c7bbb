import { useState } from 'react';

import { CITY_SPAN, createBounds, getLongitudeSpan, STREET_SPAN } from '@/lib/servicePoints/bounds';
import type { Coordinates } from '@/lib/services/mapServices';

import type { SearchOrigin } from './useSearchOrigin';

function getOriginBounds({ position, provinceName }: SearchOrigin) {
  return createBounds(position, provinceName ? CITY_SPAN : STREET_SPAN);
}

/** What the map should show (`focus`) and what it shows after the user's gestures (`bounds`). */
export function useNearbyCamera(origin: SearchOrigin, isFollowingOrigin: boolean) {
  const [focus, setFocus] = useState(() => getOriginBounds(origin));
  const [bounds, setBounds] = useState(focus);

  // The first position arrives after the first render. Later ones do not move the camera.
  const [provinceName, setProvinceName] = useState(origin.provinceName);
  if (provinceName !== origin.provinceName) {
    setProvinceName(origin.provinceName);
    if (isFollowingOrigin) setFocus(getOriginBounds(origin));
  }

  return {
    focus,
    bounds,
    setFocus,
    setBounds,
    /** Keeps the zoom level unless `longitudeSpan` is given. */
    centreOn: (position: Coordinates, longitudeSpan = getLongitudeSpan(bounds)) =>
      setFocus(createBounds(position, longitudeSpan)),
  };
}
