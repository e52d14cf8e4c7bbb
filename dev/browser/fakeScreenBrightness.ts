import type { ScreenBrightness } from '@/lib/services/AppServices';

/** Records its state in localStorage, where end-to-end tests read it. */
export const fakeScreenBrightness: ScreenBrightness = {
  raise: () => localStorage.setItem('preview.brightness', 'raised'),
  restore: () => localStorage.setItem('preview.brightness', 'restored'),
};
