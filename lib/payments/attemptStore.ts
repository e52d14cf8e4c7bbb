import { create } from 'zustand';

import { useAuthStore } from '@/lib/auth/authStore';
import type { AppServices } from '@/lib/services/AppServices';

import type { Purchase } from './purchase';

export const ATTEMPT_STORAGE_KEY = 'paymentAttempt';

export type PaymentAttempt = { id: string; token: string; purchase: Purchase };

/** The latest payment. Secure storage holds a copy until the user has seen its result. */
export const useAttemptStore = create<{ attempt: PaymentAttempt | null }>(() => ({
  attempt: null,
}));

export async function saveAttempt({ secureStorage }: AppServices, attempt: PaymentAttempt) {
  await secureStorage.setItem(ATTEMPT_STORAGE_KEY, JSON.stringify(attempt));
  useAttemptStore.setState({ attempt });
}

/** The attempt stays on screen, but the next start does not resume it. */
export function deleteStoredAttempt({ secureStorage }: AppServices): Promise<void> {
  return secureStorage.deleteItem(ATTEMPT_STORAGE_KEY);
}

export function clearAttempt(services: AppServices): Promise<void> {
  useAttemptStore.setState({ attempt: null });
  return deleteStoredAttempt(services);
}

/** Call after `restoreSession`. */
export async function restoreAttempt(services: AppServices): Promise<void> {
  // The iOS keychain survives an uninstall.
  if (useAuthStore.getState().status === 'undecided') return clearAttempt(services);
  const storedAttempt = await services.secureStorage.getItem(ATTEMPT_STORAGE_KEY);
  if (!storedAttempt) return;
  useAttemptStore.setState({ attempt: JSON.parse(storedAttempt) as PaymentAttempt });
}
