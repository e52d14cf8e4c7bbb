const turkishCollator = new Intl.Collator('tr', { numeric: true });

/** Sorts by the Turkish alphabet: Çanakkale after Bursa, Iğdır before İstanbul. */
export function compareTurkish(left: string, right: string): number {
  return turkishCollator.compare(left, right);
}

/** Removes case, diacritics and repeated spaces, so that `igdir` matches `Iğdır`. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A LIKE pattern for a column that holds `foldForSearch` text; `%` and `_` match literally. */
export function createSearchPattern(query: string): string {
  return `%${foldForSearch(query).replace(/[\\%_]/g, '\\$&')}%`;
}

/** The distinct words of `text`, without case or diacritics. */
export function splitWords(text: string): string[] {
  return [...new Set(foldForSearch(text).match(/[\p{Letter}\p{Number}]+/gu))];
}
