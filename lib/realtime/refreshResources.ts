import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import type { PushMessage } from '@/lib/services/AppServices';

export type LiveEventType = PushMessage['type'];

/** The first query key segment of everything that an event can change. */
const resourcesByEventType: Record<LiveEventType, string[]> = {
  'shipment:update': ['tracking', 'archive', 'consignments'],
  'locker:update': ['lockerParcels'],
  'telegram:update': ['telegrams'],
};

/** Refetches what is on screen and marks the rest stale. */
export function refreshResources(
  queryClient: QueryClient,
  eventTypes: LiveEventType[],
  predicate?: QueryFilters['predicate'],
): void {
  for (const resource of eventTypes.flatMap((eventType) => resourcesByEventType[eventType])) {
    void queryClient.invalidateQueries({ queryKey: [resource], predicate });
  }
}
