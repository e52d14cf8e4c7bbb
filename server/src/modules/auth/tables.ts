import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.ts';
import { LANGUAGES } from '../../i18n/language.ts';

export const languageEnum = pgEnum('language', LANGUAGES);
export const themeEnum = pgEnum('theme', ['light', 'dark', 'system']);
export const legacySourceEnum = pgEnum('legacy_source', ['none', 'telegram', 'philately']);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull(),
  phone: text().notNull(),
  /** Null while a linked legacy password is the member's only one. */
  passwordHash: text(),
  legacySource: legacySourceEnum().notNull().default('none'),
  language: languageEnum().notNull(),
  theme: themeEnum().notNull().default('system'),
  emailVerifiedAt: instant(),
  createdAt: instant().notNull(),
});

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('auth_tokens_user_id_index').on(table.userId),
    index('auth_tokens_expires_at_index').on(table.expiresAt),
  ],
);
