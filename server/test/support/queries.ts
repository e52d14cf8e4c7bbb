import pg from 'pg';
import { vi } from 'vitest';

/** Counts the SQL statements that `action` causes, including authentication, BEGIN and COMMIT. */
export async function countQueries(action: () => Promise<unknown>): Promise<number> {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await action();
    return querySpy.mock.calls.length;
  } finally {
    querySpy.mockRestore();
  }
}
