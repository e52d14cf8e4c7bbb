import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { api, createTestQueryClient, renderScreen, testMember } from '@/__tests__/support';
import { createReadyParcel, HOUR_MS, stubLockerParcels } from '@/__tests__/support/lockerParcels';
import { LockerParcelScreen } from '@/app/lockers/LockerParcelScreen';
import { persistOptions } from '@/lib/api/queryClient';
import { PICKUP_STORAGE_KEY } from '@/lib/lockers/pickupStore';

const options = { member: testMember, params: { trackingNo: 'KP07730018254' } };

async function renderReadyParcel() {
  stubLockerParcels(createReadyParcel());
  const rendered = await renderScreen(LockerParcelScreen, options);
  await screen.findByText('482 916');
  return rendered;
}

function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  // A write during the mocked `Date.now` would leave a 29-hour throttle timer that keeps Jest running.
  jest.spyOn(persistOptions.persister, 'persistClient').mockReturnValue();
});

afterEach(() => {
  AppState.currentState = 'active';
});

describe('LockerParcelScreen', () => {
  it('counts down to the deadline', async () => {
    await renderReadyParcel();

    expect(screen.getByText('1 day 4 h left')).toBeVisible();
  });

  it('does not call a parcel unknown while an older list is being refreshed', async () => {
    const queryClient = createTestQueryClient();
    queryClient.setQueryData(['lockerParcels', testMember.id], [], { updatedAt: 1 });
    api.stall('GET /locker-parcels');

    await renderScreen(LockerParcelScreen, { ...options, queryClient });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('keeps the code in secure storage and out of the query cache', async () => {
    const { services, queryClient } = await renderReadyParcel();

    expect(await services.secureStorage.getItem(PICKUP_STORAGE_KEY)).toContain('482916');
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('482916');
  });

  it('hides the code at the deadline without asking the server', async () => {
    await renderReadyParcel();

    const deadline = Date.now() + 29 * HOUR_MS;
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(deadline);
    await screen.findByText('Returned to sender');
    dateSpy.mockRestore();

    expect(screen.queryByText('482 916')).toBeNull();
  });

  it('offers to copy the tracking number of a collected parcel', async () => {
    stubLockerParcels({ ...createReadyParcel(), status: 'collected' });

    await renderScreen(LockerParcelScreen, options);

    expect(await screen.findByRole('button', { name: 'Copy tracking number' })).toBeOnTheScreen();
  });

  it('dates the milestones of a collected parcel', async () => {
    stubLockerParcels({
      ...createReadyParcel(),
      status: 'collected',
      readyAt: '2020-03-04T12:00:00Z',
      updatedAt: '2020-03-06T12:00:00Z',
    });

    await renderScreen(LockerParcelScreen, options);

    expect(await screen.findByText(/^4 Mar 2020/)).toBeOnTheScreen();
    expect(screen.getByText(/^6 Mar 2020/)).toBeOnTheScreen();
  });

  it('raises the brightness for the code', async () => {
    const { services } = await renderReadyParcel();

    expect(services.screenBrightness.raise).toHaveBeenCalledTimes(1);
    expect(services.screenBrightness.restore).not.toHaveBeenCalled();
  });

  it('restores the brightness on leaving', async () => {
    const { services } = await renderReadyParcel();

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(services.screenBrightness.restore).toHaveBeenCalledTimes(1);
  });

  it('restores the brightness in the background', async () => {
    const { services } = await renderReadyParcel();

    await setAppState('background');

    expect(services.screenBrightness.restore).toHaveBeenCalledTimes(1);
  });

  it("shares the code with the locker's address", async () => {
    const { services } = await renderReadyParcel();

    await userEvent.press(screen.getByRole('button', { name: 'Share code' }));

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/482916\nModa locker, Moda Cad\. 42/),
    );
  });

  it('offers the route while the parcel is still on its way', async () => {
    stubLockerParcels({ ...createReadyParcel(), status: 'on_way', pickupCode: null });
    const { getCurrentRoute } = await renderScreen(LockerParcelScreen, options);

    await userEvent.press(await screen.findByRole('button', { name: 'Route' }));

    expect(getCurrentRoute()).toEqual({
      name: 'ServicePointRoute',
      params: { servicePointId: 'L-1' },
    });
  });
});
