import { act } from '@testing-library/react-native';

import { createTestQueryClient, renderAppHook } from '@/__tests__/support';
import { pushGateway } from '@/lib/device/pushGateway';
import { POLL_INTERVAL_MS, useLiveUpdates } from '@/lib/realtime/useLiveUpdates';
import type { AppServices } from '@/lib/services/AppServices';

const queryKey = ['telegrams', null];

async function renderWithCachedTelegrams(services: Partial<AppServices> = {}) {
  const queryClient = createTestQueryClient();
  queryClient.setQueryData(queryKey, []);
  const rendered = await renderAppHook(useLiveUpdates, { queryClient, services });
  return { ...rendered, isInvalidated: () => queryClient.getQueryState(queryKey)?.isInvalidated };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useLiveUpdates', () => {
  it('refreshes the resource that a push message names', async () => {
    const { services, isInvalidated } = await renderWithCachedTelegrams();

    jest.mocked(services.pushGateway.onMessage).mock.calls[0][0]({ type: 'telegram:update' });

    expect(isInvalidated()).toBe(true);
  });

  it('polls with the production gateway, which refuses registration', async () => {
    const { isInvalidated } = await renderWithCachedTelegrams({ pushGateway });

    await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));

    expect(isInvalidated()).toBe(true);
  });

  it('does not poll while push is registered', async () => {
    const { isInvalidated } = await renderWithCachedTelegrams();

    await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));

    expect(isInvalidated()).toBe(false);
  });
});
