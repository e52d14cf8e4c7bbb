import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { renderComponent } from '@/__tests__/support';
import { createMap } from '@/lib/device/map/createMap';
import { NativeMap } from '@/lib/device/map/NativeMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const createView = (testID: string) =>
    function NativeView(props: object) {
      return createElement('View', { ...props, testID });
    };
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('View', { ...props, testID: 'mapView' });
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: createView('marker'),
    Polyline: createView('polyline'),
    UrlTile: createView('tiles'),
  };
});

const BOUNDS = { west: 28, east: 30, south: 40, north: 41 };
const REGION = { latitude: 40.5, longitude: 29, latitudeDelta: 1, longitudeDelta: 2 };

function renderMap(props: Partial<Parameters<typeof NativeMap>[0]>, theme?: 'light' | 'dark') {
  return renderComponent(
    <NativeMap
      focus={BOUNDS}
      insets={{ top: 0, bottom: 0 }}
      markers={[]}
      mapboxToken="pk.test"
      {...props}
    />,
    { theme },
  );
}

it.each(['light', 'dark'] as const)('loads the %s Mapbox style', async (theme) => {
  await renderMap({}, theme);

  expect(screen.getByTestId('tiles').props.urlTemplate).toBe(
    `https://api.mapbox.com/styles/v1/mapbox/${theme}-v11/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test`,
  );
});

it('shows the links that Mapbox requires', async () => {
  await renderMap({});

  for (const name of ['© Mapbox', '© OpenStreetMap', 'Improve this map']) {
    expect(screen.getByRole('link', { name })).toBeOnTheScreen();
  }
});

it('shows the platform’s base map without a Mapbox token', async () => {
  await renderMap({ mapboxToken: undefined });

  expect(screen.getByTestId('mapView').props.mapType).toBe('standard');
  expect(screen.queryByTestId('tiles')).toBeNull();
});

it('moves the camera to the focus once the map is ready', async () => {
  await renderMap({});

  fireEvent(screen.getByTestId('mapView'), 'mapReady');

  expect(mockAnimateToRegion.mock.calls).toEqual([[REGION, expect.any(Number)]]);
});

it('reports a region as bounds', async () => {
  const onBoundsChange = jest.fn();
  await renderMap({ onBoundsChange });

  fireEvent(screen.getByTestId('mapView'), 'regionChangeComplete', REGION);

  expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS);
});

it('passes a press to the marker', async () => {
  const marker = {
    key: 'a',
    position: { lat: 41, lng: 29 },
    label: 'A',
    content: <View />,
    onPress: jest.fn(),
  };
  await renderMap({ markers: [marker] });

  fireEvent.press(screen.getByTestId('marker'));

  expect(marker.onPress).toHaveBeenCalled();
});

it('needs a Google Maps key only on Android', () => {
  expect(createMap().isAvailable).toBe(Platform.OS === 'ios');
});
