import { unwrapQueryError } from './database/errors.ts';
import type { Dependencies } from './dependencies.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface Stoppable {
  stop(): Promise<void>;
}

/** Reports a failed start or command without a stack trace. */
export function exitWithError(thrown: unknown): never {
  const error = unwrapQueryError(thrown);
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

/**
 * graphile-worker does not await the statement that releases a job, so a job that ends during a
 * database outage would end the process. That job stays locked until `unlockAbandonedJobs` runs.
 */
export function logUnhandledRejections({ logger }: Dependencies): void {
  process.on('unhandledRejection', (error) => logger.error({ error }, 'Unhandled rejection'));
}

/** On SIGINT or SIGTERM, lets running requests and jobs finish, then exits. */
export function stopOnSignal({ database, logger }: Dependencies, services: Stoppable[]): void {
  let isStopping = false;

  async function stopServices() {
    // npm forwards a terminal's signal, so the process can receive it twice.
    if (isStopping) return;
    isStopping = true;
    logger.info('Server stopping');
    setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    for (const service of services) await service.stop();
    await database.$client.end();
    process.exit(0);
  }

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void stopServices().catch(exitWithError));
  }
}
