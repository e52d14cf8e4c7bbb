import { bigint, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';
import { users } from '../modules/auth/tables.ts';

export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    requestHash: text().primaryKey(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** Null only inside the transaction that inserts the row. */
    encryptedResponse: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('idempotency_records_user_id_index').on(table.userId),
    index('idempotency_records_created_at_index').on(table.createdAt),
  ],
);

/** rate-limiter-flexible dictates these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
