import type { RouteDefinition } from '@/app/navigation/types';

export type SavedItemsRouteParams = {
  SavedTexts: undefined;
  SavedRecipients: undefined;
};

export const savedItemsRoutes: RouteDefinition[] = [];
