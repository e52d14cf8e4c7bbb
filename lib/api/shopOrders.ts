import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { useAccountId } from '@/lib/auth/authStore';
import {
  ensureIdempotencyKey,
  resetIdempotencyKey,
  setDraftPurchase,
} from '@/lib/drafts/draftStore';

import { useApi } from './ApiProvider';
import type { Basket } from './basket';
import { readBody, type ApiClient } from './client';
import { createPagingOptions } from './paging';
import type { Schemas } from './types';

export type ShopOrder = Schemas['ShopOrder'];
export type ShopOrderStatus = Schemas['ShopOrderStatus'];

type Checkout = { basket: Basket; address: Schemas['Address'] };

function fetchOrder(api: ApiClient, id: string) {
  return readBody(api.GET('/shop-orders/{id}', { params: { path: { id } } }));
}

function postOrder(api: ApiClient, { basket, address }: Checkout) {
  const lines = basket.lines.map(({ productId, qty }) => ({ productId, qty }));
  return readBody(
    api.POST('/shop-orders', {
      params: { header: { 'idempotency-key': ensureIdempotencyKey('checkout') } },
      body: { lines, address, expectedTotal: basket.total, termsAccepted: true },
    }),
  );
}

export function useShopOrders() {
  const api = useApi();
  const accountId = useAccountId();
  return useInfiniteQuery({
    queryKey: ['shopOrders', accountId],
    ...createPagingOptions((cursor) =>
      readBody(api.GET('/shop-orders', { params: { query: { cursor } } })),
    ),
    enabled: accountId !== null,
  });
}

/** An order opened from the list shows at once. */
export function useShopOrder(id: string) {
  const api = useApi();
  const accountId = useAccountId();
  const listState = useQueryClient().getQueryState<InfiniteData<{ items: ShopOrder[] }>>([
    'shopOrders',
    accountId,
  ]);
  return useQuery({
    queryKey: ['shopOrders', accountId, id],
    queryFn: () => fetchOrder(api, id),
    initialData: () =>
      listState?.data?.pages.flatMap((page) => page.items).find((order) => order.id === id),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    enabled: accountId !== null,
  });
}

/** Resolves to an order that can be paid. Submitting the same checkout again reuses that order. */
export function useCheckOut() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (checkout: Checkout) => {
      const { id } = await postOrder(api, checkout);
      // A replayed response may describe an order that has since timed out or been replaced.
      const order = await fetchOrder(api, id);
      if (order.status === 'pending_payment') return order;
      resetIdempotencyKey('checkout');
      return postOrder(api, checkout);
    },
    onSuccess: (order) => {
      setDraftPurchase('checkout', order.id);
      void queryClient.invalidateQueries({ queryKey: ['shopOrders'] });
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: ['basket'] }),
  });
}
