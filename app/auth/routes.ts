import type { RouteDefinition } from '@/app/navigation/types';

export type AuthRouteParams = {
  SignIn: undefined;
  Register: undefined;
  ForgotPassword: undefined;
  LegacySignIn: undefined;
  VerifyEmail: undefined;
};

export const authRoutes: RouteDefinition[] = [];
