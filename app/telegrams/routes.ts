import type { RouteDefinition } from '@/app/navigation/types';

import { ComposerScreen } from './composer/ComposerScreen';
import { TelegramDetailScreen } from './detail/TelegramDetailScreen';
import { LookupScreen } from './LookupScreen';
import { TelegramListScreen } from './TelegramListScreen';
import { TelegramScreen } from './TelegramScreen';

export type TelegramsRouteParams = {
  Telegram: undefined;
  TelegramComposer: undefined;
  TelegramLookup: undefined;
  Telegrams: undefined;
  TelegramDetail: { telegramId: string };
};

export const telegramsRoutes: RouteDefinition[] = [
  { name: 'Telegram', component: TelegramScreen, path: 'telegram' },
  { name: 'TelegramComposer', component: ComposerScreen, path: 'telegram/new' },
  { name: 'TelegramLookup', component: LookupScreen, path: 'telegram/lookup' },
  { name: 'Telegrams', component: TelegramListScreen, path: 'telegrams' },
  { name: 'TelegramDetail', component: TelegramDetailScreen, path: 'telegrams/:telegramId' },
];
