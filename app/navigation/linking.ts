import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';

import { stackRoutes } from './stackRoutes';
import { tabRoutes } from './tabRoutes';
import type { StackParams } from './types';

function collectPaths(routes: { name: string; path?: string }[]): Record<string, string> {
  return Object.fromEntries(
    routes.flatMap(({ name, path }) => (path === undefined ? [] : [[name, path]])),
  );
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/'), 'turna://'],
  // The default drops a link that takes more than 150 ms to read, as it can on a cold start.
  getInitialURL,
  config: {
    // A link opened from a cold start has Home behind it.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: collectPaths(tabRoutes) }, ...collectPaths(stackRoutes) },
  },
};
