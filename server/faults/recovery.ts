import { sql } from 'drizzle-orm';
import { io } from 'socket.io-client';
import type { Database } from '../src/database/client.ts';
import type { LockerUpdate } from '../src/realtime/publish.ts';
import type { Instance } from './instance.ts';
import { waitUntil } from './support.ts';
import { announceParcel, type Actor } from './workload.ts';

/** A job's lock is released after 3 minutes, by a sweep that runs every minute. */
const BACKLOG_TIMEOUT_MS = 7 * 60_000;
const SOCKET_TIMEOUT_MS = 60_000;

/** Moves leases, locks and retry times into the past. The next sweep still has to act on them. */
export async function expireTimers(database: Database): Promise<void> {
  const shift = sql`interval '5 minutes'`;
  await database.execute(sql`update payments set next_check_at = next_check_at - ${shift}`);
  await database.execute(sql`update refunds set next_attempt_at = next_attempt_at - ${shift}`);
  await database.execute(sql`
    update graphile_worker._private_jobs
    set locked_at = locked_at - ${shift}, run_at = run_at - ${shift}
    where attempts > 0`);
}

async function listBacklog(database: Database): Promise<string[]> {
  const { rows } = await database.execute<{ item: string }>(sql`
    select 'payment ' || id as item from payments where status = 'pending'
    union all
    select 'refund ' || reference from refunds where status <> 'completed'
    union all
    -- The next occurrence replaces a recurring job, which has a single attempt.
    select 'job ' || task_identifier from graphile_worker.jobs
    where max_attempts > 1 and run_at < now() + interval '1 hour'`);
  return rows.map(({ item }) => item);
}

/** Returns the payments, refunds and jobs that are still unfinished at the timeout. */
export async function waitForBacklog(database: Database): Promise<string[]> {
  await waitUntil(async () => (await listBacklog(database)).length === 0, BACKLOG_TIMEOUT_MS);
  return listBacklog(database);
}

/** Opens a member's socket to one instance. Only the client library reconnects it. */
export function openSocket(actor: Actor, instance: Instance) {
  const socket = io(instance.url, {
    transports: ['websocket'],
    auth: { token: actor.token },
    forceNew: true,
  });
  const updatedTrackingNumbers = new Set<string>();
  socket.on('locker:update', ({ trackingNo }: LockerUpdate) => {
    updatedTrackingNumbers.add(trackingNo);
  });

  return {
    /** Returns a violation unless the update of a new parcel arrives. */
    async checkDelivery(): Promise<string[]> {
      await waitUntil(() => socket.connected, SOCKET_TIMEOUT_MS);
      const trackingNo = await announceParcel(actor);
      const hasUpdate = () => updatedTrackingNumbers.has(trackingNo);
      const isDelivered = await waitUntil(hasUpdate, SOCKET_TIMEOUT_MS);
      return isDelivered ? [] : [`${actor.email} got no update from instance ${instance.name}`];
    },
    stop: async () => void socket.close(),
  };
}
