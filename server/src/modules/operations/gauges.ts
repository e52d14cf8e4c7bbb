import { eq, sql } from 'drizzle-orm';
import { getFirstRow } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { payments, refunds } from '../payments/tables.ts';

type JobSummary = Record<'due' | 'running' | 'retrying' | 'failed' | 'delaySeconds', number>;

function updatePoolGauge({ database, metrics }: Dependencies): void {
  const { totalCount, idleCount, waitingCount } = database.$client;
  metrics.poolConnections.set({ state: 'busy' }, totalCount - idleCount);
  metrics.poolConnections.set({ state: 'idle' }, idleCount);
  metrics.poolConnections.set({ state: 'waiting' }, waitingCount);
}

async function updateJobGauges({ database, metrics }: Dependencies): Promise<void> {
  const { rows } = await database.execute<JobSummary>(sql`
    select
      count(*) filter (where state = 'due')::int as due,
      count(*) filter (where state = 'running')::int as running,
      count(*) filter (where state = 'retrying')::int as retrying,
      count(*) filter (where state = 'failed')::int as failed,
      coalesce(extract(epoch from now() - min(run_at) filter (where state = 'due')), 0)::float
        as "delaySeconds"
    from (
      select run_at, case
        when locked_at is not null then 'running'
        when attempts >= max_attempts then 'failed'
        when run_at <= now() then 'due'
        when attempts > 0 then 'retrying'
      end as state
      from graphile_worker.jobs
    ) as jobs`);
  const { delaySeconds, ...countsByState } = getFirstRow(rows);
  metrics.jobDelay.set(delaySeconds);
  for (const [state, count] of Object.entries(countsByState)) metrics.jobs.set({ state }, count);
}

async function updatePaymentGauges({ database, metrics }: Dependencies): Promise<void> {
  metrics.pendingPayments.set(await database.$count(payments, eq(payments.status, 'pending')));
  for (const status of ['pending', 'rejected'] as const) {
    metrics.openRefunds.set({ status }, await database.$count(refunds, eq(refunds.status, status)));
  }
}

export async function updateGauges(dependencies: Dependencies): Promise<void> {
  updatePoolGauge(dependencies);
  await updateJobGauges(dependencies);
  await updatePaymentGauges(dependencies);
}
