import type { ComponentType } from 'react';

/** What only a phone can do. Each entry point hands in its own implementation. */
export type AppServices = {
  barcodeCamera: BarcodeCamera;
  openSystemSettings: () => Promise<void>;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
};

export type Permission = 'undetermined' | 'granted' | 'denied';

export type BarcodeCameraProps = {
  isTorchOn: boolean;
  /** Called for every frame that holds a barcode, so many times for the same one. */
  onScan: (content: string) => void;
};

export type BarcodeCamera = {
  getPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** Fills its parent. */
  View: ComponentType<BarcodeCameraProps>;
};

/** Says that something changed. The app then asks the server, so it carries no private data. */
export type PushMessage = { type: 'shipment:update' | 'locker:update' | 'telegram:update' };

export type PushGateway = {
  /** Resolves to the device's push token, or `null` when registration is refused. */
  register: () => Promise<string | null>;
  /** Returns a function that removes the callback. */
  onMessage: (callback: (message: PushMessage) => void) => () => void;
};

/** Keys hold only letters, digits, `.`, `-` and `_`. Values stay under 2 kB. */
export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
};

export type ShareSheet = {
  shareText: (message: string) => Promise<void>;
};
