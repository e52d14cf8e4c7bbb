import { useLockerParcels } from '@/lib/api/lockerParcels';
import { useNow } from '@/lib/format/useNow';

import { listReadyParcels, type ReadyParcel } from './expiry';

/** The member's parcels that can be collected now, the most urgent first. */
export function useReadyParcels(): ReadyParcel[] {
  const { data: parcels = [] } = useLockerParcels();
  return listReadyParcels(parcels, useNow());
}
