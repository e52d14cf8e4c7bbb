import { subHours } from 'date-fns';
import { lt, sql } from 'drizzle-orm';
import { idempotencyRecords, rateLimits } from '../../http/tables.ts';
import type { RecurringJob } from '../../jobs/job.ts';

const IDEMPOTENCY_RETENTION_HOURS = 72;
const FAILED_JOB_RETENTION_DAYS = 7;
/** Must exceed the duration of every job, which the SMTP and bank timeouts bound. */
const JOB_LOCK_TIMEOUT_MINUTES = 3;

export const purgeRequestRecordsJob: RecurringJob = {
  name: 'purgeRequestRecords',
  schedule: '17 * * * *',
  async run({ database, clock }) {
    const now = clock.now();
    await database
      .delete(idempotencyRecords)
      .where(lt(idempotencyRecords.createdAt, subHours(now, IDEMPOTENCY_RETENTION_HOURS)));
    await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  },
};

/** graphile-worker itself waits four hours before it releases the jobs of a killed process. */
export const unlockAbandonedJobsJob: RecurringJob = {
  name: 'unlockAbandonedJobs',
  schedule: '* * * * *',
  async run({ database }) {
    await database.execute(sql`
      select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
      from graphile_worker.jobs
      where locked_at < now() - make_interval(mins => ${JOB_LOCK_TIMEOUT_MINUTES})`);
  },
};

/** graphile-worker keeps a job that has used all its attempts for ever. */
export const purgeFailedJobsJob: RecurringJob = {
  name: 'purgeFailedJobs',
  schedule: '37 1 * * *',
  async run({ database }) {
    await database.execute(sql`
      select count(*) from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts
          and run_at < now() - make_interval(days => ${FAILED_JOB_RETENTION_DAYS})))`);
  },
};
