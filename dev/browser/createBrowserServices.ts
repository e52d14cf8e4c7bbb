import type { AppServices } from '@/lib/services/AppServices';

import { createFakePush } from '../fakePush';
import { fakeBarcodeCamera, resetCameraPermission } from './fakeBarcodeCamera';
import { fakeDatePicker } from './fakeDatePicker';
import { fakePaymentBrowser } from './fakePaymentBrowser';
import { fakeSecureStorage } from './fakeSecureStorage';
import { fakeShareSheet } from './fakeShareSheet';

export function createBrowserServices(): AppServices {
  return {
    barcodeCamera: fakeBarcodeCamera,
    datePicker: fakeDatePicker,
    openSystemSettings: () => Promise.resolve(resetCameraPermission()),
    paymentBrowser: fakePaymentBrowser,
    pushGateway: createFakePush(),
    secureStorage: fakeSecureStorage,
    shareSheet: fakeShareSheet,
  };
}
