import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useAccountId } from '@/lib/auth/authStore';
import {
  clearDraft,
  clearDraftOfPurchase,
  getLatestPurchaseId,
  setDraftPurchase,
} from '@/lib/drafts/draftStore';
import { useServices } from '@/lib/services/servicesContext';

import { useApi } from './ApiProvider';
import { readBody } from './client';
import { createPagingOptions } from './paging';
import { offlineQueryOptions } from './queryClient';
import type { Schemas } from './types';

export type Consignment = Schemas['Consignment'];
export type ConsignmentInput = Schemas['ConsignmentInput'];
export type ConsignmentQuoteQuery = Schemas['ConsignmentQuoteQuery'];

const getDetailKey = (accountId: string | null, id: string) => [
  'consignments',
  accountId,
  'detail',
  id,
];

export function usePickupOptions() {
  const api = useApi();
  return useQuery({
    queryKey: ['consignments', useAccountId(), 'pickupOptions'],
    queryFn: () => readBody(api.GET('/consignments/pickup-options')),
  });
}

/** Idle while `body` is `null`. */
export function useConsignmentQuote(body: ConsignmentQuoteQuery | null) {
  const api = useApi();
  return useQuery({
    queryKey: ['consignments', useAccountId(), 'quote', body],
    queryFn: body ? () => readBody(api.POST('/consignments/quote', { body })) : skipToken,
  });
}

/** Newest first, and readable offline. */
export function useConsignments() {
  const api = useApi();
  const accountId = useAccountId();
  return useInfiniteQuery({
    ...offlineQueryOptions,
    queryKey: ['consignments', accountId, 'list'],
    ...createPagingOptions((cursor) =>
      readBody(api.GET('/consignments', { params: { query: { cursor } } })),
    ),
    enabled: accountId !== null,
  });
}

/** Starts from the list and keeps it current, because the list is what opens offline. */
export function useConsignment(id: string) {
  const api = useApi();
  const accountId = useAccountId();
  const listQuery = useConsignments();
  return useQuery({
    queryKey: getDetailKey(accountId, id),
    queryFn: () => readBody(api.GET('/consignments/{id}', { params: { path: { id } } })),
    initialData: () => listQuery.data?.find((consignment) => consignment.id === id),
    initialDataUpdatedAt: listQuery.dataUpdatedAt,
    staleTime: 0,
    enabled: accountId !== null,
  });
}

/** Mutation callbacks: show the response at once, and reload the rest whatever the outcome. */
function useCacheUpdates() {
  const accountId = useAccountId();
  const queryClient = useQueryClient();
  return {
    cacheConsignment: (consignment: Consignment) =>
      queryClient.setQueryData(getDetailKey(accountId, consignment.id), consignment),
    reloadConsignments: () => void queryClient.invalidateQueries({ queryKey: ['consignments'] }),
  };
}

/** Fails silently: an order that was paid meanwhile must stay, and any other expires by itself. */
function useDiscardOrder() {
  const api = useApi();
  const { reloadConsignments } = useCacheUpdates();
  return useMutation({
    mutationFn: (id: string) =>
      readBody(api.DELETE('/consignments/{id}', { params: { path: { id } } })),
    onSuccess: reloadConsignments,
  });
}

/** A pre-acceptance ends the form's draft. An order keeps it until the payment. */
export function useCreateConsignment() {
  const api = useApi();
  const { cacheConsignment, reloadConsignments } = useCacheUpdates();
  const discardMutation = useDiscardOrder();
  return useMutation({
    mutationFn: ({ body, idempotencyKey }: { body: ConsignmentInput; idempotencyKey: string }) =>
      readBody(
        api.POST('/consignments', {
          params: { header: { 'idempotency-key': idempotencyKey } },
          body,
        }),
      ),
    onSuccess: (consignment) => {
      cacheConsignment(consignment);
      const previousId = getLatestPurchaseId('consignment');
      if (previousId && previousId !== consignment.id) discardMutation.mutate(previousId);
      if (consignment.kind === 'order') setDraftPurchase('consignment', consignment.id);
      else clearDraft('consignment');
    },
    onSettled: reloadConsignments,
  });
}

export function useCancelConsignment(id: string) {
  const api = useApi();
  const { cacheConsignment, reloadConsignments } = useCacheUpdates();
  return useMutation({
    mutationFn: () => readBody(api.POST('/consignments/{id}/cancel', { params: { path: { id } } })),
    onSuccess: (consignment) => {
      cacheConsignment(consignment);
      // Submitting that form again would replay the cancelled order.
      clearDraftOfPurchase('consignment', id);
    },
    onSettled: reloadConsignments,
  });
}

export function useShareLabel({ id, reference }: Consignment) {
  const api = useApi();
  const { shareSheet } = useServices();
  return useMutation({
    mutationFn: async () => {
      const buffer = await readBody(
        api.GET('/consignments/{id}/label', { params: { path: { id } }, parseAs: 'arrayBuffer' }),
      );
      await shareSheet.sharePdf(`turna-${reference}.pdf`, new Uint8Array(buffer));
    },
  });
}
