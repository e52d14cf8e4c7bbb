import type { QueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/lib/services/AppServices';

import { useAuthStore, type User } from './authStore';
import { clearAccountData } from './clearAccountData';

export const TOKEN_STORAGE_KEY = 'authToken';

export type SessionDependencies = { services: AppServices; queryClient: QueryClient };

/** Loads the stored session without a request, so a start without a connection stays signed in. */
export async function restoreSession({ secureStorage }: AppServices): Promise<void> {
  await useAuthStore.persist.rehydrate();
  if (useAuthStore.getState().status !== 'member') {
    // The iOS keychain survives an uninstall.
    await secureStorage.deleteItem(TOKEN_STORAGE_KEY);
    return;
  }
  const token = await secureStorage.getItem(TOKEN_STORAGE_KEY);
  useAuthStore.setState(token ? { token } : { status: 'undecided', user: null });
}

export async function startSession(
  { services }: SessionDependencies,
  { token, user }: { token: string; user: User },
): Promise<void> {
  await services.secureStorage.setItem(TOKEN_STORAGE_KEY, token);
  useAuthStore.setState({ status: 'member', user, token });
}

export async function endSession(dependencies: SessionDependencies): Promise<void> {
  const { user } = useAuthStore.getState();
  if (!user) return;
  useAuthStore.setState({ status: 'undecided', user: null, token: null });
  await dependencies.services.secureStorage.deleteItem(TOKEN_STORAGE_KEY);
  await clearAccountData(dependencies, user.id);
}
