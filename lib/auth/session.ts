import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/lib/api/types';
import { clearDrafts } from '@/lib/drafts/draftStore';
import type { AppServices } from '@/lib/services/AppServices';
import { useServices } from '@/lib/services/servicesContext';
import { useSettingsStore } from '@/lib/settings/settingsStore';

import { signedOutState, useAuthStore } from './authStore';
import { clearAccountData } from './clearAccountData';
import { clearInterruptedInput } from './interruptedInputStore';

export const TOKEN_STORAGE_KEY = 'authToken';

export type SessionDependencies = { services: AppServices; queryClient: QueryClient };

export function useSessionDependencies(): SessionDependencies {
  return { services: useServices(), queryClient: useQueryClient() };
}

/** Loads the stored session without a request, so a start without a connection stays signed in. */
export async function restoreSession({ secureStorage }: AppServices): Promise<void> {
  await useAuthStore.persist.rehydrate();
  const { user } = useAuthStore.getState();
  if (!user) {
    // The iOS keychain survives an uninstall.
    await secureStorage.deleteItem(TOKEN_STORAGE_KEY);
    return;
  }
  // A backup restored to another phone has the profile but not the token.
  const token = await secureStorage.getItem(TOKEN_STORAGE_KEY).catch(() => null);
  if (token) useAuthStore.setState({ token });
  else markSessionExpired(user);
}

function markSessionExpired({ id, email }: Schemas['User']): void {
  useAuthStore.setState({ ...signedOutState, status: 'expired', expiredAccount: { id, email } });
}

function clearTypedInput(): void {
  clearDrafts();
  clearInterruptedInput();
}

/** Erases what an expired session left behind, unless `nextAccountId` is the same member's. */
async function clearExpiredAccount(
  dependencies: SessionDependencies,
  nextAccountId: string | null,
) {
  const { expiredAccount } = useAuthStore.getState();
  if (!expiredAccount || expiredAccount.id === nextAccountId) return;
  clearTypedInput();
  await clearAccountData(dependencies, expiredAccount.id);
}

export async function startSession(
  dependencies: SessionDependencies,
  { token, user }: Schemas['Session'],
): Promise<void> {
  await dependencies.services.secureStorage.setItem(TOKEN_STORAGE_KEY, token);
  await clearExpiredAccount(dependencies, user.id);
  useSettingsStore.setState({ language: user.language, theme: user.theme });
  useAuthStore.setState({ ...signedOutState, status: 'member', user, token });
}

export async function continueAsGuest(dependencies: SessionDependencies): Promise<void> {
  await clearExpiredAccount(dependencies, null);
  useAuthStore.setState({ ...signedOutState, status: 'guest' });
}

async function clearSessionData(dependencies: SessionDependencies, accountId: string) {
  await Promise.all([
    dependencies.services.secureStorage.deleteItem(TOKEN_STORAGE_KEY),
    clearAccountData(dependencies, accountId),
  ]);
}

/** After a 401. Keeps the drafts, so that the member loses no typing by signing in again. */
export async function expireSession(dependencies: SessionDependencies): Promise<void> {
  const { user } = useAuthStore.getState();
  if (!user) return;
  markSessionExpired(user);
  await clearSessionData(dependencies, user.id);
}

/** After sign-out or deletion. Leaves nothing of the account on the phone. */
export async function endSession(dependencies: SessionDependencies): Promise<void> {
  const { user } = useAuthStore.getState();
  useAuthStore.setState(signedOutState);
  clearTypedInput();
  if (user) await clearSessionData(dependencies, user.id);
}
