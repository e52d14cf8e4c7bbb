import { useMutation, useQuery } from '@tanstack/react-query';

import { updateMember, useAccountId } from '@/lib/auth/authStore';
import { endSession, useSessionDependencies } from '@/lib/auth/session';

import { useApi } from './ApiProvider';
import { readBody } from './client';
import { passwordMutationOptions } from './queryClient';
import type { Schemas } from './types';

const PROFILE_STALE_TIME_MS = 60 * 60_000;

/** Keeps the stored profile current, and so finds out at launch that a token was revoked. */
export function useProfileRefresh(): void {
  const api = useApi();
  const accountId = useAccountId();
  useQuery({
    queryKey: ['profile', accountId],
    queryFn: async () => {
      const user = await readBody(api.GET('/me'));
      updateMember(user);
      return user;
    },
    enabled: accountId !== null,
    staleTime: PROFILE_STALE_TIME_MS,
  });
}

export function useUpdateProfile() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['ProfileUpdate']) => readBody(api.PATCH('/me', { body })),
    onSuccess: updateMember,
    // Sends updates one at a time, so that the server stores the last one.
    scope: { id: 'profile' },
  });
}

export function useChangePassword() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['PasswordChange']) => readBody(api.PUT('/me/password', { body })),
    ...passwordMutationOptions,
  });
}

export function useDeletionWarnings() {
  const api = useApi();
  return useQuery({
    queryKey: ['deletionWarnings', useAccountId()],
    queryFn: () => readBody(api.GET('/me/deletion-warnings')),
    gcTime: 0,
  });
}

/** `onDeleted` runs before the session ends, which unmounts the caller. */
export function useDeleteAccount(onDeleted: () => void) {
  const api = useApi();
  const dependencies = useSessionDependencies();
  return useMutation({
    mutationFn: (body: { password: string }) => readBody(api.DELETE('/me', { body })),
    ...passwordMutationOptions,
    onSuccess: () => {
      onDeleted();
      return endSession(dependencies);
    },
  });
}
