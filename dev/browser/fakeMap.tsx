import { useEffect, useEffectEvent, useState, type MouseEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCentre } from '@/lib/servicePoints/bounds';
import type { Bounds, Coordinates, MapService, MapViewProps } from '@/lib/services/mapServices';
import { useColors } from '@/theme';

import { MapBackdropIllustration } from './MapBackdropIllustration';

/** The length of a degree of latitude in degrees of longitude, in Türkiye. */
const LATITUDE_STRETCH = 1.29;
const SCALE_LIMITS = { min: 10, max: 400_000 };
const SETTLE_DELAY_MS = 100;

type Size = { width: number; height: number };
/** `scale` is in pixels per degree of longitude. */
type Camera = Coordinates & { scale: number };

function fitCamera(bounds: Bounds, { width, height }: Size): Camera {
  const scale = Math.min(
    width / (bounds.east - bounds.west),
    Math.max(height, 1) / ((bounds.north - bounds.south) * LATITUDE_STRETCH),
  );
  return { ...getCentre(bounds), scale };
}

/** Drag to pan, scroll to zoom. */
function Canvas({ size, ...props }: MapViewProps & { size: Size }) {
  const { focus, insets, markers, route, onBoundsChange, onPress } = props;
  const colors = useColors();
  const visibleHeight = size.height - insets.top - insets.bottom;
  const [gesture, setGesture] = useState<{ focus: Bounds; camera: Camera }>();
  const [isDragging, setIsDragging] = useState(false);
  const camera =
    gesture?.focus === focus
      ? gesture.camera
      : fitCamera(focus, { ...size, height: visibleHeight });
  const centre = { x: size.width / 2, y: insets.top + visibleHeight / 2 };

  const project = ({ lat, lng }: Coordinates) => ({
    x: centre.x + (lng - camera.lng) * camera.scale,
    y: centre.y - (lat - camera.lat) * camera.scale * LATITUDE_STRETCH,
  });
  const unproject = (x: number, y: number): Coordinates => ({
    lng: camera.lng + (x - centre.x) / camera.scale,
    lat: camera.lat - (y - centre.y) / camera.scale / LATITUDE_STRETCH,
  });

  const reportBounds = useEffectEvent(() => {
    const { lng: west, lat: north } = unproject(0, insets.top);
    const { lng: east, lat: south } = unproject(size.width, insets.top + visibleHeight);
    onBoundsChange?.({ west, south, east, north });
  });
  useEffect(() => {
    const timer = setTimeout(() => reportBounds(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera.lat, camera.lng, camera.scale]);

  const pan = ({ buttons, movementX, movementY }: MouseEvent) => {
    if (buttons === 0 || (movementX === 0 && movementY === 0)) return;
    setIsDragging(true);
    const position = unproject(centre.x - movementX, centre.y - movementY);
    setGesture({ focus, camera: { ...position, scale: camera.scale } });
  };
  const zoom = (wheelDelta: number) => {
    const scale = camera.scale * 2 ** (-wheelDelta / 200);
    if (scale < SCALE_LIMITS.min || scale > SCALE_LIMITS.max) return;
    setGesture({ focus, camera: { ...camera, scale } });
  };

  return (
    <div
      data-testid="map"
      style={{
        flex: 1,
        overflow: 'clip',
        position: 'relative',
        touchAction: 'none',
        userSelect: 'none',
      }}
      onPointerDown={() => setIsDragging(false)}
      onPointerMove={pan}
      onWheel={(event) => zoom(event.deltaY)}
      onClick={(event) => isDragging || onPress?.(unproject(event.clientX, event.clientY))}
    >
      <MapBackdropIllustration {...project({ lat: 41, lng: 29 })} />
      {route && (
        <svg
          data-testid="route"
          aria-hidden
          width="100%"
          height="100%"
          style={{ position: 'absolute' }}
        >
          <polyline
            points={route
              .map(project)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            stroke={colors.brand}
            strokeWidth={5}
            strokeLinecap="round"
            strokeDasharray="1 10"
          />
        </svg>
      )}
      {markers.map((marker) => {
        const { x, y } = project(marker.position);
        return (
          <div
            key={marker.key}
            data-testid="marker"
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.label}
            style={{
              position: 'absolute',
              left: x,
              top: y,
              translate: '-50% -50%',
              zIndex: marker.zIndex,
            }}
            onClick={(event) => {
              event.stopPropagation();
              if (!isDragging) marker.onPress?.();
            }}
          >
            {marker.content}
          </div>
        );
      })}
    </div>
  );
}

function FakeMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size && <Canvas size={size} {...props} />}
    </View>
  );
}

export function createFakeMap(): MapService {
  // Set it to `unavailable` to see an Android build that has no map key.
  return { isAvailable: localStorage.getItem('preview.map') !== 'unavailable', View: FakeMapView };
}
