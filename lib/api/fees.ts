import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from './ApiProvider';
import { readBody } from './client';
import type { Schemas } from './types';

export type FeeQuery = Schemas['FeeQuery'];
export type FeeEstimate = Schemas['FeeEstimate'];

/** Idle while `feeQuery` is `null`. */
export function useFeeEstimate(feeQuery: FeeQuery | null) {
  const api = useApi();
  return useQuery({
    queryKey: ['feeEstimate', feeQuery],
    queryFn: feeQuery ? () => readBody(api.POST('/fees/estimate', { body: feeQuery })) : skipToken,
  });
}

export function useServicePrice(service: Schemas['PricedService']) {
  const api = useApi();
  return useQuery({
    queryKey: ['servicePrice', service],
    queryFn: () => readBody(api.GET('/fees/prices/{service}', { params: { path: { service } } })),
  });
}
