import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { QueryClient } from '@tanstack/react-query';
import { act, renderAsync, renderHookAsync } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { AppProviders, Overlays } from '@/app/AppProviders';
import { createQueryClient, persistOptions } from '@/lib/api/queryClient';
import { useAuthStore, type User } from '@/lib/auth/authStore';
import { TOKEN_STORAGE_KEY } from '@/lib/auth/session';
import { useConnectivityStore } from '@/lib/connectivity/connectivityStore';
import type { AppServices } from '@/lib/services/AppServices';
import { useSettingsStore, type Settings } from '@/lib/settings/settingsStore';

import { API_URL } from './apiStub';
import { createFakeServices } from './fakeServices';
import { TEST_TOKEN } from './members';

const TAB_BAR_HEIGHT = 64;

const Stack = createNativeStackNavigator();

type AppOptions = Partial<Settings> & {
  /** Without a member the user is a guest. */
  member?: User;
  isOffline?: boolean;
  services?: Partial<AppServices>;
  /** Pass one from `createTestQueryClient` to start with cached data. */
  queryClient?: QueryClient;
};

type ScreenOptions = AppOptions & {
  routeName?: string;
  params?: object;
  isTab?: boolean;
  /** Real screens that the test navigates to, by route name. */
  otherScreens?: Record<string, ComponentType<never>>;
};

type RouteSummary = { name: string; params?: object };

export function createTestQueryClient() {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  // A pending garbage collection timer would keep Jest from exiting.
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return queryClient;
}

export function setOffline(isOffline: boolean) {
  return act(async () => useConnectivityStore.setState({ hasNetwork: !isOffline }));
}

async function prepareApp({ member, isOffline, language, theme, ...options }: AppOptions) {
  const services = { ...createFakeServices(), ...options.services };
  const queryClient = options.queryClient ?? createTestQueryClient();

  useSettingsStore.setState({ language: language ?? 'en', theme: theme ?? 'system' });
  useConnectivityStore.setState({ hasNetwork: !isOffline });
  if (member) {
    await services.secureStorage.setItem(TOKEN_STORAGE_KEY, TEST_TOKEN);
    useAuthStore.setState({ status: 'member', user: member, token: TEST_TOKEN });
  } else {
    useAuthStore.setState({ status: 'guest', user: null, token: null });
  }
  // The persister is throttled, so the previous test's cache can be written after that test ends.
  await persistOptions.persister.removeClient();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={services} apiUrl={API_URL} queryClient={queryClient}>
        {children}
      </AppProviders>
    );
  }
  return { services, queryClient, Providers };
}

function getDestination({ payload }: NavigationAction) {
  const destination = payload as RouteSummary | { routes: RouteSummary[] } | undefined;
  return destination && 'routes' in destination ? destination.routes.at(-1) : destination;
}

function EmptyScreen() {
  return null;
}

/** Mounts one screen in the app's providers and a stack, on top of an empty `Previous` route. */
export async function renderScreen(component: ComponentType<never>, options: ScreenOptions = {}) {
  const { routeName = 'Current', params, isTab, otherScreens } = options;
  const { services, queryClient, Providers } = await prepareApp(options);
  const screens = { Previous: EmptyScreen, [routeName]: component, ...otherScreens };
  const navigation = createNavigationContainerRef<ParamListBase>();
  let unmountedRoute: RouteSummary | undefined;

  await renderAsync(
    <Providers>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Previous' }, { name: routeName, params }] }}
        onStateChange={() => (unmountedRoute = undefined)}
        onUnhandledAction={(action) => (unmountedRoute = getDestination(action))}
      >
        <Overlays>
          <BottomTabBarHeightContext value={isTab ? TAB_BAR_HEIGHT : undefined}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {Object.entries(screens).map(([name, screen]) => (
                <Stack.Screen key={name} name={name} component={screen as ComponentType} />
              ))}
            </Stack.Navigator>
          </BottomTabBarHeightContext>
        </Overlays>
      </NavigationContainer>
    </Providers>,
  );

  /** Where navigation last went, including a route that this test did not mount. */
  function getCurrentRoute() {
    const route = unmountedRoute ?? navigation.getCurrentRoute();
    return { name: route?.name, params: route?.params };
  }
  return { services, queryClient, navigation, getCurrentRoute };
}

/** Mounts `element` as the content of a screen. */
export function renderComponent(element: ReactElement, options?: ScreenOptions) {
  return renderScreen(() => element, options);
}

/** Runs a hook in the app's providers, without navigation. */
export async function renderAppHook<Result>(useHook: () => Result, options: AppOptions = {}) {
  const { services, queryClient, Providers } = await prepareApp(options);
  return { services, queryClient, ...(await renderHookAsync(useHook, { wrapper: Providers })) };
}
