import type { ReminderScheduler, ScreenBrightness } from '@/lib/services/AppServices';

// Both record their state in localStorage, where end-to-end tests read it.

const PERMISSION_KEY = 'preview.notificationPermission';

export const fakeScreenBrightness: ScreenBrightness = {
  raise: () => localStorage.setItem('preview.brightness', 'raised'),
  restore: () => localStorage.setItem('preview.brightness', 'restored'),
};

export const fakeReminderScheduler: ReminderScheduler = {
  getPermission: () =>
    Promise.resolve(localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'undetermined'),
  requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return Promise.resolve('granted');
  },
  replaceReminders: (reminders) =>
    Promise.resolve(localStorage.setItem('preview.reminders', JSON.stringify(reminders))),
};
