import { splitWords } from '../../i18n/turkishText.ts';
import { formatAddress } from './servicePoints.ts';
import type { ServicePointRow } from './tables.ts';

const MAX_PREFIX_LENGTH = 4;

interface SearchEntry {
  lat: number;
  lng: number;
  words: string[];
  row: ServicePointRow;
}

export interface SearchIndex {
  /** A superset of the entries in which each of `words` starts a word, from south to north. */
  getCandidates(words: string[]): SearchEntry[];
}

function listPrefixes(word: string): string[] {
  return Array.from({ length: MAX_PREFIX_LENGTH }, (_, index) => word.slice(0, index + 1));
}

export function buildSearchIndex(rows: ServicePointRow[]): SearchIndex {
  const entries = rows
    .toSorted((first, second) => first.lat - second.lat)
    .map((row) => ({
      lat: row.lat,
      lng: row.lng,
      words: splitWords(`${row.name} ${formatAddress(row)}`),
      row,
    }));
  const entriesByPrefix = new Map<string, SearchEntry[]>();
  for (const entry of entries) {
    for (const prefix of new Set(entry.words.flatMap(listPrefixes))) {
      const prefixEntries = entriesByPrefix.get(prefix);
      if (prefixEntries) prefixEntries.push(entry);
      else entriesByPrefix.set(prefix, [entry]);
    }
  }

  return {
    getCandidates: (words) =>
      words
        .map((word) => entriesByPrefix.get(word.slice(0, MAX_PREFIX_LENGTH)) ?? [])
        .reduce((shortest, other) => (other.length < shortest.length ? other : shortest), entries),
  };
}
