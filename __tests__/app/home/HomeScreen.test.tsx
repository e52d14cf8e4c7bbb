import { screen } from '@testing-library/react-native';

import { api, renderScreen, testMember } from '@/__tests__/support';
import { createArchiveEntry, createShipment, stubTracking } from '@/__tests__/support/shipments';
import { HomeScreen } from '@/app/home/HomeScreen';
import { addRecentNumbers } from '@/lib/tracking/recentNumbersStore';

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

    await renderScreen(HomeScreen, { isTab: true, member: testMember });

    expect(await screen.findByText('Boots')).toBeVisible();
    expect(screen.queryByText('Contract')).toBeNull();
  });
});
