import type { Database } from '../../database/client.ts';
import { memoizeByDatabase } from '../../database/memoize.ts';
import { postalCodeRevision } from './tables.ts';

const getRevisionQuery = memoizeByDatabase((database) =>
  database.select().from(postalCodeRevision).prepare('get_postal_code_revision'),
);

/**
 * Keeps values that were read from the postal code list in this process until the next import, by
 * any process. Concurrent calls for one `key` share one `read`.
 */
export function createRevisionCache<Value>() {
  const entries = new Map<string, { revisionId?: string; value: Promise<Value> }>();

  return async function getCachedValue(
    database: Database,
    key: string,
    read: () => Promise<Value>,
  ): Promise<Value> {
    const [revision] = await getRevisionQuery(database).execute();
    const entry = entries.get(key);
    if (entry && entry.revisionId === revision?.id) return entry.value;

    const value = read();
    entries.set(key, { revisionId: revision?.id, value });
    value.catch(() => entries.delete(key));
    return value;
  };
}
