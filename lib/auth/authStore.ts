import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '@/lib/api/types';

export type User = Schemas['User'];

type AuthState = {
  /** `undecided` until the user signs in or chooses to continue as a guest. */
  status: 'undecided' | 'guest' | 'member';
  user: User | null;
  /** Held in memory here; its only stored copy is in secure storage. */
  token: string | null;
};

export const useAuthStore = create<AuthState>()(
  persist((): AuthState => ({ status: 'undecided', user: null, token: null }), {
    name: 'auth',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ status, user }) => ({ status, user }),
    // `restoreSession` loads it together with the token.
    skipHydration: true,
  }),
);

/** The signed-in member, or `null` for a guest. */
export function useMember(): User | null {
  return useAuthStore((state) => state.user);
}

/**
 * The member's id, or `null` for a guest. A query for a member's data has the key
 * `[resource, accountId, ...]`, so one account's cache can never answer for another.
 */
export function useAccountId(): string | null {
  return useAuthStore((state) => state.user?.id ?? null);
}
