import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, kurus } from '../../database/columns.ts';
import { users } from '../auth/tables.ts';
import type { Parcel } from '../fees/pricing.ts';
import type { Address } from '../postalCodes/addressSchemas.ts';

export const consignmentKindEnum = pgEnum('consignment_kind', ['pre_acceptance', 'order']);

export const consignmentScopeEnum = pgEnum('consignment_scope', ['domestic', 'international']);

export const consignmentStatusEnum = pgEnum('consignment_status', [
  'draft',
  'submitted',
  'accepted',
  'cancelled',
  'expired',
]);

export const consignments = pgTable(
  'consignments',
  {
    id: uuid().primaryKey().defaultRandom(),
    reference: text().notNull().unique(),
    /** The tracking number, assigned on submission. */
    barcode: text().unique(),
    /** Null after the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: consignmentKindEnum().notNull(),
    scope: consignmentScopeEnum().notNull(),
    status: consignmentStatusEnum().notNull().default('draft'),
    sender: jsonb().$type<Address>().notNull(),
    recipient: jsonb().$type<Address>().notNull(),
    parcel: jsonb().$type<Parcel>().notNull(),
    contentDesc: text().notNull(),
    declaredValueKurus: kurus(),
    pickupDate: date(),
    /** The total, which includes `pickupFeeKurus`. */
    feeKurus: kurus().notNull(),
    pickupFeeKurus: kurus(),
    /** The quoted number of business days from acceptance to delivery, at most. */
    etaDaysMax: smallint().notNull(),
    paymentRef: text(),
    createdAt: instant().notNull(),
    submittedAt: instant(),
    /** Exclusive: the deadline for paying a draft, or for accepting a submitted consignment. */
    expiresAt: instant().notNull(),
    /** When the status became `accepted`, `cancelled` or `expired`. */
    closedAt: instant(),
  },
  (table) => [
    index('consignments_member_index').on(table.userId, table.createdAt, table.id),
    index('consignments_expiry_index')
      .on(table.expiresAt)
      .where(sql`${table.closedAt} is null`),
    index('consignments_pickup_index')
      .on(table.pickupDate, table.createdAt, table.id)
      .where(sql`${table.status} = 'submitted'`),
    check(
      'consignments_pickup_check',
      sql`(${table.kind} = 'order') = (${table.pickupDate} is not null)`,
    ),
    check(
      'consignments_closed_check',
      sql`(${table.status} in ('draft', 'submitted')) = (${table.closedAt} is null)`,
    ),
    check(
      'consignments_submission_check',
      sql`${table.status} not in ('submitted', 'accepted') or (${table.barcode} is not null
        and (${table.kind} = 'pre_acceptance' or ${table.paymentRef} is not null))`,
    ),
  ],
);

export type ConsignmentRow = typeof consignments.$inferSelect;
