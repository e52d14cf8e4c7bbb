import type { QueryFilters } from '@tanstack/react-query';

import { clearDrafts } from '@/lib/drafts/draftStore';
import { clearAttempt } from '@/lib/payments/attemptStore';
import { clearRecentNumbers } from '@/lib/tracking/recentNumbersStore';
import { resetTrackingInput } from '@/lib/tracking/trackingInputStore';

import type { SessionDependencies } from './session';

/** Removes everything that the phone holds for an account. */
export async function clearAccountData(
  { queryClient, services }: SessionDependencies,
  accountId: string,
): Promise<void> {
  const accountQueries: QueryFilters = { predicate: ({ queryKey }) => queryKey[1] === accountId };
  await queryClient.cancelQueries(accountQueries);
  queryClient.removeQueries(accountQueries);
  clearDrafts();
  clearRecentNumbers();
  resetTrackingInput();
  await clearAttempt(services);
}
