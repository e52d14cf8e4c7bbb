import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type DestinationStream, type Logger } from 'pino';
import { unwrapQueryError } from './database/errors.ts';

// While standard output is blocked, further lines are dropped.
const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;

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

/** Saves a system call per request. A line waits at most a second, and is flushed at exit. */
function createBufferedOutput(): DestinationStream {
  return destination({
    sync: false,
    minLength: 8192,
    periodicFlush: 1000,
    maxLength: MAX_BUFFERED_BYTES,
  });
}

/** Log errors as `logger.error({ error }, 'What failed')`. */
export function createLogger(level: string, output = createBufferedOutput()): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, output);
}
