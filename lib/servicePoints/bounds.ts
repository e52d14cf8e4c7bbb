import type { Bounds, Coordinates } from '@/lib/services/mapServices';

const TILE_SIZE = 256;
const MAX_ZOOM = 22;
/** The longitude span of a few streets, and of a city centre. */
export const STREET_SPAN = 0.025;
export const CITY_SPAN = 0.09;
const MIN_ROUTE_MARGIN = 0.001;

const clamp = (value: number, limit: number) => Math.max(-limit, Math.min(limit, value));

/** By default a thin strip, so that `longitudeSpan` alone decides the zoom level on a phone. */
export function createBounds(
  { lat, lng }: Coordinates,
  longitudeSpan: number,
  latitudeSpan = longitudeSpan / 16,
): Bounds {
  return {
    west: lng - longitudeSpan / 2,
    east: lng + longitudeSpan / 2,
    south: lat - latitudeSpan / 2,
    north: lat + latitudeSpan / 2,
  };
}

/** Holds both ends of a route, with room for their markers. */
export function createRouteBounds(start: Coordinates, end: Coordinates): Bounds {
  const latitudeMargin = Math.max(Math.abs(start.lat - end.lat) * 0.3, MIN_ROUTE_MARGIN);
  const longitudeMargin = Math.max(Math.abs(start.lng - end.lng) * 0.3, MIN_ROUTE_MARGIN);
  return {
    west: clamp(Math.min(start.lng, end.lng) - longitudeMargin, 180),
    east: clamp(Math.max(start.lng, end.lng) + longitudeMargin, 180),
    south: clamp(Math.min(start.lat, end.lat) - latitudeMargin, 90),
    north: clamp(Math.max(start.lat, end.lat) + latitudeMargin, 90),
  };
}

export function getCentre({ west, south, east, north }: Bounds): Coordinates {
  return { lat: clamp((south + north) / 2, 90), lng: clamp((west + east) / 2, 180) };
}

export function getLongitudeSpan({ west, east }: Bounds): number {
  return east - west;
}

export function containsPosition(bounds: Bounds, { lat, lng }: Coordinates): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** The degrees of longitude that `width` points cover at a Web Mercator zoom level. */
export function getSpanAtZoom(zoom: number, width: number): number {
  return (360 * width) / (TILE_SIZE * 2 ** zoom);
}

export type Viewport = Bounds & { zoom: number };

/** Grows `bounds` to a grid of half tiles, so that a small pan repeats a cached request. */
export function toViewport(bounds: Bounds, mapWidth: number): Viewport {
  const exactZoom = Math.log2(getSpanAtZoom(0, mapWidth) / Math.abs(getLongitudeSpan(bounds)));
  const zoom = Math.max(0, Math.min(MAX_ZOOM, Math.round(exactZoom)));
  const step = getSpanAtZoom(zoom, TILE_SIZE / 2);
  // The extra half step includes the markers that overlap an edge.
  const roundDown = (degrees: number) => Math.floor(degrees / step - 0.5) * step;
  const roundUp = (degrees: number) => Math.ceil(degrees / step + 0.5) * step;
  return {
    west: clamp(roundDown(bounds.west), 180),
    east: clamp(roundUp(bounds.east), 180),
    south: clamp(roundDown(bounds.south), 90),
    north: clamp(roundUp(bounds.north), 90),
    zoom,
  };
}

/** Keeps `viewport`, and so its markers, while it covers `bounds` at the same zoom level. */
export function updateViewport(viewport: Viewport, bounds: Bounds, mapWidth: number): Viewport {
  const nextViewport = toViewport(bounds, mapWidth);
  const isCovered =
    containsPosition(viewport, { lat: bounds.south, lng: bounds.west }) &&
    containsPosition(viewport, { lat: bounds.north, lng: bounds.east });
  return isCovered && nextViewport.zoom === viewport.zoom ? viewport : nextViewport;
}
