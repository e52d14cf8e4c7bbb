import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { api, createProblem, createTestQueryClient, renderScreen } from '@/__tests__/support';
import {
  createDeferredLocationProvider,
  createPromptingLocationProvider,
  getMapProps,
  modaLocker,
  USER_POSITION,
} from '@/__tests__/support/servicePoints';
import { ServicePointRouteScreen } from '@/app/servicePoints/ServicePointRouteScreen';

const params = { servicePointId: modaLocker.id };

/** With the point cached, the location request that follows it starts and ends inside act(). */
function renderRoute(options?: Parameters<typeof renderScreen>[1]) {
  const queryClient = createTestQueryClient();
  queryClient.setQueryData(['servicePoints', 'detail', modaLocker.id], modaLocker);
  return renderScreen(ServicePointRouteScreen, { params, queryClient, ...options });
}

const renderWithLocationDenied = () =>
  renderRoute({ services: { locationProvider: createPromptingLocationProvider('denied') } });
const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => {
  api.on('GET /service-points/{id}', modaLocker);
  api.on('GET /holidays', { dates: [] });
});

it('asks for the location and draws the route with an approximate time', async () => {
  await renderRoute({ services: { locationProvider: createPromptingLocationProvider('granted') } });

  await screen.findByRole('button', { name: 'Open in Maps' });

  expect(screen.getByText('590 m · about 8 min on foot')).toBeOnTheScreen();
  expect(getMapProps().route).toMatchObject([USER_POSITION, modaLocker]);
});

it('loads a point that is not cached and draws the route to it', async () => {
  const { locationProvider, resolvePosition } = createDeferredLocationProvider();
  await renderScreen(ServicePointRouteScreen, { params, services: { locationProvider } });
  await screen.findByText(modaLocker.address);

  await resolvePosition();

  expect(getMapProps().route).toMatchObject([USER_POSITION, modaLocker]);
});

it('shows a cached point offline', async () => {
  await renderRoute({ isOffline: true });

  expect(await screen.findByRole('button', { name: 'Open in Maps' })).toBeOnTheScreen();
});

it('shares the name, the address and a directions link', async () => {
  const { services } = await renderRoute();

  await pressButton('Share');

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    `Moda (Locker)\n${modaLocker.address}\nhttps://www.google.com/maps/dir/?api=1&destination=40.9857,29.0262`,
  );
});

it('continues in the maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderRoute();

  await pressButton('Open in Maps');

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('40.9857,29.0262'));
});

it('starts from a tap on the map when location is denied', async () => {
  await renderWithLocationDenied();

  await pressButton('Choose on the map');
  await act(async () => getMapProps().onPress?.({ lat: 41, lng: 29 }));

  expect(getMapProps().route).toMatchObject([{ lat: 41, lng: 29 }, modaLocker]);
});

it('starts from a province centre when location is denied', async () => {
  api.on('GET /provinces', {
    items: [{ code: '16', name: 'Bursa', lat: 40.196, lng: 29.06, districts: [] }],
  });
  await renderWithLocationDenied();

  await pressButton('Start from a province centre');
  await userEvent.press(await screen.findByRole('radio', { name: 'Bursa' }));

  expect(screen.getByText('88 km · about 1 h 57 min by car')).toBeOnTheScreen();
});

it('asks for a start point when location services are off', async () => {
  const locationProvider = createPromptingLocationProvider('granted');
  jest.mocked(locationProvider.getPosition).mockRejectedValue(new Error('Services are off'));

  await renderRoute({ services: { locationProvider } });

  expect(await screen.findByText('We couldn’t find your location.')).toBeOnTheScreen();
});

it('shows the error for an unknown point', async () => {
  api.on('GET /service-points/{id}', createProblem(404, 'not_found', { detail: 'Not found.' }));

  await renderScreen(ServicePointRouteScreen, { params });

  expect(await screen.findByText('Not found.')).toBeOnTheScreen();
});
