import AsyncStorage from '@react-native-async-storage/async-storage';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import { useApi } from './ApiProvider';
import { readBody } from './client';
import { offlineQueryOptions } from './queryClient';
import type { Schemas } from './types';

export type Province = Schemas['Province'];
export type PostalCode = Schemas['PostalCode'];

/**
 * Codes by district, then by neighbourhood. As rows, the 81 provinces would exceed the 6 MB that
 * AsyncStorage has in total on Android.
 */
export type ProvinceCodes = Record<string, Record<string, string>>;

const STALE_TIME_MS = 60 * 60_000;

// One entry per province: the shared query cache is one entry, which Android limits to 2 MB.
const provincePersister = experimental_createQueryPersister({
  storage: AsyncStorage,
  prefix: 'postalCodes',
  maxAge: Infinity,
});

function groupCodes(postalCodes: PostalCode[]): ProvinceCodes {
  const codes: ProvinceCodes = {};
  for (const { district, neighbourhood, code } of postalCodes) {
    (codes[district] ??= {})[neighbourhood] = code;
  }
  return codes;
}

export function useProvinces() {
  const api = useApi();
  return useQuery({
    queryKey: ['provinces'],
    queryFn: async () => (await readBody(api.GET('/provinces'))).items,
    staleTime: STALE_TIME_MS,
    ...offlineQueryOptions,
  });
}

export function useCountries({ isEnabled = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: ['countries'],
    queryFn: async () => (await readBody(api.GET('/countries'))).items,
    enabled: isEnabled,
    staleTime: STALE_TIME_MS,
    ...offlineQueryOptions,
  });
}

/** Readable offline after the first load. Idle while `province` is empty. */
export function useProvinceCodes(province: string) {
  const api = useApi();
  const fetchCodes = async () => {
    const { items } = await readBody(api.GET('/postal-codes', { params: { query: { province } } }));
    return groupCodes(items);
  };
  return useQuery({
    queryKey: ['provinceCodes', province],
    queryFn: province ? fetchCodes : skipToken,
    staleTime: STALE_TIME_MS,
    persister: provincePersister.persisterFn,
  });
}

/** Searches every province. Idle while `query` is `null`. */
export function usePostalCodeSearch(query: string | null) {
  const api = useApi();
  return useQuery({
    queryKey: ['postalCodeSearch', query],
    queryFn: query
      ? () => readBody(api.GET('/postal-codes', { params: { query: { query } } }))
      : skipToken,
    placeholderData: keepPreviousData,
  });
}
