import { DrizzleQueryError } from 'drizzle-orm';

const OUTAGE_CODES = new Set([
  '53300', // too_many_connections
  '57P01', // admin_shutdown
  '57P02', // crash_shutdown
  '57P03', // cannot_connect_now
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'EPIPE',
  'ETIMEDOUT',
]);

// pg gives these errors no code.
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Drizzle's wrapper lists the query's parameters, which can be secrets; its cause does not. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Whether PostgreSQL is down or overloaded, so that the same request can succeed later. */
export function isDatabaseUnavailable(thrown: unknown): boolean {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) return false;
  if ('code' in error) return OUTAGE_CODES.has(String(error.code));
  return OUTAGE_MESSAGE_PATTERN.test(error.message);
}
