import type { Language } from '../../i18n/language.ts';
import { splitWords } from '../../i18n/turkishText.ts';
import type { Catalogue, ClusterIndex } from './catalogue.ts';
import {
  MAX_MARKER_COUNT,
  type Markers,
  type NearestQuery,
  type ServicePoint,
  type ViewportQuery,
} from './schemas.ts';
import { toServicePoint } from './servicePoints.ts';
import type { ServicePointRow } from './tables.ts';

/** The `limit` nearest points that have one of `types` and match every word of `query`. */
export function findNearestPoints(
  catalogue: Catalogue,
  { lat, lng, types, query, limit }: NearestQuery,
  language: Language,
): ServicePoint[] {
  const words = splitWords(query);
  // An equirectangular projection is accurate enough to rank points within one country.
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  const nearest: { row: ServicePointRow; squaredDistance: number }[] = [];
  let maxSquaredDistance = Infinity;

  const candidates = catalogue.searchIndex.getCandidates(words);
  const southIndex = candidates.findLastIndex((entry) => entry.lat < lat);

  // Scans south and then north, each until the latitude alone is too far away.
  for (const step of [-1, 1]) {
    for (let index = step < 0 ? southIndex : southIndex + 1; ; index += step) {
      const entry = candidates[index];
      if (!entry || (entry.lat - lat) ** 2 >= maxSquaredDistance) break;
      const squaredDistance = (entry.lat - lat) ** 2 + ((entry.lng - lng) * longitudeScale) ** 2;
      if (squaredDistance >= maxSquaredDistance || !types.includes(entry.row.type)) continue;
      if (!words.every((word) => entry.words.some((other) => other.startsWith(word)))) continue;

      const rank = nearest.findLastIndex((other) => other.squaredDistance <= squaredDistance) + 1;
      nearest.splice(rank, 0, { row: entry.row, squaredDistance });
      if (nearest.length > limit) maxSquaredDistance = nearest.pop()?.squaredDistance ?? Infinity;
    }
  }
  return nearest.map(({ row }) => toServicePoint(row, language));
}

/** Clusters as for a lower zoom level until the result fits `MAX_MARKER_COUNT`. */
function getBoundedFeatures(index: ClusterIndex, viewport: ViewportQuery) {
  const { west, south, east, north, zoom } = viewport;
  let features = index.getClusters([west, south, east, north], zoom);
  for (let level = zoom - 1; level >= 0 && features.length > MAX_MARKER_COUNT; level--) {
    features = index.getClusters([west, south, east, north], level);
  }
  return features;
}

export function findMarkers(
  catalogue: Catalogue,
  viewport: ViewportQuery,
  language: Language,
): Markers {
  const index = catalogue.getClusterIndex(viewport.types);
  const markers: Markers = { points: [], clusters: [] };
  for (const { properties, geometry } of getBoundedFeatures(index, viewport)) {
    if ('row' in properties) {
      markers.points.push(toServicePoint(properties.row, language));
      continue;
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    markers.clusters.push({
      id: properties.cluster_id,
      lat,
      lng,
      pointCount: properties.point_count,
      expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
    });
  }
  return markers;
}
