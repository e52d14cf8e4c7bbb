import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { users } from '../auth/tables.ts';
import type { Address } from '../postalCodes/addressSchemas.ts';

const createCommonColumns = () => ({
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  createdAt: instant().notNull(),
});

export const savedTexts = pgTable(
  'saved_texts',
  { ...createCommonColumns(), title: text().notNull(), body: text().notNull() },
  (table) => [index('saved_texts_user_id_index').on(table.userId)],
);

export const savedRecipients = pgTable(
  'saved_recipients',
  { ...createCommonColumns(), address: jsonb().$type<Address>().notNull() },
  (table) => [index('saved_recipients_user_id_index').on(table.userId)],
);
