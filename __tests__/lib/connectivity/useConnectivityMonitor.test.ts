import { act } from '@testing-library/react-native';

import { api, renderAppHook } from '@/__tests__/support';
import { setServerReachable, useConnectivityStore } from '@/lib/connectivity/connectivityStore';
import { useConnectivityMonitor } from '@/lib/connectivity/useConnectivityMonitor';

afterEach(() => jest.useRealTimers());

it('comes back online by itself once the server answers again', async () => {
  await renderAppHook(useConnectivityMonitor);
  jest.useFakeTimers();
  api.on('GET /health', { status: 'ok' });

  await act(async () => setServerReachable(false));
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(useConnectivityStore.getState().isServerReachable).toBe(true);
});
