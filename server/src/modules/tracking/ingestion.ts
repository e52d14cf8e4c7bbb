import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/client.ts';
import { publishRealtime } from '../../realtime/publish.ts';
import { deriveStatus, type EventCode } from './eventCodes.ts';
import { shipmentRecordField, type ShipmentRecord } from './lookup.ts';

export interface ShipmentLocation {
  /** ISO 3166-1 alpha-2. */
  country: string;
  province?: string;
}

export interface EventReport {
  time: Date;
  /** `string & {}` admits the operator's unknown codes and keeps completion for ours. */
  code: EventCode | (string & {});
  place: string;
  description?: string;
}

/** What is known about one shipment. An omitted field keeps its stored value. */
export interface ShipmentReport {
  trackingNo: string;
  origin?: ShipmentLocation;
  destination?: ShipmentLocation;
  estimatedDeliveryDate?: string;
  events?: EventReport[];
}

/** One statement cannot upsert a row twice, so reports on the same shipment are merged. */
function mergeDetails(reports: ShipmentReport[]) {
  const detailsByTrackingNo = new Map<string, ShipmentReport>();
  for (const { trackingNo, origin, destination, estimatedDeliveryDate } of reports) {
    const earlier = detailsByTrackingNo.get(trackingNo);
    detailsByTrackingNo.set(trackingNo, {
      trackingNo,
      origin: origin ?? earlier?.origin,
      destination: destination ?? earlier?.destination,
      estimatedDeliveryDate: estimatedDeliveryDate ?? earlier?.estimatedDeliveryDate,
    });
  }
  return [...detailsByTrackingNo.values()];
}

/**
 * Locks every reported shipment, changed or not, in tracking number order, so that concurrent
 * batches cannot deadlock. Returns the numbers of the created and changed ones.
 */
async function upsertShipments(transaction: Transaction, reports: ShipmentReport[], now: Date) {
  const storedDetails = sql`shipments.origin_country, shipments.origin_province,
    shipments.destination_country, shipments.destination_province,
    shipments.estimated_delivery_date`;
  const mergedDetails = sql`
    coalesce(excluded.origin_country, shipments.origin_country),
    case when excluded.origin_country is null
      then shipments.origin_province else excluded.origin_province end,
    coalesce(excluded.destination_country, shipments.destination_country),
    case when excluded.destination_country is null
      then shipments.destination_province else excluded.destination_province end,
    coalesce(excluded.estimated_delivery_date, shipments.estimated_delivery_date)`;
  const detailColumns = sql`origin_country, origin_province,
    destination_country, destination_province, estimated_delivery_date`;

  const { rows } = await transaction.execute<{ trackingNo: string }>(sql`
    insert into shipments (tracking_no, last_update, ${detailColumns})
    select "trackingNo", ${now}, origin->>'country', origin->>'province',
      destination->>'country', destination->>'province', "estimatedDeliveryDate"
    from json_to_recordset(${JSON.stringify(mergeDetails(reports))})
      as report ("trackingNo" text, origin json, destination json, "estimatedDeliveryDate" date)
    order by "trackingNo"
    on conflict (tracking_no) do update set (${detailColumns}) = (${mergedDetails})
      where (${storedDetails}) is distinct from (${mergedDetails})
    returning tracking_no as "trackingNo"`);
  return rows.map((row) => row.trackingNo);
}

/** Returns a tracking number for each event that was not stored before. */
async function insertEvents(transaction: Transaction, reports: ShipmentReport[]) {
  const events = reports.flatMap(({ trackingNo, events = [] }) =>
    events.map((event) => ({ trackingNo, ...event })),
  );
  const { rows } = await transaction.execute<{ trackingNo: string }>(sql`
    insert into tracking_events (tracking_no, time, code, place, description)
    select * from json_to_recordset(${JSON.stringify(events)})
      as event ("trackingNo" text, time timestamptz, code text, place text, description text)
    on conflict do nothing
    returning tracking_no as "trackingNo"`);
  return rows.map((row) => row.trackingNo);
}

/** Derives each status from all stored events, which makes the order of arrival irrelevant. */
async function updateStatuses(transaction: Transaction, trackingNumbers: string[]) {
  const { rows } = await transaction.execute<{ record: ShipmentRecord }>(sql`
    select ${shipmentRecordField} as record
    from shipments where tracking_no = any(${sql.param(trackingNumbers)})`);
  const updates = rows.map(({ record: { trackingNo, events, lastUpdate } }) => {
    const eventTimes = events.map((event) => event.time).sort();
    return {
      trackingNo,
      status: deriveStatus(events),
      lastUpdate: eventTimes.at(-1) ?? lastUpdate,
    };
  });
  await transaction.execute(sql`
    update shipments set status = derived.status, last_update = derived."lastUpdate"
    from json_to_recordset(${JSON.stringify(updates)})
      as derived ("trackingNo" text, status shipment_status, "lastUpdate" timestamptz)
    where shipments.tracking_no = derived."trackingNo"`);
  return updates;
}

/**
 * Creates or updates shipments, adds their events and publishes `shipment:update`, with at most
 * five statements. Repeating a report changes nothing. Returns the numbers that changed.
 */
export async function recordShipments(
  transaction: Transaction,
  reports: ShipmentReport[],
  now: Date,
): Promise<Set<string>> {
  const changedNumbers = new Set([
    ...(await upsertShipments(transaction, reports, now)),
    ...(await insertEvents(transaction, reports)),
  ]);
  if (changedNumbers.size === 0) return changedNumbers;

  const updates = await updateStatuses(transaction, [...changedNumbers]);
  await publishRealtime(
    transaction,
    updates.map((update) => ({ type: 'shipment:update', update })),
  );
  return changedNumbers;
}
