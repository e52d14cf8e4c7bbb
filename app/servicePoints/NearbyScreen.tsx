import { useServices } from '@/lib/services/servicesContext';

import { NearbyList } from './NearbyList';
import { NearbyMap } from './NearbyMap';

export function NearbyScreen() {
  return useServices().map.isAvailable ? <NearbyMap /> : <NearbyList />;
}
