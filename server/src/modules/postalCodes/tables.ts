import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

export const postalCodes = pgTable(
  'postal_codes',
  {
    province: text().notNull(),
    district: text().notNull(),
    neighbourhood: text().notNull(),
    code: text().notNull(),
    /** Turkish alphabetical order within the province, whatever the database's collation is. */
    sortIndex: integer().notNull(),
    /** The neighbourhood, district and province, after `foldForSearch`. */
    searchText: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.province, table.district, table.neighbourhood] }),
    check('postal_codes_code_check', sql`${table.code} ~ '^[0-9]{5}$'`),
    index('postal_codes_code_index').on(sql`${table.code} collate "C"`, table.sortIndex),
    index('postal_codes_prefix_index').on(sql`${table.searchText} collate "C"`),
    index('postal_codes_trigram_index').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

/** One row, replaced by every import. Server instances compare it with their cached list's. */
export const postalCodeRevision = pgTable('postal_code_revision', {
  id: uuid().primaryKey().defaultRandom(),
});
