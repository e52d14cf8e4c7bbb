import { like, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { createSearchPattern, foldForSearch, splitWords } from '../../i18n/turkishText.ts';
import { MIN_QUERY_LENGTH, type PostalCode, type PostalCodeList } from './schemas.ts';
import { postalCodes } from './tables.ts';

export const MAX_SEARCH_RESULT_COUNT = 50;

// One more than is returned shows whether there are further matches.
const ROW_LIMIT = MAX_SEARCH_RESULT_COUNT + 1;

const SELECT_ROWS = sql`select province, district, neighbourhood, code from postal_codes`;

// With `collate "C"`, one B-tree index serves both a prefix match and its order.
function buildCodeSearch(digits: string): SQL {
  return sql`${SELECT_ROWS}
    where starts_with(code collate "C", ${digits})
    order by code collate "C", sort_index limit ${ROW_LIMIT}`;
}

/** Neighbourhoods that start with `query` come first, then rows that contain all of its words. */
function buildNameSearch(query: string): SQL {
  const foldedQuery = foldForSearch(query);
  const hasPrefix = sql`starts_with(search_text collate "C", ${foldedQuery})`;
  const prefixSearch = sql`${SELECT_ROWS}
    where ${hasPrefix} order by search_text collate "C" limit ${ROW_LIMIT}`;

  const words = splitWords(query);
  if (words.every((word) => word.length < MIN_QUERY_LENGTH)) return prefixSearch;
  const hasWords = words.map((word) => like(postalCodes.searchText, createSearchPattern(word)));
  // `materialized` hides the limit from the planner, which would otherwise scan the table in the
  // hope of early matches, although the rows of one province are stored together.
  return sql`
    with word_matches as materialized (
      ${SELECT_ROWS} where ${sql.join(hasWords, sql` and `)} and not ${hasPrefix}
    )
    (${prefixSearch}) union all (select * from word_matches) limit ${ROW_LIMIT}`;
}

export async function searchPostalCodes(
  database: Database,
  query: string,
): Promise<PostalCodeList> {
  const search = /^\d+$/.test(query) ? buildCodeSearch(query) : buildNameSearch(query);
  const { rows } = await database.execute<PostalCode>(search);
  return {
    items: rows.slice(0, MAX_SEARCH_RESULT_COUNT),
    hasMore: rows.length > MAX_SEARCH_RESULT_COUNT,
  };
}
