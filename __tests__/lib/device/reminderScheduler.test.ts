import * as Notifications from 'expo-notifications';

import { reminderScheduler } from '@/lib/device/reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const reminder = { time: 1_800_000_000_000, title: 'Title', body: 'Body' };

describe('reminderScheduler', () => {
  it('schedules a reminder for its time', async () => {
    await reminderScheduler.replaceReminders([reminder]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Title', body: 'Body' },
      trigger: { type: 'date', date: reminder.time, channelId: 'lockerReminders' },
    });
  });

  it('leaves nothing scheduled when a clearing call follows at once', async () => {
    await Promise.all([
      reminderScheduler.replaceReminders([reminder]),
      reminderScheduler.replaceReminders([]),
    ]);

    const { cancelAllScheduledNotificationsAsync: cancel, scheduleNotificationAsync: schedule } =
      jest.mocked(Notifications);
    expect(cancel.mock.invocationCallOrder[1]).toBeGreaterThan(
      schedule.mock.invocationCallOrder[0],
    );
  });
});
