import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { useApi } from './ApiProvider';
import { readBody } from './client';
import { createPagingOptions } from './paging';
import type { Schemas } from './types';

export type Category = Schemas['Category'];
export type Product = Schemas['Product'];
export type ProductSort = 'newest' | 'price_asc' | 'price_desc';
export type ProductFilter = { categoryId?: string; query?: string; sort?: ProductSort };

const CATEGORIES_STALE_TIME_MS = 10 * 60_000;

export function useCategories() {
  const api = useApi();
  return useQuery({
    queryKey: ['categories'],
    queryFn: async () => (await readBody(api.GET('/categories'))).items,
    staleTime: CATEGORIES_STALE_TIME_MS,
  });
}

export function useProducts(filter: ProductFilter) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['products', filter],
    ...createPagingOptions((cursor) =>
      readBody(api.GET('/products', { params: { query: { ...filter, cursor } } })),
    ),
  });
}

export function useProduct(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['product', id],
    queryFn: () => readBody(api.GET('/products/{id}', { params: { path: { id } } })),
    // A product opened from a list shows at once, while its price and stock are refreshed.
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<{ items: Product[] }>>({ queryKey: ['products'] })
        .flatMap(([, data]) => data?.pages ?? [])
        .flatMap((page) => page.items)
        .find((product) => product.id === id),
    initialDataUpdatedAt: 0,
  });
}
