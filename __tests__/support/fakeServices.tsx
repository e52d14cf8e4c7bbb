import { View } from 'react-native';

import type { AppServices, SecureStorage } from '@/lib/services/AppServices';

function createMemorySecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

/** Stands in for a native view. Tests call its props: `fireEvent(view, 'scan', content)`. */
function createFakeView<Props extends object>(testID: string) {
  return function FakeView(props: Props) {
    return <View testID={testID} {...props} />;
  };
}

/** Services whose functions are Jest mocks that succeed. */
export function createFakeServices(): AppServices {
  return {
    applyNativeTheme: jest.fn(),
    barcodeCamera: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      View: createFakeView('barcodeCamera'),
    },
    locationProvider: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getPosition: jest.fn().mockResolvedValue({ lat: 40.9808, lng: 29.0236 }),
    },
    map: { isAvailable: true, View: createFakeView('map') },
    datePicker: { isDialog: false, View: createFakeView('datePicker') },
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    paymentBrowser: { openPage: jest.fn().mockResolvedValue(undefined) },
    pushGateway: {
      register: jest.fn().mockResolvedValue('push-token'),
      onMessage: jest.fn(() => jest.fn()),
    },
    reminderScheduler: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      replaceReminders: jest.fn().mockResolvedValue(undefined),
    },
    screenBrightness: { raise: jest.fn(), restore: jest.fn() },
    secureStorage: createMemorySecureStorage(),
    shareSheet: {
      shareText: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      deleteSharedFiles: jest.fn(),
    },
  };
}
