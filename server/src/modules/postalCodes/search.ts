import { and, like, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { createSearchPattern, foldForSearch } from '../../i18n/turkishText.ts';
import { postalCodeFields } from './directory.ts';
import type { PostalCode } from './schemas.ts';
import { postalCodes } from './tables.ts';

export const MAX_SEARCH_RESULT_COUNT = 50;

// One more than is returned shows whether there are further matches.
const ROW_LIMIT = MAX_SEARCH_RESULT_COUNT + 1;

// With this collation one B-tree index serves both a prefix match and its order.
const indexedCode = sql`${postalCodes.code} collate "C"`;
const indexedSearchText = sql`${postalCodes.searchText} collate "C"`;

const startsWith = (column: SQL, prefix: string) => sql`starts_with(${column}, ${prefix})`;

function selectMatches(database: Database, condition: SQL | undefined) {
  return database.select(postalCodeFields).from(postalCodes).where(condition).limit(ROW_LIMIT);
}

function searchByCode(database: Database, digits: string): Promise<PostalCode[]> {
  return selectMatches(database, startsWith(indexedCode, digits)).orderBy(
    indexedCode,
    postalCodes.sortIndex,
  );
}

/** Neighbourhoods that start with `query` come first, then rows that contain all of its words. */
async function searchByName(database: Database, query: string): Promise<PostalCode[]> {
  const foldedQuery = foldForSearch(query);
  const words = foldedQuery.match(/[\p{Letter}\p{Number}]+/gu);
  if (!words) return [];
  const hasPrefix = startsWith(indexedSearchText, foldedQuery);
  const hasWords = words.map((word) => like(postalCodes.searchText, createSearchPattern(word)));
  return selectMatches(database, hasPrefix)
    .orderBy(indexedSearchText)
    .unionAll(selectMatches(database, and(...hasWords, not(hasPrefix))))
    .limit(ROW_LIMIT);
}

export async function searchPostalCodes(database: Database, query: string) {
  const search = /^\d+$/.test(query) ? searchByCode : searchByName;
  const rows = await search(database, query);
  return {
    items: rows.slice(0, MAX_SEARCH_RESULT_COUNT),
    hasMore: rows.length > MAX_SEARCH_RESULT_COUNT,
  };
}
