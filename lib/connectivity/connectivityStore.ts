import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

type ConnectivityState = {
  /** What the operating system reports. */
  hasNetwork: boolean;
  /** `false` from a request that timed out or failed to connect until the next one that answers. */
  isServerReachable: boolean;
  /** Counts the user's requests to check the connection right now. */
  checkCount: number;
};

export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
  checkCount: 0,
}));

const selectIsOnline = (state: ConnectivityState) => state.hasNetwork && state.isServerReachable;

// Queries pause while the app is offline and refetch when it is back.
onlineManager.setEventListener((setOnline) => {
  setOnline(selectIsOnline(useConnectivityStore.getState()));
  return useConnectivityStore.subscribe((state) => setOnline(selectIsOnline(state)));
});

export function useIsOnline(): boolean {
  return useConnectivityStore(selectIsOnline);
}

export function setServerReachable(isServerReachable: boolean): void {
  useConnectivityStore.setState({ isServerReachable });
}

/** Probes an unreachable server without waiting for the next scheduled attempt. */
export function checkConnection(): void {
  useConnectivityStore.setState(({ checkCount }) => ({ checkCount: checkCount + 1 }));
}
