import type { RouteDefinition } from '@/app/navigation/types';

export type AccountRouteParams = {
  EditProfile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const accountRoutes: RouteDefinition[] = [];
