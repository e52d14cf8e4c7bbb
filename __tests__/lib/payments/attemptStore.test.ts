import { createTestQueryClient, testMember } from '@/__tests__/support';
import { createFakeServices } from '@/__tests__/support/fakeServices';
import { testAttempt } from '@/__tests__/support/payments';
import { useAuthStore } from '@/lib/auth/authStore';
import { endSession } from '@/lib/auth/session';
import { ATTEMPT_STORAGE_KEY, restoreAttempt, useAttemptStore } from '@/lib/payments/attemptStore';

async function createServicesWithStoredAttempt() {
  const services = createFakeServices();
  await services.secureStorage.setItem(ATTEMPT_STORAGE_KEY, JSON.stringify(testAttempt));
  return services;
}

it('restores the stored attempt', async () => {
  const services = await createServicesWithStoredAttempt();
  useAuthStore.setState({ status: 'guest' });

  await restoreAttempt(services);

  expect(useAttemptStore.getState().attempt).toEqual(testAttempt);
});

it('deletes an attempt that an earlier installation left', async () => {
  const services = await createServicesWithStoredAttempt();

  await restoreAttempt(services);

  expect(useAttemptStore.getState().attempt).toBeNull();
  expect(await services.secureStorage.getItem(ATTEMPT_STORAGE_KEY)).toBeNull();
});

it('deletes the attempt on sign-out', async () => {
  const services = await createServicesWithStoredAttempt();
  useAuthStore.setState({ status: 'member', user: testMember });
  await restoreAttempt(services);

  await endSession({ services, queryClient: createTestQueryClient() });

  expect(useAttemptStore.getState().attempt).toBeNull();
  expect(await services.secureStorage.getItem(ATTEMPT_STORAGE_KEY)).toBeNull();
});
