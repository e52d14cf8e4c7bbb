import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapService } from '@/lib/services/mapServices';

import { NativeMap } from './NativeMap';

export function createMap(): MapService {
  const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  return {
    // Google's map view crashes without an API key, even when it only hosts Mapbox tiles.
    isAvailable:
      Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
    View: (props) => <NativeMap {...props} mapboxToken={mapboxToken} />,
  };
}
