import type { InfiniteData } from '@tanstack/react-query';

type Cursor = string | undefined;
type Page<Item> = { items: Item[]; nextCursor: string | null };

// Declared once, because a new `select` function would run again on every render.
function flattenPages<Item>({ pages }: InfiniteData<Page<Item>, Cursor>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Spread into `useInfiniteQuery` for a cursor-paginated route. Its `data` is the loaded items. */
export function createPagingOptions<Item>(fetchPage: (cursor: Cursor) => Promise<Page<Item>>) {
  return {
    queryFn: ({ pageParam }: { pageParam: Cursor }) => fetchPage(pageParam),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: flattenPages<Item>,
  };
}
