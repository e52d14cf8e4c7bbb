import type { ReminderScheduler } from '@/lib/services/AppServices';

const PERMISSION_KEY = 'preview.notificationPermission';

/** Records its reminders in localStorage, where end-to-end tests read them. */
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
