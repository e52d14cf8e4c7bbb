import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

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
  return useQuery({
    queryKey: ['product', id],
    queryFn: () => readBody(api.GET('/products/{id}', { params: { path: { id } } })),
  });
}

export function useRelatedProducts(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['relatedProducts', id],
    queryFn: async () =>
      (await readBody(api.GET('/products/{id}/related', { params: { path: { id } } }))).items,
  });
}

/** Returns a function that caches a list's product as stale: it shows at once, then refreshes. */
export function useCacheProduct(): (product: Product) => void {
  const queryClient = useQueryClient();
  return (product) =>
    void queryClient.setQueryData(['product', product.id], product, { updatedAt: 0 });
}
