import { waitFor } from '@testing-library/react-native';

import { renderAppHook, testMember } from '@/__tests__/support';
import { createReadyParcel, HOUR_MS, stubLockerParcels } from '@/__tests__/support/lockerParcels';
import { useLockerReminders } from '@/lib/lockers/useLockerReminders';

async function getScheduledTimes(parcel: ReturnType<typeof createReadyParcel>) {
  stubLockerParcels(parcel);
  const { services } = await renderAppHook(useLockerReminders, { member: testMember });
  const { replaceReminders } = jest.mocked(services.reminderScheduler);
  await waitFor(() => expect(replaceReminders).toHaveBeenCalled());
  return replaceReminders.mock.lastCall![0].map(({ time }) => time);
}

describe('useLockerReminders', () => {
  it('schedules a reminder 24 hours before the deadline', async () => {
    const parcel = createReadyParcel();

    expect(await getScheduledTimes(parcel)).toEqual([Date.parse(parcel.expiresAt!) - 24 * HOUR_MS]);
  });

  it('schedules none whose time has passed', async () => {
    expect(await getScheduledTimes(createReadyParcel(23 * HOUR_MS))).toEqual([]);
  });

  it('cancels the reminder of a collected parcel', async () => {
    expect(await getScheduledTimes({ ...createReadyParcel(), status: 'collected' })).toEqual([]);
  });
});
