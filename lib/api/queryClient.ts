import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { createCachePersister } from './cachePersister';
import { NetworkError } from './errors';

const STALE_TIME_MS = 15_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A network failure marks the app offline, so this retry waits for the connection.
        retry: (failureCount, error) => error instanceof NetworkError && failureCount < 1,
        retryDelay: 0,
      },
      // An action either happens now or fails visibly; it is never queued for later.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Spread into a query that must be readable offline. Never use it for a secret. */
export const offlineQueryOptions = { meta: { isPersisted: true }, gcTime: Infinity };

/** Spread into a mutation that sends a password, which the cache would otherwise hold for minutes. */
export const passwordMutationOptions = { gcTime: 0 };

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createCachePersister(),
  // Change it when the shape of a persisted response changes.
  buster: '1',
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.meta?.isPersisted === true && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};
