import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountId } from '@/lib/auth/authStore';
import {
  ensureIdempotencyKey,
  getLatestPurchaseId,
  resetIdempotencyKey,
  setDraftPurchase,
} from '@/lib/drafts/draftStore';
import {
  forgetTelegram,
  getRememberedTelegram,
  rememberTelegram,
  useRememberedTelegram,
} from '@/lib/telegrams/rememberedTelegramsStore';

import { useApi } from './ApiProvider';
import { readBody, type ApiClient } from './client';
import { hasErrorCode } from './errors';
import { createPagingOptions } from './paging';
import type { Schemas } from './types';

export type Telegram = Schemas['Telegram'];
export type TelegramStatus = Schemas['TelegramStatus'];
export type TelegramOccasion = Schemas['TelegramOccasion'];
export type DeliveryOptions = Schemas['TelegramDeliveryOptions'];
export type TelegramQuote = Schemas['TelegramQuote'];

type Proof = Schemas['TelegramProof'];
type TelegramInput = Schemas['TelegramInput'];

const getDetailKey = (accountId: string | null, id: string) => [
  'telegrams',
  accountId,
  'detail',
  id,
];

const toProof = ({ reference, senderPhone }: Proof): Proof => ({ reference, senderPhone });

/** Without a `proof`, the telegram must be the signed-in member's. */
function fetchTelegram(api: ApiClient, id: string, proof: Proof | undefined) {
  return proof
    ? readBody(api.POST('/telegrams/lookup', { body: toProof(proof) }))
    : readBody(api.GET('/telegrams/{id}', { params: { path: { id } } }));
}

export function useDeliveryOptions() {
  const api = useApi();
  return useQuery({
    queryKey: ['telegrams', 'deliveryOptions'],
    queryFn: () => readBody(api.GET('/telegrams/delivery-options')),
  });
}

export function useTelegramQuote(choice: Schemas['TelegramDeliveryChoice'], isEnabled: boolean) {
  const api = useApi();
  return useQuery({
    queryKey: ['telegrams', 'quote', choice],
    queryFn: () => readBody(api.POST('/telegrams/quote', { body: choice })),
    enabled: isEnabled,
  });
}

/** Fails silently: a telegram that was paid meanwhile must stay, and any other times out. */
function useDiscardTelegram() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => {
      const proof = getRememberedTelegram(id);
      const body = { guestProof: proof && toProof(proof) };
      return readBody(api.POST('/telegrams/{id}/discard', { params: { path: { id } }, body }));
    },
    onSuccess: (_response, id) => {
      forgetTelegram(id);
      void queryClient.invalidateQueries({ queryKey: ['telegrams'] });
    },
  });
}

/** Resolves to the draft's telegram. Submitting an unchanged draft again reuses that telegram. */
export function useCreateTelegram() {
  const api = useApi();
  const accountId = useAccountId();
  const queryClient = useQueryClient();
  const discardMutation = useDiscardTelegram();

  const postDraft = (body: TelegramInput) => {
    const header = { 'idempotency-key': ensureIdempotencyKey('telegram') };
    return readBody(api.POST('/telegrams', { params: { header }, body }));
  };

  return useMutation({
    mutationFn: async (body: TelegramInput) => {
      const created = await postDraft(body);
      // A replayed response may describe a telegram whose payment has since timed out.
      const current = await fetchTelegram(api, created.id, accountId ? undefined : created);
      if (current.status !== 'failed') return current;
      resetIdempotencyKey('telegram');
      return postDraft(body);
    },
    onSuccess: (telegram) => {
      const previousId = getLatestPurchaseId('telegram');
      if (previousId && previousId !== telegram.id) discardMutation.mutate(previousId);
      setDraftPurchase('telegram', telegram.id);
      if (!accountId) rememberTelegram(telegram);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['telegrams'] }),
  });
}

export function useMemberTelegrams() {
  const api = useApi();
  const accountId = useAccountId();
  return useInfiniteQuery({
    queryKey: ['telegrams', accountId, 'list'],
    ...createPagingOptions((cursor) =>
      readBody(api.GET('/telegrams', { params: { query: { cursor } } })),
    ),
    enabled: accountId !== null,
  });
}

/** A telegram of the member, or one that this phone remembers. Idle for any other. */
export function useTelegram(id: string) {
  const api = useApi();
  const accountId = useAccountId();
  const proof = useRememberedTelegram(id);
  return useQuery({
    queryKey: getDetailKey(accountId, id),
    queryFn: () => fetchTelegram(api, id, proof),
    // Polling a deleted telegram would use up the server's limit on failed lookups.
    enabled: ({ state }) =>
      Boolean(proof ?? accountId) && !hasErrorCode(state.error, 'telegram_not_found'),
  });
}

/** Returns a function that stores a telegram, so that its detail opens without a request. */
export function useCacheTelegram(): (telegram: Telegram) => void {
  const accountId = useAccountId();
  const queryClient = useQueryClient();
  return (telegram) =>
    void queryClient.setQueryData(getDetailKey(accountId, telegram.id), telegram);
}

export function useLookUpTelegram() {
  const api = useApi();
  const accountId = useAccountId();
  const cacheTelegram = useCacheTelegram();
  return useMutation({
    mutationFn: (body: Proof) => readBody(api.POST('/telegrams/lookup', { body })),
    onSuccess: (telegram) => {
      cacheTelegram(telegram);
      rememberTelegram({ ...telegram, accountId });
    },
  });
}

export function useCancelTelegram(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const cacheTelegram = useCacheTelegram();
  const proof = useRememberedTelegram(id);
  const body = { guestProof: proof && toProof(proof) };
  return useMutation({
    mutationFn: () =>
      readBody(api.POST('/telegrams/{id}/cancel', { params: { path: { id } }, body })),
    onSuccess: cacheTelegram,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['telegrams'] }),
  });
}
