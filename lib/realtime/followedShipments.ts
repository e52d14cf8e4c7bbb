import { useEffect } from 'react';
import { create } from 'zustand';

/** The server's cap on one socket's subscriptions. */
const MAX_FOLLOWED_COUNT = 150;

/** The tracking numbers of each mounted screen, the most recently opened first. */
export const useFollowedShipmentsStore = create<{ groups: string[][] }>(() => ({ groups: [] }));

export function getFollowedTrackingNumbers(): string[] {
  const { groups } = useFollowedShipmentsStore.getState();
  return [...new Set(groups.flat())].slice(0, MAX_FOLLOWED_COUNT);
}

/** Receives `shipment:update` for these numbers while the calling component is mounted. */
export function useFollowedShipments(trackingNumbers: readonly string[]): void {
  const joinedNumbers = trackingNumbers.join(' ');
  useEffect(() => {
    if (joinedNumbers === '') return;
    const group = joinedNumbers.split(' ');
    const { setState } = useFollowedShipmentsStore;
    setState(({ groups }) => ({ groups: [group, ...groups] }));
    return () => setState(({ groups }) => ({ groups: groups.filter((other) => other !== group) }));
  }, [joinedNumbers]);
}
