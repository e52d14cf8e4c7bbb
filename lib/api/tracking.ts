import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useFollowedShipments } from '@/lib/realtime/followedShipments';

import { useApi } from './ApiProvider';
import { readBody } from './client';
import type { Schemas } from './types';

export type Shipment = Schemas['Shipment'];
export type ShipmentStatus = Schemas['ShipmentStatus'];
export type TrackingResult = { trackingNo: string; shipment: Shipment | null };

/** The newest cached result for `trackingNo`, from any batch or from the archive. */
function findCachedResult(queryClient: QueryClient, trackingNo: string) {
  return ['tracking', 'archive']
    .flatMap((resource) => queryClient.getQueryCache().findAll({ queryKey: [resource] }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ queryKey, state }) =>
      (queryClient.getQueryData<TrackingResult[]>(queryKey) ?? [])
        .filter((result) => result.trackingNo === trackingNo)
        .map(({ shipment }) => ({ shipment, updatedAt: state.dataUpdatedAt })),
    )[0];
}

/** One live result per number, in the same order. */
export function useTrackingResults(trackingNumbers: string[]) {
  const api = useApi();
  const queryClient = useQueryClient();
  useFollowedShipments(trackingNumbers);
  const findCachedResults = () =>
    trackingNumbers.flatMap((trackingNo) => {
      const cached = findCachedResult(queryClient, trackingNo);
      return cached ? [{ trackingNo, ...cached }] : [];
    });

  return useQuery({
    queryKey: ['tracking', trackingNumbers],
    queryFn: async (): Promise<TrackingResult[]> =>
      (await readBody(api.POST('/tracking', { body: { trackingNumbers } }))).results,
    // Opening a card that is already on screen, or in the offline archive, needs no request.
    initialData: () => {
      const results = findCachedResults();
      if (results.length === 0 || results.length < trackingNumbers.length) return undefined;
      return results.map(({ trackingNo, shipment }) => ({ trackingNo, shipment }));
    },
    initialDataUpdatedAt: () => Math.min(...findCachedResults().map(({ updatedAt }) => updatedAt)),
    enabled: trackingNumbers.length > 0,
  });
}
