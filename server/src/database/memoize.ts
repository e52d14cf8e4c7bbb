import type { Database, Queryable } from './client.ts';

/**
 * Calls `createValue` once per pool or transaction. Frequent lookups keep their prepared query this
 * way, because building a Drizzle query costs about as much CPU time as sending it.
 */
export function memoizeByDatabase<Value, Key extends Queryable = Database>(
  createValue: (database: Key) => Value,
) {
  const values = new WeakMap<Key, Value>();
  return function getValue(database: Key): Value {
    const value = values.get(database) ?? createValue(database);
    values.set(database, value);
    return value;
  };
}
