import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { io } from 'socket.io-client';

import { useApiUrl } from '@/lib/api/ApiProvider';
import { useAuthStore } from '@/lib/auth/authStore';
import { useIsOnline } from '@/lib/connectivity/connectivityStore';
import { useIsForeground } from '@/lib/device/appState';

import { getFollowedTrackingNumbers, useFollowedShipmentsStore } from './followedShipments';
import { refreshResources, type LiveEventType } from './refreshResources';

export const SOCKET_EVENT_TYPES: LiveEventType[] = ['shipment:update', 'locker:update'];

/** A burst of events, such as a sorted batch of the member's parcels, causes one refetch. */
const REFRESH_DELAY_MS = 100;

/** Well inside the 10 seconds of updates that the server replays to a socket that joins. */
const REPLAY_COVERAGE_MS = 3000;

function mayHaveMissedUpdates({ state }: Query): boolean {
  return state.fetchStatus !== 'fetching' && Date.now() - state.dataUpdatedAt > REPLAY_COVERAGE_MS;
}

/** Keeps a socket open while the app is in the foreground. Returns whether it is connected. */
export function useSocketUpdates(): boolean {
  const apiUrl = useApiUrl();
  const queryClient = useQueryClient();
  const token = useAuthStore((state) => state.token);
  const isFollowingShipments = useFollowedShipmentsStore((state) => state.groups.length > 0);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [isConnected, setIsConnected] = useState(false);
  const isNeeded = isOnline && isForeground && (token !== null || isFollowingShipments);

  useEffect(() => {
    if (!isNeeded) return;
    const socket = io(apiUrl, { transports: ['websocket'], auth: token ? { token } : {} });
    let hasConnected = false;
    const refreshTimers = new Map<LiveEventType, ReturnType<typeof setTimeout>>();

    const scheduleRefresh = (eventType: LiveEventType) => {
      if (refreshTimers.has(eventType)) return;
      const refresh = () => {
        refreshTimers.delete(eventType);
        refreshResources(queryClient, [eventType]);
      };
      refreshTimers.set(eventType, setTimeout(refresh, REFRESH_DELAY_MS));
    };
    const refreshAll = () => SOCKET_EVENT_TYPES.forEach(scheduleRefresh);
    const refreshOutdated = () =>
      refreshResources(queryClient, SOCKET_EVENT_TYPES, mayHaveMissedUpdates);
    const subscribe = (onAcknowledged: () => void = () => undefined) => {
      if (socket.connected) {
        socket.emit('shipment:subscribe', getFollowedTrackingNumbers(), onAcknowledged);
      }
    };

    for (const eventType of SOCKET_EVENT_TYPES) {
      socket.on(eventType, () => scheduleRefresh(eventType));
    }
    socket.on('connect', () => {
      setIsConnected(true);
      // A reconnect can mean that the server itself missed updates, and so cannot replay them.
      subscribe(hasConnected ? refreshAll : refreshOutdated);
      hasConnected = true;
    });
    const handleConnectionLoss = () => {
      setIsConnected(false);
      // The server refuses a revoked token for good; the refetch then meets the 401.
      if (!socket.active) refreshAll();
    };
    socket.on('disconnect', handleConnectionLoss);
    socket.on('connect_error', handleConnectionLoss);
    const unsubscribeFromStore = useFollowedShipmentsStore.subscribe(() => subscribe());

    return () => {
      unsubscribeFromStore();
      socket.disconnect();
      refreshTimers.forEach((timer) => clearTimeout(timer));
    };
  }, [apiUrl, isNeeded, queryClient, token]);

  return isConnected;
}
