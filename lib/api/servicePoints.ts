import { keepPreviousData, useQuery, type QueryClient } from '@tanstack/react-query';
import { getDistance } from 'geolib';

import type { Viewport } from '@/lib/servicePoints/bounds';
import type { Coordinates } from '@/lib/services/mapServices';

import { useApi } from './ApiProvider';
import { readBody } from './client';
import { offlineQueryOptions } from './queryClient';
import type { Schemas } from './types';

/** Points and holidays change only when the operator imports them. */
const STALE_TIME_MS = 10 * 60_000;
const HOLIDAYS_STALE_TIME_MS = 24 * 3_600_000;

export type ServicePoint = Schemas['ServicePoint'];
export type ServicePointType = Schemas['ServicePointType'];
export type ServicePointCluster = Schemas['ServicePointCluster'];
export type NearestPoint = { point: ServicePoint; metres: number };

/** About 100 m: the server never learns the user's exact position. */
const roundDegrees = (degrees: number) => Number(degrees.toFixed(3));

type SearchOptions = { types: ServicePointType[]; isEnabled: boolean };

export function useNearestPoints(
  origin: Coordinates,
  query: string,
  { types, isEnabled }: SearchOptions,
) {
  const api = useApi();
  const parameters = {
    lat: roundDegrees(origin.lat),
    lng: roundDegrees(origin.lng),
    types: types.join(),
    query: query.trim(),
  };
  return useQuery({
    queryKey: ['servicePoints', 'nearest', parameters],
    queryFn: () => readBody(api.GET('/service-points', { params: { query: parameters } })),
    select: ({ items }): NearestPoint[] =>
      items
        .map((point) => ({ point, metres: getDistance(origin, point) }))
        .sort((first, second) => first.metres - second.metres),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
}

export function useMapMarkers(viewport: Viewport, { types, isEnabled }: SearchOptions) {
  const api = useApi();
  const parameters = { ...viewport, types: types.join() };
  return useQuery({
    queryKey: ['servicePoints', 'markers', parameters],
    queryFn: () => readBody(api.GET('/service-point-markers', { params: { query: parameters } })),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
}

/** Retries the list and the markers together, because only the list shows an error. */
export function refetchServicePoints(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({ queryKey: ['servicePoints'], type: 'active' });
}

/** Lets `useServicePoint` answer offline for a point that came with another response. */
export function cacheServicePoint(queryClient: QueryClient, point: ServicePoint): void {
  queryClient.setQueryData(['servicePoints', 'detail', point.id], point);
}

export function useServicePoint(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['servicePoints', 'detail', id],
    queryFn: () => readBody(api.GET('/service-points/{id}', { params: { path: { id } } })),
    staleTime: STALE_TIME_MS,
  });
}

/** The coming public holidays, as `YYYY-MM-DD`. */
export function useHolidays() {
  const api = useApi();
  return useQuery({
    queryKey: ['holidays'],
    queryFn: async () => (await readBody(api.GET('/holidays'))).dates,
    staleTime: HOLIDAYS_STALE_TIME_MS,
    ...offlineQueryOptions,
  });
}
