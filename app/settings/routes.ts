import type { RouteDefinition } from '@/app/navigation/types';

import { SettingsScreen } from './SettingsScreen';

export type SettingsRouteParams = { Settings: undefined };

export const settingsRoutes: RouteDefinition[] = [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
];
