import { act } from '@testing-library/react-native';

import { createTestQueryClient, renderAppHook, testMember } from '@/__tests__/support';
import { useSocketUpdates } from '@/lib/realtime/useSocketUpdates';

const mockListeners = new Map<string, () => void>();

jest.mock('socket.io-client', () => ({
  io: () => ({
    connected: true,
    on: (eventName: string, listener: () => void) => mockListeners.set(eventName, listener),
    emit: (_eventName: string, _payload: unknown, acknowledge: () => void) => acknowledge(),
    disconnect: jest.fn(),
  }),
}));

const queryKey = ['archive', testMember.id];

async function renderWithArchive({ ageMs }: { ageMs: number }) {
  const queryClient = createTestQueryClient();
  queryClient.setQueryData(queryKey, [], { updatedAt: Date.now() - ageMs });
  await renderAppHook(useSocketUpdates, { queryClient, member: testMember });
  return { isInvalidated: () => queryClient.getQueryState(queryKey)?.isInvalidated };
}

function connectSocket() {
  return act(async () => {
    mockListeners.get('connect')?.();
    await jest.advanceTimersByTimeAsync(500);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useSocketUpdates', () => {
  it('keeps data that was fetched just before the socket connected', async () => {
    const { isInvalidated } = await renderWithArchive({ ageMs: 0 });

    await connectSocket();

    expect(isInvalidated()).toBe(false);
  });

  it('refreshes data that is older than the updates which the server replays', async () => {
    const { isInvalidated } = await renderWithArchive({ ageMs: 10_000 });

    await connectSocket();

    expect(isInvalidated()).toBe(true);
  });

  it('refreshes even new data after a reconnect', async () => {
    const { isInvalidated } = await renderWithArchive({ ageMs: 0 });

    await connectSocket();
    await connectSocket();

    expect(isInvalidated()).toBe(true);
  });
});
