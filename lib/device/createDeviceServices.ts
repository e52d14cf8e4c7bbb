import { Linking } from 'react-native';

import type { AppServices } from '@/lib/services/AppServices';

import { barcodeCamera } from './barcodeCamera';
import { pushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';

export function createDeviceServices(): AppServices {
  return {
    barcodeCamera,
    openSystemSettings: () => Linking.openSettings(),
    pushGateway,
    secureStorage,
    shareSheet,
  };
}
