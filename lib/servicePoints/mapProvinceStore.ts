import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Coordinates } from '@/lib/services/mapServices';

export type ProvinceCentre = Coordinates & { name: string };

/** Where the map opens while the user's location is unknown. */
export const useMapProvinceStore = create<ProvinceCentre>()(
  persist(() => ({ name: 'İstanbul', lat: 41.0138, lng: 28.9497 }), {
    name: 'mapProvince',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
