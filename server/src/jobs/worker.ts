import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, parseCronItems, run, type TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import { unwrapQueryError } from '../database/errors.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Stoppable } from '../lifecycle.ts';

const CONCURRENCY = 8;
/** Ahead of the default of 0, so that a backlog of mail does not delay the payment sweeps. */
const RECURRING_JOB_PRIORITY = -1;
const RESTART_DELAY_MS = 2000;

/** Drops graphile-worker's metadata, which includes payloads and whole error objects. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === 'error') logger.error(message);
    else if (level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}

function startRunner(dependencies: Dependencies) {
  const { config, logger, modules } = dependencies;
  const jobs = modules.flatMap((module) => module.jobs ?? []);
  const recurringJobs = modules.flatMap((module) => module.recurringJobs ?? []);

  const taskList: TaskList = {};
  for (const job of [...jobs, ...recurringJobs]) {
    taskList[job.name] = (payload) =>
      job.run(dependencies, payload).catch((error: unknown) => {
        // graphile-worker stores and logs the message.
        throw unwrapQueryError(error);
      });
  }

  return run({
    connectionString: config.databaseUrl,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList,
    parsedCronItems: parseCronItems(
      recurringJobs.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        // The next occurrence is the retry, and the key keeps occurrences from piling up.
        options: { maxAttempts: 1, jobKey: name, priority: RECURRING_JOB_PRIORITY },
      })),
    ),
  });
}

/** graphile-worker's runner exits when a database outage outlasts its retries; this restarts it. */
export async function startJobWorker(dependencies: Dependencies): Promise<Stoppable> {
  const logFailure = (error: unknown) => dependencies.logger.error({ error }, 'Job worker failed');
  let runner: Awaited<ReturnType<typeof startRunner>> | void = await startRunner(dependencies);
  let isStopping = false;

  async function restartAfterExit() {
    while (!isStopping) {
      await runner?.promise.catch(logFailure);
      runner = undefined;
      await sleep(RESTART_DELAY_MS, undefined, { ref: false });
      if (!isStopping) runner = await startRunner(dependencies).catch(logFailure);
    }
  }
  void restartAfterExit();

  return {
    async stop() {
      isStopping = true;
      await runner?.stop();
    },
  };
}
