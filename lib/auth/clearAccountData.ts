import type { QueryFilters } from '@tanstack/react-query';

import { clearPickups } from '@/lib/lockers/pickupStore';
import { clearAttempt } from '@/lib/payments/attemptStore';
import { forgetAccountTelegrams } from '@/lib/telegrams/rememberedTelegramsStore';
import { clearRecentNumbers } from '@/lib/tracking/recentNumbersStore';
import { resetTrackingInput } from '@/lib/tracking/trackingInputStore';

import type { SessionDependencies } from './session';

/** Removes everything that the phone holds for an account, apart from its token and its drafts. */
export async function clearAccountData(
  { queryClient, services }: SessionDependencies,
  accountId: string,
): Promise<void> {
  const accountQueries: QueryFilters = { predicate: ({ queryKey }) => queryKey[1] === accountId };
  await queryClient.cancelQueries(accountQueries);
  queryClient.removeQueries(accountQueries);
  clearRecentNumbers();
  resetTrackingInput();
  forgetAccountTelegrams(accountId);
  services.shareSheet.deleteSharedFiles();
  await Promise.all([
    clearAttempt(services),
    clearPickups(services),
    services.reminderScheduler.replaceReminders([]),
  ]);
}
