import { screen } from '@testing-library/react-native';

import { api, renderScreen, testMember } from '@/__tests__/support';
import { pressButton } from '@/__tests__/support/forms';
import { createReadyParcel, stubLockerParcels } from '@/__tests__/support/lockerParcels';
import { createArchiveEntry, createShipment, stubTracking } from '@/__tests__/support/shipments';
import { HomeScreen } from '@/app/home/HomeScreen';
import { addRecentNumbers } from '@/lib/tracking/recentNumbersStore';

const memberOptions = { isTab: true, member: testMember };

describe('HomeScreen', () => {
  it('marks the member-only tiles for a guest', async () => {
    await renderScreen(HomeScreen, { isTab: true });

    const lockedTiles = screen.getAllByHintText('Sign-in required');

    expect(lockedTiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
      'Send parcel',
      'Lockers',
    ]);
  });

  it("shows a guest's recent lookups", async () => {
    stubTracking(createShipment());
    addRecentNumbers(['KP04821937465']);

    await renderScreen(HomeScreen, { isTab: true });

    expect(await screen.findByText('In transit')).toBeVisible();
  });

  it("shows only the member's shipments that are on the way", async () => {
    const deliveredShipment = createShipment({ trackingNo: 'RR473124829TR', status: 'delivered' });
    api.on('GET /locker-parcels', { items: [] });
    api.on('GET /archive', {
      items: [createArchiveEntry('Boots'), createArchiveEntry('Contract', deliveredShipment)],
    });

    await renderScreen(HomeScreen, memberOptions);

    expect(await screen.findByText('Boots')).toBeVisible();
    expect(screen.queryByText('Contract')).toBeNull();
  });

  it("opens the profile from the member's initials", async () => {
    stubLockerParcels();
    const { getCurrentRoute } = await renderScreen(HomeScreen, memberOptions);

    await pressButton('Edit profile');

    expect(getCurrentRoute().name).toBe('EditProfile');
  });

  it('invites a member to send a parcel', async () => {
    stubLockerParcels();
    const { getCurrentRoute } = await renderScreen(HomeScreen, memberOptions);

    await pressButton('Prepare a parcel');

    expect(getCurrentRoute().name).toBe('SendParcel');
  });

  it('shows no invitation beside a ready parcel', async () => {
    stubLockerParcels(createReadyParcel());
    await renderScreen(HomeScreen, memberOptions);

    await screen.findByText('Ready for pickup');

    expect(screen.queryByText('Prepare a parcel')).toBeNull();
  });
});
