import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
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
  /** The version of the terms that the member accepted at `createdAt`. */
  termsVersion: text(),
  createdAt: instant().notNull(),
});

const referenceUser = () => uuid().references(() => users.id, { onDelete: 'cascade' });

function defineTokenTable<Name extends string>(name: Name) {
  return pgTable(
    name,
    {
      tokenHash: text().primaryKey(),
      userId: referenceUser().notNull(),
      expiresAt: instant().notNull(),
    },
    (table) => [
      index(`${name}_user_id_index`).on(table.userId),
      index(`${name}_expires_at_index`).on(table.expiresAt),
    ],
  );
}

export const authTokens = defineTokenTable('auth_tokens');
export const passwordResetTokens = defineTokenTable('password_reset_tokens');

export const verificationCodes = pgTable(
  'verification_codes',
  {
    userId: referenceUser().primaryKey(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('verification_codes_expires_at_index').on(table.expiresAt)],
);

export const legacyAccounts = pgTable(
  'legacy_accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    source: legacySourceEnum().notNull(),
    username: text().notNull(),
    email: text().notNull(),
    name: text().notNull(),
    phone: text().notNull(),
    /** bcrypt as imported, argon2id once linked, and null after the member sets a new password. */
    passwordHash: text(),
    userId: referenceUser(),
  },
  (table) => [
    unique('legacy_accounts_source_username_unique').on(table.source, table.username),
    index('legacy_accounts_user_id_index').on(table.userId),
    check('legacy_accounts_source_check', sql`${table.source} <> 'none'`),
  ],
);

/** Keyed hashes of the source and username of erased legacy accounts, which imports skip. */
export const deletedLegacyAccounts = pgTable('deleted_legacy_accounts', {
  accountHash: text().primaryKey(),
});
