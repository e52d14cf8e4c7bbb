import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, UrlTile, type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Bounds, Coordinates, MapViewProps } from '@/lib/services/mapServices';
import { useActiveColorScheme, useColors } from '@/theme';

import { MapboxAttribution } from './MapboxAttribution';

const CAMERA_ANIMATION_MS = 350;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
// iOS measures the pattern in points and Android in pixels.
const ROUTE_DASH_PATTERN = Platform.OS === 'android' ? [1, 16] : [1, 10];

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });

function toRegion({ west, south, east, north }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

type Props = MapViewProps & {
  /** Without it the platform's base map shows. */
  mapboxToken: string | undefined;
};

export function NativeMap(props: Props) {
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <ThemedMap key={useActiveColorScheme()} {...props} />;
}

function ThemedMap({ focus, insets, markers, route, onBoundsChange, onPress, mapboxToken }: Props) {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateToRegion(toRegion(focus), isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
  }, [focus, insets.top, insets.bottom, isReady, isMotionReduced]);

  return (
    <>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(focus)}
        mapPadding={{ ...insets, left: 0, right: 0 }}
        mapType={mapboxToken && Platform.OS === 'android' ? 'none' : 'standard'}
        userInterfaceStyle={colorScheme}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(region) => onBoundsChange?.(toBounds(region))}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action === 'marker-press') return;
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
        }}
      >
        {mapboxToken ? (
          <UrlTile
            urlTemplate={`https://api.mapbox.com/styles/v1/mapbox/${colorScheme}-v11/tiles/256/{z}/{x}/{y}@2x?access_token=${mapboxToken}`}
            tileSize={512}
            shouldReplaceMapContent
            // On Android the route line would otherwise lie under the tiles.
            zIndex={-1}
          />
        ) : null}
        {route && (
          <Polyline
            coordinates={route.map(toLatLng)}
            strokeColor={colors.brand}
            strokeWidth={5}
            lineCap="round"
            lineDashPattern={ROUTE_DASH_PATTERN}
          />
        )}
        {markers.map((marker) => (
          <Marker
            key={marker.key}
            coordinate={toLatLng(marker.position)}
            anchor={CENTRE_ANCHOR}
            zIndex={marker.zIndex}
            stopPropagation
            onPress={() => marker.onPress?.()}
          >
            {/* A flattened view would give the native marker the wrong size. */}
            <View accessible aria-label={marker.label} collapsable={false}>
              {marker.content}
            </View>
          </Marker>
        ))}
      </MapView>
      {mapboxToken ? <MapboxAttribution bottom={insets.bottom} /> : null}
    </>
  );
}
