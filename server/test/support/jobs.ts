import { sql } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies.ts';
import { enqueueJob } from '../../src/jobs/job.ts';

type QueuedJob = { id: string; name: string; payload: unknown; isDue: boolean };

export async function listQueuedJobs({ database, clock }: Dependencies): Promise<QueuedJob[]> {
  // The public view omits the payload. A job without `runAt` carries its transaction's own time.
  const { rows } = await database.execute<QueuedJob>(sql`
    select id, task_identifier as name, stored.payload,
      jobs.run_at <= ${clock.now()} or jobs.run_at = jobs.updated_at as "isDue"
    from graphile_worker.jobs join graphile_worker._private_jobs as stored using (id)
    order by jobs.run_at, id`);
  return rows;
}

/**
 * Runs the jobs that are due by the test clock, and those that they enqueue. A failing job rejects
 * the call and stays queued, so the next call is its retry.
 */
export async function runDueJobs(dependencies: Dependencies): Promise<void> {
  const { database, modules } = dependencies;
  const queuedJob = (await listQueuedJobs(dependencies)).find((job) => job.isDue);
  if (!queuedJob) return;
  const jobs = modules.flatMap((module) => module.jobs ?? []);
  const job = jobs.find(({ name }) => name === queuedJob.name);
  if (!job) throw new Error(`No module lists the job "${queuedJob.name}"`);

  // Removed first, because a job may enqueue its successor under its own key.
  await database.execute(sql`select graphile_worker.complete_jobs(array[${queuedJob.id}::bigint])`);
  try {
    await job.run(dependencies, queuedJob.payload);
  } catch (error) {
    await enqueueJob(database, job, queuedJob.payload);
    throw error;
  }
  await runDueJobs(dependencies);
}
