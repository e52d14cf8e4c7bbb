import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_RECENT_COUNT = 6;

type RecentNumbersState = { recentNumbers: string[] };

/** The numbers that were last looked up and found, newest first. */
export const useRecentNumbersStore = create<RecentNumbersState>()(
  persist((): RecentNumbersState => ({ recentNumbers: [] }), {
    name: 'recentTrackingNumbers',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function addRecentNumbers(trackingNumbers: string[]): void {
  useRecentNumbersStore.setState(({ recentNumbers }) => ({
    recentNumbers: [...new Set([...trackingNumbers, ...recentNumbers])].slice(0, MAX_RECENT_COUNT),
  }));
}

export function clearRecentNumbers(): void {
  useRecentNumbersStore.setState({ recentNumbers: [] });
}
