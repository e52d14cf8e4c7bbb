import { screen, userEvent } from '@testing-library/react-native';

import { api, createTestQueryClient, renderScreen, testMember } from '@/__tests__/support';
import { createReadyParcel, stubLockerParcels } from '@/__tests__/support/lockerParcels';
import { createArchiveEntry, createShipment, stubTracking } from '@/__tests__/support/shipments';
import { ShipmentDetailScreen } from '@/app/tracking/ShipmentDetailScreen';

const params = { trackingNo: 'KP04821937465' };

beforeEach(() => stubTracking(createShipment()));

describe('ShipmentDetailScreen', () => {
  it('lists each event with its time and place', async () => {
    await renderScreen(ShipmentDetailScreen, { params });

    expect(await screen.findByText(/^4 Mar 2025 \d\d:\d\d · Çankaya$/)).toBeVisible();
  });

  it('leaves out a delivery estimate that has passed', async () => {
    stubTracking(createShipment({ estimatedDeliveryDate: '2025-03-05' }));
    await renderScreen(ShipmentDetailScreen, { params });

    await screen.findByText(/^Last update/);

    expect(screen.queryByText(/^Expected/)).toBeNull();
  });

  it('shares the link to the public page', async () => {
    const { services } = await renderScreen(ShipmentDetailScreen, { params });

    await userEvent.press(await screen.findByRole('button', { name: 'Share' }));

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining('https://api.test/track/KP04821937465'),
    );
  });

  it('sends a guest who saves it to Sign-in', async () => {
    const { getCurrentRoute } = await renderScreen(ShipmentDetailScreen, { params });

    await userEvent.press(await screen.findByRole('button', { name: 'Add to archive' }));

    expect(getCurrentRoute().name).toBe('SignIn');
  });

  it("opens the pickup code of the member's ready parcel", async () => {
    const { trackingNo } = createReadyParcel();
    stubLockerParcels(createReadyParcel());
    stubTracking(createShipment({ trackingNo, status: 'in_locker' }));
    const { getCurrentRoute } = await renderScreen(ShipmentDetailScreen, {
      params: { trackingNo },
      member: testMember,
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Show code' }));

    expect(getCurrentRoute()).toEqual({ name: 'LockerParcel', params: { trackingNo } });
  });

  it("offers no pickup code for someone else's parcel", async () => {
    stubLockerParcels(createReadyParcel());
    stubTracking(createShipment({ status: 'in_locker' }));
    await renderScreen(ShipmentDetailScreen, { params, member: testMember });

    await screen.findByText('In the locker');

    expect(screen.queryByText('Show code')).toBeNull();
  });

  it('sends a new name once when the return key is pressed twice', async () => {
    api.on('GET /archive', { items: [createArchiveEntry('Winter boots')] });
    api.stall('PATCH /archive/{id}');
    await renderScreen(ShipmentDetailScreen, { params, member: testMember });
    await userEvent.press(await screen.findByRole('button', { name: 'Rename' }));

    await userEvent.type(screen.getByLabelText('Name'), '!', { submitEditing: true });
    await userEvent.type(screen.getByLabelText('Name'), '!', { submitEditing: true });

    await screen.findByRole('button', { name: 'Save', busy: true });
    expect(api.getRequests('PATCH /archive/{id}')).toHaveLength(1);
  });

  it('opens an archived shipment offline, without a request', async () => {
    const queryClient = createTestQueryClient();
    queryClient.setQueryData(['archive', testMember.id], [createArchiveEntry('Winter boots')]);

    await renderScreen(ShipmentDetailScreen, {
      params,
      queryClient,
      member: testMember,
      isOffline: true,
    });

    expect(screen.getByText('Left the sorting centre')).toBeVisible();
    expect(api.getRequests()).toEqual([]);
  });
});
