import { NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SheetUnderlay } from '@/components/SheetUnderlay';
import { createQueryClient } from '@/lib/api/queryClient';
import type { AppServices } from '@/lib/services/AppServices';

import { AppEffects } from './AppEffects';
import { AppProviders, Overlays } from './AppProviders';
import { linking } from './navigation/linking';
import { RootStack } from './navigation/RootStack';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import { useStartup } from './useStartup';

void SplashScreen.preventAutoHideAsync();

type Props = { services: AppServices; apiUrl: string };

export function App({ services, apiUrl }: Props) {
  const [queryClient] = useState(createQueryClient);
  const isReady = useStartup(services);
  if (!isReady) return null;

  return (
    <AppProviders services={services} apiUrl={apiUrl} queryClient={queryClient}>
      <ErrorBoundary>
        <Navigation />
      </ErrorBoundary>
    </AppProviders>
  );
}

function Navigation() {
  const theme = useNavigationTheme();
  // Without the persisted query cache, the first screen would start as a skeleton.
  const isRestoringCache = useIsRestoring();
  if (isRestoringCache) return null;

  return (
    <NavigationContainer linking={linking} theme={theme} onReady={SplashScreen.hide}>
      <Overlays>
        <SheetUnderlay>
          <RootStack />
        </SheetUnderlay>
        <AppEffects />
      </Overlays>
    </NavigationContainer>
  );
}
