import type { ComponentType } from 'react';

import type { ThemePreference } from '@/lib/settings/settingsStore';
import type { ColorScheme } from '@/theme';

import type { LocationProvider, MapService } from './mapServices';

/** What only a phone can do. Each entry point hands in its own implementation. */
export type AppServices = {
  /** Themes what the system draws: dialogs, the share sheet, the root view, the navigation bar. */
  applyNativeTheme: (theme: ThemePreference, colorScheme: ColorScheme) => void;
  barcodeCamera: BarcodeCamera;
  datePicker: DatePicker;
  locationProvider: LocationProvider;
  map: MapService;
  openSystemSettings: () => Promise<void>;
  paymentBrowser: PaymentBrowser;
  pushGateway: PushGateway;
  reminderScheduler: ReminderScheduler;
  screenBrightness: ScreenBrightness;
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

/** Dates are `YYYY-MM-DD`. */
export type DatePickerProps = {
  value: string;
  minDate: string;
  maxDate: string;
  language: 'en' | 'tr';
  colorScheme: ColorScheme;
  accentColor: string;
  onChange: (date: string) => void;
  /** Called when a dialog is closed without a choice. */
  onDismiss: () => void;
};

export type DatePicker = {
  /** Whether `View` opens a dialog when it mounts; otherwise it draws a calendar in place. */
  isDialog: boolean;
  View: ComponentType<DatePickerProps>;
};

export type PaymentBrowser = {
  /** Resolves when the page returns to the app or the user closes it. Neither tells the result. */
  openPage: (url: string) => Promise<void>;
};

/** Says that something changed. The app then asks the server, so it carries no private data. */
export type PushMessage = { type: 'shipment:update' | 'locker:update' | 'telegram:update' };

export type PushGateway = {
  /** Resolves to the device's push token, or `null` when registration is refused. */
  register: () => Promise<string | null>;
  /** Returns a function that removes the callback. */
  onMessage: (callback: (message: PushMessage) => void) => () => void;
};

/** `time` is in epoch milliseconds. */
export type Reminder = { time: number; title: string; body: string };

/** Local notifications. */
export type ReminderScheduler = {
  getPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** Cancels every scheduled reminder and schedules these. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
};

export type ScreenBrightness = { raise: () => void; restore: () => void };

/** Keys hold only letters, digits, `.`, `-` and `_`. Values stay under 2 kB. */
export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
};

export type ShareSheet = {
  shareText: (message: string) => Promise<void>;
  /** Saves the file and offers it to other apps and to printers. */
  sharePdf: (fileName: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Deletes the saved files. They outlive `sharePdf`, because the receiving app reads them later. */
  deleteSharedFiles: () => void;
};
