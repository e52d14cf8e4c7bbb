import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsForeground } from '@/lib/device/appState';
import { useServices } from '@/lib/services/servicesContext';

import { refreshResources } from './refreshResources';
import { SOCKET_EVENT_TYPES, useSocketUpdates } from './useSocketUpdates';

export const POLL_INTERVAL_MS = 30_000;

/** Keeps open screens current through the socket and push, and polls for what neither delivers. */
export function useLiveUpdates(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isSocketConnected = useSocketUpdates();
  const [hasPush, setHasPush] = useState(false);

  useEffect(() => {
    void pushGateway.register().then((pushToken) => setHasPush(pushToken !== null));
    return pushGateway.onMessage(({ type }) => refreshResources(queryClient, [type]));
  }, [pushGateway, queryClient]);

  useEffect(() => {
    if (hasPush || !isForeground) return;
    const missedEventTypes = isSocketConnected ? [] : SOCKET_EVENT_TYPES;
    const timer = setInterval(
      () => refreshResources(queryClient, [...missedEventTypes, 'telegram:update']),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [hasPush, isForeground, isSocketConnected, queryClient]);
}
