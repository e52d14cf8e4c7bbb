import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

const PERSIST_THROTTLE_MS = 250;

function getRevision({ clientState }: PersistedClient): string {
  return clientState.queries
    .map(({ queryHash, state }) => [queryHash, state.dataUpdateCount, state.isInvalidated])
    .join();
}

/**
 * TanStack Query saves on every event of every query, such as each pan of the map. This persister
 * serializes the cache only when a persisted query has changed.
 */
export function createCachePersister(): Persister {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queryCache',
    throttleTime: PERSIST_THROTTLE_MS,
  });
  let savedRevision: string | undefined;

  return {
    restoreClient: persister.restoreClient,
    persistClient(client) {
      const revision = getRevision(client);
      if (revision === savedRevision) return;
      savedRevision = revision;
      return persister.persistClient(client);
    },
    removeClient() {
      savedRevision = undefined;
      return persister.removeClient();
    },
  };
}
