import { pushGateway } from '@/lib/device/pushGateway';
import type { AppServices } from '@/lib/services/AppServices';

import { createFakePush } from '../fakePush';
import { fakeBarcodeCamera, resetCameraPermission } from './fakeBarcodeCamera';
import { fakeDatePicker } from './fakeDatePicker';
import { fakeLocationProvider, resetLocationPermission } from './fakeLocationProvider';
import { createFakeMap } from './fakeMap';
import { fakePaymentBrowser } from './fakePaymentBrowser';
import { fakeReminderScheduler } from './fakeReminderScheduler';
import { fakeScreenBrightness } from './fakeScreenBrightness';
import { fakeSecureStorage } from './fakeSecureStorage';
import { fakeShareSheet } from './fakeShareSheet';

export function createBrowserServices(): AppServices {
  return {
    applyNativeTheme(_theme, colorScheme) {
      document.documentElement.style.colorScheme = colorScheme;
    },
    barcodeCamera: fakeBarcodeCamera,
    datePicker: fakeDatePicker,
    locationProvider: fakeLocationProvider,
    map: createFakeMap(),
    openSystemSettings() {
      resetCameraPermission();
      resetLocationPermission();
      return Promise.resolve();
    },
    paymentBrowser: fakePaymentBrowser,
    pushGateway: localStorage.getItem('preview.push') === 'off' ? pushGateway : createFakePush(),
    reminderScheduler: fakeReminderScheduler,
    screenBrightness: fakeScreenBrightness,
    secureStorage: fakeSecureStorage,
    shareSheet: fakeShareSheet,
  };
}
