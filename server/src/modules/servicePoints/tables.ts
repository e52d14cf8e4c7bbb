import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import type { OpeningHours } from './openingHours.ts';

export const servicePointTypeEnum = pgEnum('service_point_type', [
  'office',
  'branch',
  'atm',
  'locker',
]);

export type ServicePointType = (typeof servicePointTypeEnum.enumValues)[number];

/** Rows are never deleted, because parcels refer to their locker. */
export const servicePoints = pgTable(
  'service_points',
  {
    /** The operator's own identifier, stable across imports. */
    id: text().primaryKey(),
    type: servicePointTypeEnum().notNull(),
    name: text().notNull(),
    addressLine: text().notNull(),
    postalCode: text().notNull(),
    district: text().notNull(),
    province: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    openingHours: jsonb().$type<OpeningHours>().notNull(),
    /** False once an import omits the point: it leaves the map but stays readable by id. */
    isListed: boolean().notNull().default(true),
    /** Renewed by every save, so the maximum tells whether a cached catalogue is current. */
    revision: bigserial({ mode: 'number' }),
  },
  (table) => [
    index().on(table.revision),
    check(
      'service_points_coordinates',
      sql`${table.lat} between -90 and 90 and ${table.lng} between -180 and 180`,
    ),
  ],
);

export type ServicePointRow = typeof servicePoints.$inferSelect;
export type ServicePointInput = Omit<ServicePointRow, 'isListed' | 'revision'>;
