import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { servicePoints } from '../servicePoints/tables.ts';

export const lockerParcelStatusEnum = pgEnum('locker_parcel_status', [
  'on_way',
  'ready',
  'collected',
  'expired_returned',
]);

export const lockerParcels = pgTable(
  'locker_parcels',
  {
    // Not a foreign key: every change locks this row first and its shipment second.
    trackingNo: text().primaryKey(),
    lockerId: text()
      .notNull()
      .references(() => servicePoints.id),
    /** Null once the parcel is finished, unless a member has this verified address. */
    recipientEmail: text(),
    status: lockerParcelStatusEnum().notNull(),
    // The hashes find a parcel on redemption; the encrypted values are shown to its recipient.
    pickupCodeHash: text(),
    pickupBarcodeHash: text(),
    encryptedPickup: text(),
    readyAt: instant(),
    expiresAt: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.recipientEmail, table.updatedAt),
    index()
      .on(table.expiresAt)
      .where(sql`${table.status} = 'ready'`),
    uniqueIndex()
      .on(table.lockerId, table.pickupCodeHash)
      .where(sql`${table.status} = 'ready'`),
    check(
      'locker_parcels_pickup_only_while_ready',
      sql`num_nonnulls(${table.pickupCodeHash}, ${table.pickupBarcodeHash}, ${table.encryptedPickup})
        = case when ${table.status} = 'ready' then 3 else 0 end`,
    ),
  ],
);

export type LockerParcelRow = typeof lockerParcels.$inferSelect;
