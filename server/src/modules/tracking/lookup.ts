import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { memoizeByDatabase } from '../../database/memoize.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getCountryName } from '../../i18n/countries.ts';
import type { Language } from '../../i18n/language.ts';
import { compareNewestFirst, eventTypes, findEventType } from './eventCodes.ts';
import { isTrackingNo, type Shipment } from './schemas.ts';
import type { ShipmentStatus } from './tables.ts';

const MAX_EVENT_COUNT = 200;
// Larger batches would keep a single PostgreSQL process busy while the others wait.
const MAX_NUMBERS_PER_QUERY = 40;

interface EventRecord {
  time: string;
  place: string;
  code: string;
  description: string | null;
}

/** A shipment with its events, before translation. */
export interface ShipmentRecord {
  trackingNo: string;
  status: ShipmentStatus;
  lastUpdate: string;
  originCountry: string | null;
  originProvince: string | null;
  destinationCountry: string | null;
  destinationProvince: string | null;
  estimatedDeliveryDate: string | null;
  events: EventRecord[];
}

// PostgreSQL's own JSON format for a timestamp depends on the session's time zone.
const toIsoText = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const SHIPMENT_RECORD_SQL = `json_build_object(
  'trackingNo', shipments.tracking_no,
  'status', shipments.status,
  'lastUpdate', ${toIsoText('shipments.last_update')},
  'originCountry', shipments.origin_country,
  'originProvince', shipments.origin_province,
  'destinationCountry', shipments.destination_country,
  'destinationProvince', shipments.destination_province,
  'estimatedDeliveryDate', shipments.estimated_delivery_date,
  'events', (
    select coalesce(json_agg(event), '[]')
    from (
      select ${toIsoText('time')} as time, place, code, description
      from tracking_events
      where tracking_events.tracking_no = shipments.tracking_no
      order by tracking_events.time desc
      limit ${MAX_EVENT_COUNT}
    ) as event
  )
)`;

/** A select field for any query that includes the `shipments` table; pass it to `toShipment`. */
export const shipmentRecordField = sql<ShipmentRecord>`${sql.raw(SHIPMENT_RECORD_SQL)}`;

/**
 * Named, so that each connection parses and plans it once. The subquery hides the array's length
 * from the planner, which otherwise plans again for every short list.
 */
export const FIND_SHIPMENTS_QUERY = {
  name: 'find_shipments',
  text: `select ${SHIPMENT_RECORD_SQL} as record from shipments
    where tracking_no = any((select $1::text[])::text[])`,
};

function formatLocation(country: string | null, province: string | null, language: Language) {
  return province ?? (country && getCountryName(country, language));
}

function describeEvent(event: EventRecord, status: ShipmentStatus, language: Language): string {
  const isDeliveryToSender = event.code === 'EMI' && status === 'returned';
  const eventType = isDeliveryToSender ? eventTypes.RETURN_DELIVERED : findEventType(event.code);
  return eventType?.[language] ?? event.description ?? event.code;
}

export function toShipment(record: ShipmentRecord, language: Language): Shipment {
  return {
    trackingNo: record.trackingNo,
    status: record.status,
    lastUpdate: record.lastUpdate,
    origin: formatLocation(record.originCountry, record.originProvince, language),
    destination: formatLocation(record.destinationCountry, record.destinationProvince, language),
    estimatedDeliveryDate: record.estimatedDeliveryDate,
    events: record.events.toSorted(compareNewestFirst).map((event) => ({
      time: event.time,
      place: event.place,
      code: event.code,
      description: describeEvent(event, record.status, language),
    })),
  };
}

async function findRecords(database: Database, trackingNumbers: readonly string[]) {
  const { rows } = await database.$client.query<{ record: ShipmentRecord }>({
    ...FIND_SHIPMENTS_QUERY,
    values: [trackingNumbers.filter(isTrackingNo)],
  });
  const records = new Map(rows.map(({ record }) => [record.trackingNo, record]));
  return trackingNumbers.map((trackingNo) => records.get(trackingNo));
}

/** Requests that arrive in the same turn of the event loop share a query. Nothing is cached. */
const getRecordLoader = memoizeByDatabase(
  (database) =>
    new DataLoader((trackingNumbers: readonly string[]) => findRecords(database, trackingNumbers), {
      cache: false,
      maxBatchSize: MAX_NUMBERS_PER_QUERY,
      batchScheduleFn: setImmediate,
    }),
);

/** One result per distinct number, in input order. */
export function trackShipments(
  { database }: Dependencies,
  trackingNumbers: string[],
  language: Language,
): Promise<{ trackingNo: string; shipment: Shipment | null }[]> {
  const loader = getRecordLoader(database);
  return Promise.all(
    [...new Set(trackingNumbers)].map(async (trackingNo) => {
      const record = await loader.load(trackingNo);
      return { trackingNo, shipment: record ? toShipment(record, language) : null };
    }),
  );
}
