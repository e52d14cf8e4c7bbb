import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, kurus } from '../../database/columns.ts';
import { users } from '../auth/tables.ts';

export const purchaseKindEnum = pgEnum('purchase_kind', ['shop_order', 'telegram', 'consignment']);

export const paymentStatusEnum = pgEnum('payment_status', [
  'pending',
  'paid',
  'declined',
  'abandoned',
  'timed_out',
  'reversed',
]);

export const refundStatusEnum = pgEnum('refund_status', ['pending', 'completed', 'rejected']);

/** One attempt to pay for a purchase. */
export const payments = pgTable(
  'payments',
  {
    /** Also the order id at the bank. */
    id: uuid().primaryKey().defaultRandom(),
    purchaseKind: purchaseKindEnum().notNull(),
    purchaseId: uuid().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    amountKurus: kurus().notNull(),
    status: paymentStatusEnum().notNull(),
    tokenHash: text().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** When the sweep next queries the bank. Null once no approval is expected any more. */
    nextCheckAt: instant(),
  },
  (table) => [
    check('payments_amount_check', sql`${table.amountKurus} > 0`),
    index('payments_purchase_id_index').on(table.purchaseId),
    index('payments_user_id_index').on(table.userId),
    index('payments_next_check_at_index')
      .on(table.nextCheckAt)
      .where(sql`${table.nextCheckAt} is not null`),
    uniqueIndex('payments_one_pending_per_purchase')
      .on(table.purchaseId)
      .where(sql`${table.status} = 'pending'`),
    uniqueIndex('payments_one_paid_per_purchase')
      .on(table.purchaseId)
      .where(sql`${table.status} = 'paid'`),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().defaultRandom(),
    reference: text().notNull().unique(),
    paymentId: uuid()
      .notNull()
      .unique()
      .references(() => payments.id),
    amountKurus: kurus().notNull(),
    status: refundStatusEnum().notNull(),
    attemptCount: integer().notNull().default(0),
    /** Also the lease: a worker moves it ahead before it calls the bank. */
    nextAttemptAt: instant().notNull(),
    /** The bank's code for its latest refusal. */
    errorCode: text(),
    createdAt: instant().notNull(),
    completedAt: instant(),
  },
  (table) => [
    index('refunds_due_index')
      .on(table.nextAttemptAt)
      .where(sql`${table.status} = 'pending'`),
    index('refunds_rejected_index')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'rejected'`),
  ],
);

export type Payment = typeof payments.$inferSelect;
export type Refund = typeof refunds.$inferSelect;
export type PurchaseKind = Payment['purchaseKind'];
export type PaymentStatus = Payment['status'];
