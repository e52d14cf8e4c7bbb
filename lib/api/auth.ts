import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateMember, useAuthStore } from '@/lib/auth/authStore';
import { endSession, startSession, useSessionDependencies } from '@/lib/auth/session';
import { useSettingsStore } from '@/lib/settings/settingsStore';

import { useApi } from './ApiProvider';
import { readBody } from './client';
import { passwordMutationOptions } from './queryClient';
import type { Schemas } from './types';

function useSessionMutation<Body>(requestSession: (body: Body) => Promise<Schemas['Session']>) {
  const dependencies = useSessionDependencies();
  return useMutation({
    mutationFn: async (body: Body) => startSession(dependencies, await requestSession(body)),
    ...passwordMutationOptions,
  });
}

export function useSignIn() {
  const api = useApi();
  return useSessionMutation((body: Schemas['Credentials']) =>
    readBody(api.POST('/auth/login', { body })),
  );
}

export function useRegister() {
  const api = useApi();
  const theme = useSettingsStore((state) => state.theme);
  return useSessionMutation((registration: Schemas['Registration']) =>
    readBody(api.POST('/auth/register', { body: { ...registration, theme } })),
  );
}

export function useLegacySignIn() {
  const api = useApi();
  const theme = useSettingsStore((state) => state.theme);
  return useSessionMutation((credentials: Schemas['LegacyCredentials']) =>
    readBody(api.POST('/auth/legacy', { body: { ...credentials, theme } })),
  );
}

/** Signs out on the phone without waiting for the server, so that it also works offline. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const dependencies = useSessionDependencies();
  return () => {
    const headers = { Authorization: `Bearer ${useAuthStore.getState().token}` };
    // If the request is lost, the token expires unused: the phone erases its only copy.
    api.POST('/auth/logout', { headers }).catch(() => undefined);
    return endSession(dependencies);
  };
}

export function useRequestPasswordReset() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: { email: string }) => readBody(api.POST('/auth/password-reset', { body })),
  });
}

export function useResendVerificationCode() {
  const api = useApi();
  return useMutation({ mutationFn: () => readBody(api.POST('/auth/email-verification')) });
}

export function useVerifyEmail() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code: string) =>
      readBody(api.POST('/auth/email-verification/confirm', { body: { code } })),
    onSuccess: (user) => {
      updateMember(user);
      void queryClient.invalidateQueries({ queryKey: ['lockerParcels'] });
    },
  });
}
