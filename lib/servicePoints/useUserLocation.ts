import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Permission } from '@/lib/services/AppServices';
import type { Coordinates, LocationProvider } from '@/lib/services/mapServices';
import { useServices } from '@/lib/services/servicesContext';

const QUERY_KEY = ['userLocation'];
const POSITION_TIMEOUT_MS = 10_000;

export type LocationFailure = 'denied' | 'unavailable';
type Reading = { position?: Coordinates; failure?: LocationFailure };

function readPosition(locationProvider: LocationProvider): Promise<Reading> {
  return new Promise((resolve) => {
    const resolveUnavailable = () => resolve({ failure: 'unavailable' });
    // Indoors, a phone can wait for a fix indefinitely.
    const timer = setTimeout(resolveUnavailable, POSITION_TIMEOUT_MS);
    void locationProvider
      .getPosition()
      .then((position) => resolve({ position }), resolveUnavailable)
      .finally(() => clearTimeout(timer));
  });
}

async function readLocation(
  locationProvider: LocationProvider,
  permission: Permission,
): Promise<Reading> {
  if (permission === 'granted') return readPosition(locationProvider);
  return permission === 'denied' ? { failure: 'denied' } : {};
}

/**
 * The user's position if they have already allowed it, reread when the app returns to the
 * foreground. Only `locate` shows the system's permission prompt.
 */
export function useUserLocation() {
  const { locationProvider } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => readLocation(locationProvider, await locationProvider.getPermission()),
    networkMode: 'always',
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: async () =>
      readLocation(locationProvider, await locationProvider.requestPermission()),
    async onSuccess(reading) {
      // A read that began before the prompt would overwrite the answer.
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, reading);
    },
  });

  return {
    ...query.data,
    /** The first reading has not finished. */
    isPending: query.isPending,
    isLocating: request.isPending,
    locate: request.mutateAsync,
  };
}
