import type { Database } from './client.ts';
import { memoizeByDatabase } from './memoize.ts';

type Revision = string | number | null | undefined;

/**
 * Keeps values in this process for as long as `getRevision` returns the same result, so that a
 * write by any process invalidates them. Concurrent calls for one `key` share one `loadValue`.
 */
export function createRevisionCache<Value>(getRevision: (database: Database) => Promise<Revision>) {
  const getEntries = memoizeByDatabase(
    () => new Map<string, { revision: Revision; value: Promise<Value> }>(),
  );

  return async function getCachedValue(
    database: Database,
    key: string,
    loadValue: () => Promise<Value>,
  ): Promise<Value> {
    const revision = await getRevision(database);
    const entries = getEntries(database);
    const entry = entries.get(key);
    if (entry && entry.revision === revision) return entry.value;

    const value = loadValue();
    entries.set(key, { revision, value });
    value.catch(() => entries.delete(key));
    return value;
  };
}
