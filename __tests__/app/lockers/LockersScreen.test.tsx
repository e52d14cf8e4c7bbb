import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen, testMember } from '@/__tests__/support';
import { createReadyParcel, stubLockerParcels } from '@/__tests__/support/lockerParcels';
import { LockersScreen } from '@/app/lockers/LockersScreen';

describe('LockersScreen', () => {
  it('opens a ready parcel', async () => {
    stubLockerParcels(createReadyParcel());
    const { getCurrentRoute } = await renderScreen(LockersScreen, { member: testMember });

    await userEvent.press(await screen.findByRole('button', { name: /Show code/ }));

    expect(getCurrentRoute().name).toBe('LockerParcel');
  });

  it('asks an unverified member to verify the e-mail address', async () => {
    const member = { ...testMember, emailVerified: false };
    const { getCurrentRoute } = await renderScreen(LockersScreen, { member });

    await userEvent.press(screen.getByRole('button', { name: 'Verify e-mail' }));

    expect(getCurrentRoute().name).toBe('VerifyEmail');
  });
});
