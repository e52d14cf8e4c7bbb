import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import type { ScreenBrightness } from '@/lib/services/AppServices';

import { createTaskQueue } from './taskQueue';

// In order, so that leaving a screen at once cannot restore before the brightness was raised.
const enqueueTask = createTaskQueue();
let originalBrightness: number | undefined;

async function raiseBrightness() {
  originalBrightness ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restoreBrightness() {
  if (originalBrightness === undefined) return;
  // Android overrides only the app's window; iOS changes the system's own setting.
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(originalBrightness);
  originalBrightness = undefined;
}

export const screenBrightness: ScreenBrightness = {
  raise: () => void enqueueTask(raiseBrightness),
  restore: () => void enqueueTask(restoreBrightness),
};
