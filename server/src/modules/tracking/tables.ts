import { date, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';

export const shipmentStatusEnum = pgEnum('shipment_status', [
  'accepted',
  'in_transit',
  'at_branch',
  'out_for_delivery',
  'in_locker',
  'delivered',
  'returned',
  'unknown',
]);

export type ShipmentStatus = (typeof shipmentStatusEnum.enumValues)[number];

/** Public data: no person's name, street address, phone number or pickup code belongs here. */
export const shipments = pgTable('shipments', {
  trackingNo: text().primaryKey(),
  /** Derived from the events, like `lastUpdate`. */
  status: shipmentStatusEnum().notNull().default('unknown'),
  /** The time of the newest event, or of registration while there is none. */
  lastUpdate: instant().notNull(),
  originCountry: text(),
  originProvince: text(),
  destinationCountry: text(),
  destinationProvince: text(),
  estimatedDeliveryDate: date(),
});

export const trackingEvents = pgTable(
  'tracking_events',
  {
    trackingNo: text()
      .notNull()
      .references(() => shipments.trackingNo, { onDelete: 'cascade' }),
    time: instant().notNull(),
    code: text().notNull(),
    place: text().notNull(),
    /** The operator's text, shown when `code` has no translation. */
    description: text(),
  },
  (table) => [primaryKey({ columns: [table.trackingNo, table.time, table.code] })],
);
