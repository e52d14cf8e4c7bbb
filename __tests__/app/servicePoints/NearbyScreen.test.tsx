import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { api, createFakeServices, createProblem, renderScreen } from '@/__tests__/support';
import {
  bahariyeBranch,
  createDeferredLocationProvider,
  createPromptingLocationProvider,
  findMarker,
  getMapProps,
  modaLocker,
  pressMarker,
  USER_POSITION,
} from '@/__tests__/support/servicePoints';
import { NearbyScreen } from '@/app/servicePoints/NearbyScreen';
import { getCentre, getLongitudeSpan, getSpanAtZoom } from '@/lib/servicePoints/bounds';

const IZMIR = { code: '35', name: 'İzmir', lat: 38.41, lng: 27.14, districts: [] };
const CLUSTER = { id: 7, lat: 41.02, lng: 28.97, pointCount: 12, expansionZoom: 14 };

const renderNearby = (options?: Parameters<typeof renderScreen>[1]) =>
  renderScreen(NearbyScreen, { isTab: true, routeName: 'Nearby', ...options });
const getListQuery = () => api.getRequests('GET /service-points').at(-1)?.query;
const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

function expectMapCentre({ lat, lng }: { lat: number; lng: number }) {
  expect(getCentre(getMapProps().focus)).toEqual({
    lat: expect.closeTo(lat, 4),
    lng: expect.closeTo(lng, 4),
  });
}

beforeEach(() => {
  api.on('GET /service-points', { items: [bahariyeBranch, modaLocker] });
  api.on('GET /service-point-markers', { points: [modaLocker], clusters: [CLUSTER] });
  api.on('GET /holidays', { dates: [] });
  api.on('GET /provinces', { items: [IZMIR] });
});

describe('the list', () => {
  it('is sorted by distance from the user', async () => {
    await renderNearby();

    await screen.findByText('590 m');

    expect(screen.getAllByText(/^\d+ m$/).map((text) => text.props.children)).toEqual([
      '590 m',
      '890 m',
    ]);
  });

  it('sends the position rounded to about 100 m', async () => {
    await renderNearby();

    await waitFor(() => expect(getListQuery()).toMatchObject({ lat: '40.981', lng: '29.024' }));
  });

  it('follows the map once the origin is out of view', async () => {
    await renderNearby();
    await screen.findByText('Near you');

    await act(async () =>
      getMapProps().onBoundsChange?.({ west: 32, east: 33, south: 39, north: 40 }),
    );

    expect(screen.getByText('Near the map centre')).toBeOnTheScreen();
    await waitFor(() => expect(getListQuery()).toMatchObject({ lat: '39.5', lng: '32.5' }));
  });

  it('says when a search finds nothing', async () => {
    api.on('GET /service-points', ({ query }) => ({ items: query.query ? [] : [modaLocker] }));
    await renderNearby();

    await userEvent.type(screen.getByLabelText('Name or address'), 'x');

    expect(await screen.findByText('No points found')).toBeOnTheScreen();
  });

  it('loads again after an error', async () => {
    api.on('GET /service-points', createProblem(500, 'internal_error'));
    await renderNearby({
      services: { locationProvider: createPromptingLocationProvider('denied') },
    });
    await screen.findByRole('button', { name: 'Try again' });
    api.on('GET /service-points', { items: [modaLocker] });

    await pressButton('Try again');

    expect(await screen.findByText(modaLocker.address)).toBeOnTheScreen();
  });

  it('retries the markers along with the list', async () => {
    api.on('GET /service-points', createProblem(500, 'internal_error'));
    api.on('GET /service-point-markers', createProblem(500, 'internal_error'));
    await renderNearby();
    await screen.findByRole('button', { name: 'Try again' });
    api.on('GET /service-point-markers', { points: [modaLocker], clusters: [] });

    await pressButton('Try again');

    await waitFor(() => expect(findMarker('Moda, Locker')).toBeDefined());
  });

  it('waits for the connection while offline', async () => {
    await renderNearby({ isOffline: true });

    expect(await screen.findByText(/will load when you’re back online/)).toBeOnTheScreen();
  });

  it('is the whole screen in a build without a map', async () => {
    await renderNearby({ services: { map: { ...createFakeServices().map, isAvailable: false } } });

    await pressButton(/Moda Cad/);

    expect(screen.getByRole('button', { name: 'Route' })).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });
});

