import type { ReactNode } from 'react';

import { SignInScreen } from '@/app/auth/SignInScreen';
import { useAuthStore } from '@/lib/auth/authStore';

// No level admits an expired session, because any screen may hold that member's draft.
const allowedStatusesByAccess = {
  /** A shared link opens on a fresh install, before the user has chosen anything. */
  public: ['undecided', 'guest', 'member'],
  guest: ['guest', 'member'],
  member: ['member'],
};

type Props = { access: keyof typeof allowedStatusesByAccess; children: ReactNode };

/** Shows Sign-in in place of a route, so that signing in continues exactly there. */
export function SignInGate({ access, children }: Props) {
  const isAllowed = useAuthStore(({ status }) => allowedStatusesByAccess[access].includes(status));
  return isAllowed ? children : <SignInScreen />;
}
