import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';

import { useApi } from '@/lib/api/ApiProvider';
import { useIsForeground } from '@/lib/device/appState';

import { checkConnection, useConnectivityStore } from './connectivityStore';

const PROBE_INTERVAL_MS = 5000;

// NetInfo would otherwise poll a third party; reachability is judged by our own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Follows the phone's network, and probes an unreachable server until it answers again. */
export function useConnectivityMonitor(): void {
  const api = useApi();
  const isForeground = useIsForeground();
  const checkCount = useConnectivityStore((state) => state.checkCount);
  const isServerReachable = useConnectivityStore((state) => state.isServerReachable);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        useConnectivityStore.setState({ hasNetwork: isConnected !== false });
        checkConnection();
      }),
    [],
  );

  useEffect(() => {
    if (isServerReachable || !isForeground) return;
    const timer = setInterval(checkConnection, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isServerReachable, isForeground]);

  useEffect(() => {
    if (useConnectivityStore.getState().isServerReachable || !isForeground) return;
    // The client records the outcome of every request, so a failure needs no handling here.
    api.GET('/health').catch(() => undefined);
  }, [api, checkCount, isForeground]);
}
