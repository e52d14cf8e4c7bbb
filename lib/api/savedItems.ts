import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountId } from '@/lib/auth/authStore';

import { useApi } from './ApiProvider';
import { readBody } from './client';
import { offlineQueryOptions } from './queryClient';
import type { Schemas } from './types';

export type SavedText = Schemas['SavedText'];
export type SavedRecipient = Schemas['SavedRecipient'];

type Resource = 'savedTexts' | 'savedRecipients';
/** An item without an `id` is added; one with an `id` is replaced. */
type ItemInput<Item> = Omit<Item, 'id'> & { id?: string };

function useItems<Item>(resource: Resource, fetchItems: () => Promise<{ items: Item[] }>) {
  const accountId = useAccountId();
  return useQuery({
    queryKey: [resource, accountId],
    queryFn: async () => (await fetchItems()).items,
    enabled: accountId !== null,
    ...offlineQueryOptions,
  });
}

/** Succeeds once the list has been fetched again, so that it already shows the change. */
function useItemMutation<Input>(
  resource: Resource,
  mutationFn: (input: Input) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [resource] }),
  });
}

export function useSavedTexts() {
  const api = useApi();
  return useItems('savedTexts', () => readBody(api.GET('/saved-texts')));
}

export function useSaveText() {
  const api = useApi();
  return useItemMutation('savedTexts', ({ id, ...body }: ItemInput<SavedText>) =>
    id
      ? readBody(api.PUT('/saved-texts/{id}', { params: { path: { id } }, body }))
      : readBody(api.POST('/saved-texts', { body })),
  );
}

export function useDeleteText() {
  const api = useApi();
  return useItemMutation('savedTexts', (id: string) =>
    readBody(api.DELETE('/saved-texts/{id}', { params: { path: { id } } })),
  );
}

export function useSavedRecipients() {
  const api = useApi();
  return useItems('savedRecipients', () => readBody(api.GET('/saved-recipients')));
}

export function useSaveRecipient() {
  const api = useApi();
  return useItemMutation('savedRecipients', ({ id, ...body }: ItemInput<SavedRecipient>) =>
    id
      ? readBody(api.PUT('/saved-recipients/{id}', { params: { path: { id } }, body }))
      : readBody(api.POST('/saved-recipients', { body })),
  );
}

export function useDeleteRecipient() {
  const api = useApi();
  return useItemMutation('savedRecipients', (id: string) =>
    readBody(api.DELETE('/saved-recipients/{id}', { params: { path: { id } } })),
  );
}
