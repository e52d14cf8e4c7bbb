import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '@/lib/api/types';

export type User = Schemas['User'];

type AuthState = {
  /**
   * `undecided` until the user signs in or chooses to continue as a guest, and `expired` once the
   * server has rejected the member's token.
   */
  status: 'undecided' | 'guest' | 'member' | 'expired';
  user: User | null;
  /** Held in memory here; its only stored copy is in secure storage. */
  token: string | null;
  /** While `expired`: the member whose drafts the phone still holds. */
  expiredAccount: Pick<User, 'id' | 'email'> | null;
  /** The member changed the language or the theme, and the server has yet to store it. */
  hasUnsavedSettings: boolean;
};

export const signedOutState: AuthState = {
  status: 'undecided',
  user: null,
  token: null,
  expiredAccount: null,
  hasUnsavedSettings: false,
};

export const useAuthStore = create<AuthState>()(
  persist(() => signedOutState, {
    name: 'auth',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ token, ...storedState }) => storedState,
    // `restoreSession` loads it together with the token.
    skipHydration: true,
  }),
);

/** Stores a newer profile, unless its member signed out while the request was under way. */
export function updateMember(user: User): void {
  if (useAuthStore.getState().user?.id === user.id) useAuthStore.setState({ user });
}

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
