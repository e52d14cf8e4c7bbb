import { useState } from 'react';

import { useUserLocation, type LocationFailure } from '@/lib/servicePoints/useUserLocation';
import type { Coordinates } from '@/lib/services/mapServices';

export type RouteStart = Coordinates &
  ({ source: 'location' | 'map' } | { source: 'province'; name: string });

type Prompt = 'options' | 'province' | 'map';

/** A route's start: the user's location, or a point that they choose when there is none. */
export function useRoutePlan(onStartChange?: (start: RouteStart) => void) {
  const location = useUserLocation();
  const [start, setStart] = useState<RouteStart>();
  const [prompt, setPrompt] = useState<Prompt>();
  const [failure, setFailure] = useState<LocationFailure>();

  function chooseStart(chosenStart: RouteStart) {
    setStart(chosenStart);
    setPrompt(undefined);
    onStartChange?.(chosenStart);
  }

  return {
    /** `undefined` until a route is drawn. */
    start,
    /** How the app is asking for a start point, if it is. */
    prompt,
    failure,
    userPosition: location.position,
    isLocating: location.isLocating,
    setPrompt,
    chooseStart,
    async startFromLocation() {
      const reading = await location.locate();
      setFailure(reading.failure);
      if (reading.position) chooseStart({ ...reading.position, source: 'location' });
      else setPrompt('options');
    },
    clear() {
      setStart(undefined);
      setPrompt(undefined);
    },
  };
}

export type RoutePlan = ReturnType<typeof useRoutePlan>;
