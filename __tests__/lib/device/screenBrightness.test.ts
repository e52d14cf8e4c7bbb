import { waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';

import { screenBrightness } from '@/lib/device/screenBrightness';

jest.mock('expo-brightness', () => {
  const systemBrightness = 0.4;
  let brightness = systemBrightness;
  return {
    getBrightnessAsync: async () => brightness,
    setBrightnessAsync: jest.fn(async (value) => (brightness = value)),
    restoreSystemBrightnessAsync: async () => (brightness = systemBrightness),
  };
});

it('ends at the original brightness when restored before raising has finished', async () => {
  screenBrightness.raise();
  screenBrightness.restore();

  await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(1));

  await waitFor(async () => expect(await Brightness.getBrightnessAsync()).toBe(0.4));
});
