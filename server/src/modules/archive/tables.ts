import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { users } from '../auth/tables.ts';
import { shipments } from '../tracking/tables.ts';

export const archiveEntries = pgTable(
  'archive_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    trackingNo: text()
      .notNull()
      .references(() => shipments.trackingNo, { onDelete: 'cascade' }),
    label: text(),
    addedAt: instant().notNull(),
  },
  (table) => [
    unique('archive_entries_user_id_tracking_no_unique').on(table.userId, table.trackingNo),
    index('archive_entries_tracking_no_index').on(table.trackingNo),
  ],
);
