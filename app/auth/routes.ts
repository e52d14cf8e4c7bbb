import type { RouteDefinition } from '@/app/navigation/types';

import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { LegacySignInScreen } from './LegacySignInScreen';
import { RegisterScreen } from './RegisterScreen';
import { SignInScreen } from './SignInScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';

export type AuthRouteParams = {
  SignIn: undefined;
  Register: undefined;
  ForgotPassword: { email: string } | undefined;
  LegacySignIn: undefined;
  VerifyEmail: undefined;
};

export const authRoutes: RouteDefinition[] = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', isGuestOnly: true },
  { name: 'Register', component: RegisterScreen, path: 'register', isGuestOnly: true },
  { name: 'ForgotPassword', component: ForgotPasswordScreen, isGuestOnly: true },
  { name: 'LegacySignIn', component: LegacySignInScreen, isGuestOnly: true },
  { name: 'VerifyEmail', component: VerifyEmailScreen, isMemberOnly: true },
];
