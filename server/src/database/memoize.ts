import type { Database } from './client.ts';

/**
 * Calls `createValue` once per pool. Frequent lookups keep their prepared query this way, because
 * building a Drizzle query costs about as much CPU time as sending it.
 */
export function memoizeByDatabase<Value>(createValue: (database: Database) => Value) {
  const values = new WeakMap<Database, Value>();
  return function getValue(database: Database): Value {
    const value = values.get(database) ?? createValue(database);
    values.set(database, value);
    return value;
  };
}
