import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '@/lib/api/types';

const MAX_REMEMBERED_COUNT = 50;

/** What opens a telegram without an account. */
export type RememberedTelegram = Pick<Schemas['Telegram'], 'id' | 'reference' | 'senderPhone'> & {
  /** The member who looked it up, whose sign-out removes it. */
  accountId?: string | null;
};

type RememberedState = { telegrams: RememberedTelegram[] };

/** The telegrams that a guest sent or that were looked up on this phone, newest first. */
export const useRememberedTelegramsStore = create<RememberedState>()(
  persist((): RememberedState => ({ telegrams: [] }), {
    name: 'rememberedTelegrams',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function rememberTelegram({
  id,
  reference,
  senderPhone,
  accountId,
}: RememberedTelegram): void {
  useRememberedTelegramsStore.setState(({ telegrams }) => ({
    telegrams: [
      { id, reference, senderPhone, accountId },
      ...telegrams.filter((telegram) => telegram.id !== id),
    ].slice(0, MAX_REMEMBERED_COUNT),
  }));
}

export function forgetTelegram(id: string): void {
  useRememberedTelegramsStore.setState(({ telegrams }) => ({
    telegrams: telegrams.filter((telegram) => telegram.id !== id),
  }));
}

export function forgetAccountTelegrams(accountId: string): void {
  useRememberedTelegramsStore.setState(({ telegrams }) => ({
    telegrams: telegrams.filter((telegram) => telegram.accountId !== accountId),
  }));
}

export function getRememberedTelegram(id: string): RememberedTelegram | undefined {
  return useRememberedTelegramsStore.getState().telegrams.find((telegram) => telegram.id === id);
}

export function useRememberedTelegram(id: string): RememberedTelegram | undefined {
  return useRememberedTelegramsStore(({ telegrams }) =>
    telegrams.find((telegram) => telegram.id === id),
  );
}
