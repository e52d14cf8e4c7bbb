import * as Notifications from 'expo-notifications';

import { i18n } from '@/lib/i18n/i18n';
import type { Reminder, ReminderScheduler } from '@/lib/services/AppServices';

import { toPermission } from './permissions';
import { createTaskQueue } from './taskQueue';

const CHANNEL_ID = 'lockerReminders';

const enqueueTask = createTaskQueue();

/** Android 13 shows its permission prompt only once a channel exists. Does nothing on iOS. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('lockers.reminderChannel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceReminders(reminders: Reminder[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0) return;
  await createChannel();
  for (const { time, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export const reminderScheduler: ReminderScheduler = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  replaceReminders: (reminders) => enqueueTask(() => replaceReminders(reminders)),
};
