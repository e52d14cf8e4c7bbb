import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createTestQueryClient } from '@/__tests__/support';
import { createCachePersister } from '@/lib/api/cachePersister';
import { offlineQueryOptions, persistOptions } from '@/lib/api/queryClient';

async function createSavedCache() {
  const queryClient = createTestQueryClient();
  const options = { ...persistOptions, queryClient, persister: createCachePersister() };
  const saveCache = () => persistQueryClientSave(options);
  queryClient.setQueryDefaults(['archive'], offlineQueryOptions);
  queryClient.setQueryData(['archive'], ['first entry']);
  await saveCache();
  return { queryClient, saveCache };
}

describe('createCachePersister', () => {
  it('skips the write when only an unpersisted query changed', async () => {
    const { queryClient, saveCache } = await createSavedCache();

    queryClient.setQueryData(['servicePoints'], []);
    await saveCache();

    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  });

  it('writes the new data of a persisted query', async () => {
    const { queryClient, saveCache } = await createSavedCache();

    queryClient.setQueryData(['archive'], ['second entry']);
    await saveCache();

    expect(await AsyncStorage.getItem('queryCache')).toContain('second entry');
  });

  it('erases the data of a removed query', async () => {
    const { queryClient, saveCache } = await createSavedCache();

    queryClient.removeQueries({ queryKey: ['archive'] });
    await saveCache();

    expect(await AsyncStorage.getItem('queryCache')).not.toContain('first entry');
  });
});
