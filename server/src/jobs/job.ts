import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Queryable } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';

/** Runs at least once and is retried with backoff when it throws, so it must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<unknown, Payload>;
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
}

/** One instance runs each occurrence. */
export interface RecurringJob {
  name: string;
  /** A cron expression, in UTC. */
  schedule: string;
  run(dependencies: Dependencies): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** The default of 25 spans about four days. */
  maxAttempts?: number;
}

/** Payloads are stored as plain JSON: they hold ids, never secrets or personal data. */
export function defineJob<Input, Output>(
  name: string,
  payloadSchema: z.ZodType<Output, Input>,
  run: (dependencies: Dependencies, payload: Output) => Promise<void>,
): Job<Input> {
  return {
    name,
    payloadSchema,
    run: (dependencies, payload) => run(dependencies, payloadSchema.parse(payload)),
  };
}

/** Pass the transaction of the state change, so that the job exists only if it commits. */
export function enqueueJob<Payload>(
  queryable: Queryable,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  options?: EnqueueOptions,
): Promise<void> {
  return enqueueJobs(queryable, job, [{ payload, ...options }]);
}

/** Enqueues any number of jobs with one statement. */
export async function enqueueJobs<Payload>(
  queryable: Queryable,
  job: Job<Payload>,
  entries: ({ payload: NoInfer<Payload> } & EnqueueOptions)[],
): Promise<void> {
  await queryable.execute(sql`
    select count(graphile_worker.add_job(
      ${job.name}, payload, run_at => "runAt", job_key => "jobKey", max_attempts => "maxAttempts"))
    from json_to_recordset(${JSON.stringify(entries)})
      as entries (payload json, "runAt" timestamptz, "jobKey" text, "maxAttempts" int)`);
}
