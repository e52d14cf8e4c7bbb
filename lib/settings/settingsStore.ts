import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Language = 'en' | 'tr';
export type ThemePreference = 'light' | 'dark' | 'system';
export type Settings = { language: Language; theme: ThemePreference };

function getDefaultSettings(): Settings {
  return { language: getLocales()[0].languageCode === 'tr' ? 'tr' : 'en', theme: 'system' };
}

export const useSettingsStore = create<Settings>()(
  persist(getDefaultSettings, {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    // The app loads it before its first screen.
    skipHydration: true,
  }),
);

export function useLanguage(): Language {
  return useSettingsStore((state) => state.language);
}
