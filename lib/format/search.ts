/** Drops case and accents, so that `igdir` matches Iğdır and `ISTANBUL` matches İstanbul. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i');
}

/** The items whose text holds every word of `searchText`. */
export function filterBySearch<Item>(
  items: readonly Item[],
  searchText: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = foldText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
