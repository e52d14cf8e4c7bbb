import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';

const CASING = 'snake_case';
const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = ReturnType<typeof createDatabase>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(config: Config, logger: Logger) {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a dropped connection (idle or checked out) ends the process.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const database = drizzle({ client: pool, casing: CASING });
  // Drizzle's own method never releases a connection on which BEGIN failed, so each database
  // restart would shrink the pool for good.
  database.transaction = async (runStatements, options) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: CASING }).transaction(runStatements, options);
    } finally {
      client.release();
    }
  };
  return database;
}

/** Opens a connection outside the pool, for session state such as LISTEN or an advisory lock. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection also rejects the pending query and emits `end`, which callers handle.
  client.on('error', () => {});
  try {
    await client.connect();
  } catch (error) {
    // A host with several addresses fails with one error for each and an empty message.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`, { cause: error });
  }
  return client;
}

/** For a statement that always returns a row, such as `insert … returning`. */
export function getFirstRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected the statement to return a row');
  return row;
}
