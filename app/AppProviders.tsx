import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/Toast';
import { ApiProvider } from '@/lib/api/ApiProvider';
import { persistOptions } from '@/lib/api/queryClient';
import { FormatContext, useCurrentFormatters } from '@/lib/format/useFormat';
import type { AppServices } from '@/lib/services/AppServices';
import { ServicesContext, useServices } from '@/lib/services/servicesContext';
import { useSettingsStore } from '@/lib/settings/settingsStore';
import { ColorSchemeContext } from '@/theme';

type Props = {
  services: AppServices;
  apiUrl: string;
  queryClient: QueryClient;
  children: ReactNode;
};

/** Everything that screens read from context, apart from navigation. */
export function AppProviders({ services, apiUrl, queryClient, children }: Props) {
  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ApiProvider url={apiUrl}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <SettingsProviders>{children}</SettingsProviders>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ApiProvider>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}

function SettingsProviders({ children }: { children: ReactNode }) {
  const { applyNativeTheme } = useServices();
  const theme = useSettingsStore((state) => state.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  useEffect(() => applyNativeTheme(theme, colorScheme), [applyNativeTheme, theme, colorScheme]);
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <FormatContext value={useCurrentFormatters()}>{children}</FormatContext>
    </ColorSchemeContext>
  );
}

/** Hosts sheets and toasts above the screens. It sits inside navigation, which sheets may use. */
export function Overlays({ children }: { children: ReactNode }) {
  return (
    <>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
