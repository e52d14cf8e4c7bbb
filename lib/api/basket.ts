import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountId } from '@/lib/auth/authStore';

import { useApi } from './ApiProvider';
import { readBody } from './client';
import type { Schemas } from './types';

export type Basket = Schemas['Basket'];
export type BasketLine = Schemas['BasketLine'];
export type PricedLine = Schemas['PricedLine'];
type LineInput = { productId: string; qty: number };

const mutationKey = ['basket'];

export function useBasket() {
  const api = useApi();
  const accountId = useAccountId();
  return useQuery({
    queryKey: ['basket', accountId],
    queryFn: () => readBody(api.GET('/basket')),
    enabled: accountId !== null,
    // Other buyers change what is available.
    staleTime: 0,
  });
}

export function useIsBasketUpdating(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}

/** Sends changes one at a time, and shows `predictLines` until the last of them is answered. */
function useBasketMutation(
  mutationFn: (line: LineInput) => Promise<Basket>,
  predictLines?: (lines: BasketLine[], change: LineInput) => BasketLine[],
) {
  const queryClient = useQueryClient();
  const queryKey = ['basket', useAccountId()];
  return useMutation({
    mutationKey,
    mutationFn,
    scope: { id: 'basket' },
    onMutate: async (change) => {
      if (!predictLines) return;
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Basket>(
        queryKey,
        (basket) => basket && { ...basket, lines: predictLines(basket.lines, change) },
      );
    },
    onSuccess: async (basket) => {
      if (queryClient.isMutating({ mutationKey }) > 1) return;
      // A refetch that started before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, basket);
    },
    onError: (_error, { productId }) => {
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: ['product', productId] });
    },
  });
}

export function useAddToBasket() {
  const api = useApi();
  return useBasketMutation((body) => readBody(api.POST('/basket/lines', { body })));
}

/** A `qty` of 0 removes the line. */
export function useSetBasketQty() {
  const api = useApi();
  return useBasketMutation(
    ({ productId, qty }) => {
      const params = { path: { productId } };
      return qty === 0
        ? readBody(api.DELETE('/basket/lines/{productId}', { params }))
        : readBody(api.PUT('/basket/lines/{productId}', { params, body: { qty } }));
    },
    (lines, { productId, qty }) =>
      lines
        .map((line) => (line.productId === productId ? { ...line, qty } : line))
        .filter((line) => line.qty > 0),
  );
}
