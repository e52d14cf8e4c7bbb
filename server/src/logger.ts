import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Drizzle's wrapper lists the query's parameters, which can be secrets; its cause does not. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Keeps only these fields, because driver errors also carry row values and connection details. */
function serializeError(thrown: unknown) {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    query: thrown instanceof DrizzleQueryError ? thrown.query : undefined,
    stack: error.stack,
  };
}

/** Log errors as `logger.error({ error }, 'What failed')`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
