import type { AppServices } from '@/lib/services/AppServices';

import { createFakePush } from '../fakePush';
import { fakeBarcodeCamera, resetCameraPermission } from './fakeBarcodeCamera';
import { fakeSecureStorage } from './fakeSecureStorage';
import { fakeShareSheet } from './fakeShareSheet';

export function createBrowserServices(): AppServices {
  return {
    barcodeCamera: fakeBarcodeCamera,
    openSystemSettings: () => Promise.resolve(resetCameraPermission()),
    pushGateway: createFakePush(),
    secureStorage: fakeSecureStorage,
    shareSheet: fakeShareSheet,
  };
}