describe('the filter', () => {
  it('starts with the type in the route parameters', async () => {
    await renderNearby({ params: { type: 'branch' } });

    await waitFor(() => expect(getListQuery()?.types).toBe('branch'));
    expect(screen.getByRole('checkbox', { name: 'Branch' })).toBeChecked();
  });

  it('ignores an unknown type in a link', async () => {
    await renderNearby({ params: { type: 'kiosk' } });

    await waitFor(() => expect(getListQuery()?.types).toBe('locker,branch,office,atm'));
  });

  it('applies the selected chips to the markers', async () => {
    await renderNearby({ params: { type: 'branch' } });

    await userEvent.press(screen.getByRole('checkbox', { name: 'Locker' }));

    await waitFor(() =>
      expect(api.getRequests('GET /service-point-markers').at(-1)?.query.types).toBe(
        'locker,branch',
      ),
    );
  });
});

describe('location', () => {
  it('is not requested when the tab opens', async () => {
    const locationProvider = createPromptingLocationProvider('granted');
    await renderNearby({ services: { locationProvider } });

    await screen.findByText(modaLocker.address);

    expect(locationProvider.requestPermission).not.toHaveBeenCalled();
  });

  it('centres the map once it is granted', async () => {
    await renderNearby({
      services: { locationProvider: createPromptingLocationProvider('granted') },
    });

    await pressButton('Use my location');

    await waitFor(() => expectMapCentre(USER_POSITION));
  });

  it('gives way to a chosen province when it is denied', async () => {
    await renderNearby({
      services: { locationProvider: createPromptingLocationProvider('denied') },
    });

    await pressButton('Use my location');
    await userEvent.press(await screen.findByRole('radio', { name: 'İzmir' }));

    await waitFor(() => expectMapCentre(IZMIR));
  });
});

describe('while the first position is pending', () => {
  let resolvePosition: () => Promise<void>;

  beforeEach(async () => {
    const deferred = createDeferredLocationProvider();
    resolvePosition = deferred.resolvePosition;
    await renderNearby({ services: { locationProvider: deferred.locationProvider } });
  });
  // Clears the position's timeout, which would keep Jest running.
  afterEach(() => resolvePosition());

  it('loads nothing for the province', async () => {
    await resolvePosition();
    await screen.findByText('590 m');

    expect(api.getRequests('GET /service-points')).toHaveLength(1);
    expect(api.getRequests('GET /service-point-markers')).toHaveLength(1);
  });

  it('does not open the map on the province', () => {
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('falls back to the province after a timeout', async () => {
    await screen.findByText(modaLocker.address);

    expect(screen.getByText('Central İstanbul')).toBeOnTheScreen();
  });

  it('keeps a province that the user chooses', async () => {
    await pressButton(/Finding your location…|Central İstanbul/);
    await userEvent.press(await screen.findByRole('radio', { name: 'İzmir' }));

    await resolvePosition();
    await waitFor(() => expect(findMarker('Your location')).toBeDefined());

    expectMapCentre(IZMIR);
  });
});

describe('markers', () => {
  it('zoom in on a cluster', async () => {
    await renderNearby();
    await screen.findByText('Near you');
    await waitFor(() => expect(findMarker('12 service points, zoom in')).toBeDefined());

    await pressMarker('12 service points, zoom in');

    expectMapCentre(CLUSTER);
    const { width } = Dimensions.get('window');
    expect(getLongitudeSpan(getMapProps().focus)).toBeCloseTo(getSpanAtZoom(14, width), 6);
  });

  it('open a point, whose Route button draws the line', async () => {
    await renderNearby();
    await waitFor(() => expect(findMarker('Moda, Locker')).toBeDefined());

    await pressMarker('Moda, Locker');
    await pressButton('Route');

    await waitFor(() => expect(getMapProps().route).toMatchObject([USER_POSITION, modaLocker]));
  });
});
