import type { RouteDefinition } from '@/app/navigation/types';

export type TelegramsRouteParams = {
  Telegram: undefined;
  TelegramComposer: undefined;
  Telegrams: undefined;
  TelegramDetail: { telegramId: string };
};

export const telegramsRoutes: RouteDefinition[] = [];
