import { addHours } from 'date-fns';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { defineJob, enqueueJob } from '../../src/jobs/job.ts';
import { startJobWorker } from '../../src/jobs/worker.ts';
import { purgeFailedJobsJob, unlockAbandonedJobsJob } from '../../src/modules/operations/jobs.ts';
import { listQueuedJobs } from '../support/jobs.ts';
import { startTestServer } from '../support/testServer.ts';

const handleId = vi.fn<(id: number) => Promise<void>>();
const testJob = defineJob('testJob', z.object({ id: z.int() }), (_, { id }) => handleId(id));

const server = await startTestServer({ extraModules: [{ jobs: [testJob] }] });
const { database } = server;

const POLL_OPTIONS = { timeout: 20_000 };

beforeEach(() => void handleId.mockReset());

async function startWorkerForTest() {
  const worker = await startJobWorker({ ...server.dependencies, modules: [{ jobs: [testJob] }] });
  onTestFinished(() => worker.stop());
}

describe('enqueueJob', () => {
  it('leaves no job when the transaction rolls back', async () => {
    const rollback = database.transaction(async (transaction) => {
      await enqueueJob(transaction, testJob, { id: 1 });
      transaction.rollback();
    });
    await expect(rollback).rejects.toThrow('Rollback');

    await server.runDueJobs();

    expect(handleId).not.toHaveBeenCalled();
  });

  it('delays a job until runAt', async () => {
    await enqueueJob(database, testJob, { id: 1 }, { runAt: addHours(server.clock.now(), 1) });
    await enqueueJob(database, testJob, { id: 2 }, { runAt: addHours(server.clock.now(), 2) });

    server.clock.advance({ hours: 1 });
    await server.runDueJobs();

    expect(handleId.mock.calls).toEqual([[1]]);
  });

  it('replaces a waiting job that has the same key', async () => {
    await enqueueJob(database, testJob, { id: 1 }, { jobKey: 'key' });
    await enqueueJob(database, testJob, { id: 2 }, { jobKey: 'key' });

    await server.runDueJobs();

    expect(handleId.mock.calls).toEqual([[2]]);
  });
});

it('purges a job a week after its last attempt failed', async () => {
  for (const [id, age] of ['8 days', '6 days'].entries()) {
    await enqueueJob(database, testJob, { id });
    await database.execute(sql`
      update graphile_worker._private_jobs
      set attempts = max_attempts, run_at = now() - ${age}::interval
      where attempts = 0`);
  }

  await purgeFailedJobsJob.run(server.dependencies);

  expect(await listQueuedJobs(server.dependencies)).toMatchObject([{ payload: { id: 1 } }]);
});

describe('the worker', () => {
  it('retries a job that fails', async () => {
    handleId.mockRejectedValueOnce(new Error('The first attempt failed'));
    await startWorkerForTest();

    await enqueueJob(database, testJob, { id: 1 });

    await expect.poll(() => handleId.mock.calls, POLL_OPTIONS).toEqual([[1], [1]]);
  });

  it('continues after the database drops its connections', async () => {
    await startWorkerForTest();
    await database.execute(sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);

    await enqueueJob(database, testJob, { id: 1 });

    await expect.poll(() => handleId.mock.calls, POLL_OPTIONS).toEqual([[1]]);
  });

  it('resumes a job that a killed process held, and leaves a running one alone', async () => {
    for (const [id, lockAge] of ['4 minutes', '1 minute'].entries()) {
      await enqueueJob(database, testJob, { id });
      await database.execute(sql`
        update graphile_worker._private_jobs
        set locked_by = ${`worker-${id}`}, locked_at = now() - ${lockAge}::interval
        where locked_by is null`);
    }

    await unlockAbandonedJobsJob.run(server.dependencies);
    await startWorkerForTest();

    await expect.poll(() => handleId.mock.calls, POLL_OPTIONS).toEqual([[0]]);
  });
});
