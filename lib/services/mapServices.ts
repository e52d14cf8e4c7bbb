import type { ComponentType, ReactElement } from 'react';

import type { Permission } from './AppServices';

export type Coordinates = { lat: number; lng: number };
export type Bounds = { west: number; south: number; east: number; north: number };

export type MapMarker = {
  /** A marker whose `content` changes gets a new key, because Android draws it to a bitmap. */
  key: string;
  position: Coordinates;
  /** Read by screen readers. */
  label: string;
  /** Centred on `position`. */
  content: ReactElement;
  zIndex?: number;
  onPress?: () => void;
};

export type MapViewProps = {
  /** The camera fits these bounds whenever this object or `insets` changes. */
  focus: Bounds;
  /** The parts of the map that controls cover. */
  insets: { top: number; bottom: number };
  markers: MapMarker[];
  route?: Coordinates[];
  /** Called with the uncovered area whenever the camera comes to rest. */
  onBoundsChange?: (bounds: Bounds) => void;
  onPress?: (position: Coordinates) => void;
};

export type MapService = {
  /** `false` if this build cannot show a map; `View` must then not be mounted. */
  isAvailable: boolean;
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
};

export type LocationProvider = {
  getPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** Rejects if location services are switched off. */
  getPosition: () => Promise<Coordinates>;
};
