import { useQuery } from '@tanstack/react-query';

import { useMember } from '@/lib/auth/authStore';
import { savePickups, type Pickup } from '@/lib/lockers/pickupStore';
import { useServices } from '@/lib/services/servicesContext';

import { useApi } from './ApiProvider';
import { readBody } from './client';
import { offlineQueryOptions } from './queryClient';
import type { Schemas } from './types';

export type LockerParcel = Omit<Schemas['LockerParcel'], 'pickupCode' | 'pickupBarcode'>;

function separatePickups(items: Schemas['LockerParcel'][]) {
  const parcels: LockerParcel[] = [];
  const pickups: Record<string, Pickup> = {};
  for (const { pickupCode, pickupBarcode, ...parcel } of items) {
    parcels.push(parcel);
    if (pickupCode && pickupBarcode) {
      pickups[parcel.trackingNo] = { code: pickupCode, barcode: pickupBarcode };
    }
  }
  return { parcels, pickups };
}

/** The member's parcels, readable offline. Their codes go to `usePickupStore`, never the cache. */
export function useLockerParcels() {
  const api = useApi();
  const services = useServices();
  const member = useMember();
  return useQuery({
    queryKey: ['lockerParcels', member?.id ?? null],
    queryFn: async ({ signal }) => {
      const { items } = await readBody(api.GET('/locker-parcels'));
      const { parcels, pickups } = separatePickups(items);
      // A response that arrives after sign-out must not put codes back on the phone.
      if (!signal.aborted) await savePickups(services, pickups);
      return parcels;
    },
    enabled: member?.emailVerified === true,
    ...offlineQueryOptions,
  });
}
