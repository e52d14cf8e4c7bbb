import { Linking } from 'react-native';

import type { AppServices } from '@/lib/services/AppServices';

import { barcodeCamera } from './barcodeCamera';
import { datePicker } from './datePicker';
import { locationProvider } from './locationProvider';
import { createMap } from './map/createMap';
import { applyNativeTheme } from './nativeTheme';
import { paymentBrowser } from './paymentBrowser';
import { pushGateway } from './pushGateway';
import { reminderScheduler } from './reminderScheduler';
import { screenBrightness } from './screenBrightness';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';

export function createDeviceServices(): AppServices {
  return {
    applyNativeTheme,
    barcodeCamera,
    datePicker,
    locationProvider,
    map: createMap(),
    openSystemSettings: () => Linking.openSettings(),
    paymentBrowser,
    pushGateway,
    reminderScheduler,
    screenBrightness,
    secureStorage,
    shareSheet,
  };
}
