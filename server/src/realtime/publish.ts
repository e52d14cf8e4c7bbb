import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/client.ts';

export const REALTIME_CHANNEL = 'turna_realtime';

// PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more.
const MAX_NOTIFICATION_BYTES = 7900;

export interface ShipmentUpdate {
  trackingNo: string;
  status: string;
  lastUpdate: string;
}

export interface LockerUpdate {
  trackingNo: string;
  status: string;
}

export type RealtimeMessage =
  | { type: 'shipment:update'; update: ShipmentUpdate }
  | { type: 'locker:update'; userId: string; update: LockerUpdate }
  | { type: 'disconnectMember'; userId: string; exceptTokenHash?: string }
  | { type: 'disconnectToken'; tokenHash: string };

/** Packs `messages`, in order, into as few JSON arrays as the payload limit allows. */
function packNotifications(messages: RealtimeMessage[]): string[] {
  const groups: string[][] = [];
  let groupBytes = Infinity;
  for (const message of messages) {
    const json = JSON.stringify(message);
    const byteCount = Buffer.byteLength(json) + ','.length;
    if (groupBytes + byteCount > MAX_NOTIFICATION_BYTES) {
      groups.push([]);
      groupBytes = 0;
    }
    groups.at(-1)?.push(json);
    groupBytes += byteCount;
  }
  return groups.map((group) => `[${group.join()}]`);
}

/** Every instance receives `messages` when the transaction commits, in commit order. */
export async function publishRealtime(queryable: Queryable, messages: RealtimeMessage[]) {
  if (messages.length === 0) return;
  await queryable.execute(sql`
    select pg_notify(${REALTIME_CHANNEL}, payload)
    from unnest(${sql.param(packNotifications(messages))}::text[]) as payload`);
}
