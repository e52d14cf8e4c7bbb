import { eq, max } from 'drizzle-orm';
import Supercluster from 'supercluster';
import { getFirstRow, type Database } from '../../database/client.ts';
import { memoizeByDatabase } from '../../database/memoize.ts';
import { createRevisionCache } from '../../database/revisionCache.ts';
import { buildSearchIndex, type SearchIndex } from './searchIndex.ts';
import { servicePoints, type ServicePointRow, type ServicePointType } from './tables.ts';

const CLUSTER_OPTIONS = { extent: 256, radius: 60, maxZoom: 17 };

export type ClusterIndex = Supercluster<{ row: ServicePointRow }, object>;

/** The listed points in memory, where a search or a country-wide clustering needs no table scan. */
export interface Catalogue {
  searchIndex: SearchIndex;
  getClusterIndex(types: ServicePointType[]): ClusterIndex;
}

const getRevisionQuery = memoizeByDatabase((database) =>
  database
    .select({ revision: max(servicePoints.revision) })
    .from(servicePoints)
    .prepare('get_service_point_revision'),
);

const getCachedCatalogue = createRevisionCache<Catalogue>(
  async (database) => getFirstRow(await getRevisionQuery(database).execute()).revision,
);

function buildClusterIndex(rows: ServicePointRow[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster(CLUSTER_OPTIONS);
  return index.load(
    rows.map((row) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [row.lng, row.lat] },
      properties: { row },
    })),
  );
}

async function loadCatalogue(database: Database): Promise<Catalogue> {
  // Clusters depend on the input order, which must be the same on every instance.
  const rows = await database
    .select()
    .from(servicePoints)
    .where(eq(servicePoints.isListed, true))
    .orderBy(servicePoints.id);
  const indexesByTypes = new Map<string, ClusterIndex>();

  return {
    searchIndex: buildSearchIndex(rows),
    getClusterIndex(types) {
      const key = [...new Set(types)].sort().join();
      const index =
        indexesByTypes.get(key) ??
        buildClusterIndex(rows.filter((row) => types.includes(row.type)));
      indexesByTypes.set(key, index);
      return index;
    },
  };
}

/** Costs one index lookup while the table is unchanged, and reloads after any write. */
export function getCatalogue(database: Database): Promise<Catalogue> {
  return getCachedCatalogue(database, 'listed', () => loadCatalogue(database));
}
