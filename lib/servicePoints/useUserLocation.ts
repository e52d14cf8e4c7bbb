import { useMutation, useQuery } from '@tanstack/react-query';

import type { Coordinates, LocationProvider } from '@/lib/services/mapServices';
import { useServices } from '@/lib/services/servicesContext';

const POSITION_TIMEOUT_MS = 10_000;

export type LocationFailure = 'denied' | 'unavailable';
type Reading = { position?: Coordinates; failure?: LocationFailure };

function readPosition(locationProvider: LocationProvider): Promise<Reading> {
  return new Promise((resolve) => {
    const fail = () => resolve({ failure: 'unavailable' });
    // Indoors, a phone can wait for a fix indefinitely.
    const timer = setTimeout(fail, POSITION_TIMEOUT_MS);
    void locationProvider
      .getPosition()
      .then((position) => resolve({ position }), fail)
      .finally(() => clearTimeout(timer));
  });
}

async function readLocation(locationProvider: LocationProvider): Promise<Reading> {
  const permission = await locationProvider.getPermission();
  if (permission === 'granted') return readPosition(locationProvider);
  return permission === 'denied' ? { failure: 'denied' } : {};
}

/**
 * The user's position if they have already allowed it, reread when the app returns to the
 * foreground. Only `locate` shows the system's permission prompt.
 */
export function useUserLocation() {
  const { locationProvider } = useServices();
  const query = useQuery({
    queryKey: ['userLocation'],
    queryFn: () => readLocation(locationProvider),
    networkMode: 'always',
    staleTime: 0,
  });
  const request = useMutation({
    async mutationFn(): Promise<Reading> {
      if ((await locationProvider.requestPermission()) !== 'granted') {
        void query.refetch();
        return { failure: 'denied' };
      }
      return (await query.refetch()).data ?? { failure: 'unavailable' };
    },
  });

  return { ...query.data, isLocating: request.isPending, locate: request.mutateAsync };
}
