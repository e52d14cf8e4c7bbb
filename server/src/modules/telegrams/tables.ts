import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, kurus } from '../../database/columns.ts';
import { users } from '../auth/tables.ts';
import type { Address } from '../postalCodes/addressSchemas.ts';

export const telegramOccasionEnum = pgEnum('telegram_occasion', [
  'special_day',
  'congratulation',
  'invitation',
  'other',
]);

export const telegramStatusEnum = pgEnum('telegram_status', [
  'pending_payment',
  'paid',
  'in_delivery',
  'delivered',
  'cancelled',
  'failed',
]);

export const DELIVERY_FAILURE_REASONS = [
  'address_not_found',
  'recipient_unavailable',
  'refused',
  'other',
] as const;

export const telegramFailureReasonEnum = pgEnum('telegram_failure_reason', [
  'payment_declined',
  'payment_timed_out',
  ...DELIVERY_FAILURE_REASONS,
]);

export const telegrams = pgTable(
  'telegrams',
  {
    id: uuid().primaryKey().defaultRandom(),
    reference: text().notNull().unique(),
    /** Null for a guest's telegram, and after the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Marks the names, phones, text and address for erasure at a final status. */
    isAccountDeleted: boolean().notNull().default(false),
    senderName: text().notNull(),
    senderPhone: text().notNull(),
    occasion: telegramOccasionEnum().notNull(),
    text: text().notNull(),
    recipient: jsonb().$type<Address>().notNull(),
    deliverAt: instant().notNull(),
    feeKurus: kurus().notNull(),
    paymentRef: text(),
    status: telegramStatusEnum().notNull().default('pending_payment'),
    failureReason: telegramFailureReasonEnum(),
    createdAt: instant().notNull(),
    paidAt: instant(),
    dispatchedAt: instant(),
    /** When the status became `delivered`, `cancelled` or `failed`. */
    closedAt: instant(),
  },
  (table) => [
    index('telegrams_member_index').on(table.userId, table.createdAt, table.id),
    index('telegrams_queue_index')
      .on(table.status, table.deliverAt, table.id)
      .where(sql`${table.status} in ('paid', 'in_delivery')`),
    index('telegrams_unpaid_index')
      .on(table.status, table.createdAt)
      .where(sql`${table.paymentRef} is null`),
    check(
      'telegrams_payment_check',
      sql`${table.paymentRef} is not null or ${table.status} in ('pending_payment', 'failed')`,
    ),
    check(
      'telegrams_failure_reason_check',
      sql`(${table.status} = 'failed') = (${table.failureReason} is not null)`,
    ),
  ],
);

export type TelegramRow = typeof telegrams.$inferSelect;
export type TelegramStatus = TelegramRow['status'];
