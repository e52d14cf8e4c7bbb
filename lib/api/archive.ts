import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountId } from '@/lib/auth/authStore';
import { useFollowedShipments } from '@/lib/realtime/followedShipments';

import { useApi } from './ApiProvider';
import { readBody } from './client';
import { offlineQueryOptions } from './queryClient';
import type { Schemas } from './types';

export type ArchiveEntry = Schemas['ArchiveEntry'];
export type NewArchiveEntry = Pick<ArchiveEntry, 'trackingNo'> &
  Partial<Pick<ArchiveEntry, 'label' | 'addedAt'>>;

/** The member's whole archive, newest first: live, and readable offline. */
export function useArchive() {
  const api = useApi();
  const accountId = useAccountId();
  const query = useQuery({
    queryKey: ['archive', accountId],
    queryFn: async () => (await readBody(api.GET('/archive'))).items,
    enabled: accountId !== null,
    ...offlineQueryOptions,
  });
  useFollowedShipments(query.data?.map(({ trackingNo }) => trackingNo) ?? []);
  return query;
}

/** Mutations show their result at once, then confirm the list with the server. */
function useArchiveCache() {
  const queryClient = useQueryClient();
  const queryKey = ['archive', useAccountId()];
  return {
    updateEntries: (update: (entries: ArchiveEntry[]) => ArchiveEntry[]) => {
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<ArchiveEntry[]>(queryKey, (entries) => entries && update(entries));
    },
    refetchEntries: () => void queryClient.invalidateQueries({ queryKey }),
  };
}

export function useAddArchiveEntry() {
  const api = useApi();
  const { updateEntries, refetchEntries } = useArchiveCache();
  return useMutation({
    mutationFn: (body: NewArchiveEntry) => readBody(api.POST('/archive', { body })),
    onSuccess: (entry) =>
      updateEntries((entries) =>
        [entry, ...entries.filter(({ trackingNo }) => trackingNo !== entry.trackingNo)].sort(
          (first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt),
        ),
      ),
    onSettled: refetchEntries,
  });
}

export function useSetArchiveLabel() {
  const api = useApi();
  const { updateEntries, refetchEntries } = useArchiveCache();
  return useMutation({
    mutationFn: ({ id, label }: Pick<ArchiveEntry, 'id' | 'label'>) =>
      readBody(api.PATCH('/archive/{id}', { params: { path: { id } }, body: { label } })),
    onSuccess: (_, { id, label }) =>
      updateEntries((entries) =>
        entries.map((entry) => (entry.id === id ? { ...entry, label } : entry)),
      ),
    onSettled: refetchEntries,
  });
}

export function useRemoveArchiveEntry() {
  const api = useApi();
  const { updateEntries, refetchEntries } = useArchiveCache();
  return useMutation({
    mutationFn: (id: string) => readBody(api.DELETE('/archive/{id}', { params: { path: { id } } })),
    onSuccess: (_, id) => updateEntries((entries) => entries.filter((entry) => entry.id !== id)),
    onSettled: refetchEntries,
  });
}
