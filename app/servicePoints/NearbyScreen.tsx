import { useHolidays } from '@/lib/api/servicePoints';
import { useServices } from '@/lib/services/servicesContext';

import { NearbyList } from './NearbyList';
import { NearbyMap } from './NearbyMap';

export function NearbyScreen() {
  // Loads with the points, whose opening hours depend on them, rather than after.
  useHolidays();
  return useServices().map.isAvailable ? <NearbyMap /> : <NearbyList />;
}
