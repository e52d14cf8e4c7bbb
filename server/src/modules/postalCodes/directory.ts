import type { Database } from '../../database/client.ts';
import { compareTurkish, foldForSearch } from '../../i18n/turkishText.ts';
import { PROVINCES } from './provinces.ts';
import type { PostalCode } from './schemas.ts';
import { postalCodeRevision, postalCodes } from './tables.ts';

/** Postal codes by province, then by district, each in Turkish alphabetical order. */
type Directory = Map<string, Map<string, PostalCode[]>>;

const sortedProvinces = PROVINCES.toSorted((left, right) => compareTurkish(left.name, right.name));

export const postalCodeFields = {
  province: postalCodes.province,
  district: postalCodes.district,
  neighbourhood: postalCodes.neighbourhood,
  code: postalCodes.code,
};

// A province has up to 4,300 rows and changes only by import, so each process keeps the list.
let cache: { revisionId?: string; directory: Promise<Directory> } | undefined;

async function readDirectory(database: Database): Promise<Directory> {
  const directory: Directory = new Map();
  const rows = await database
    .select(postalCodeFields)
    .from(postalCodes)
    .orderBy(postalCodes.sortIndex);
  for (const row of rows) {
    const districts = directory.get(row.province) ?? new Map<string, PostalCode[]>();
    const districtRows = districts.get(row.district) ?? [];
    districtRows.push(row);
    districts.set(row.district, districtRows);
    directory.set(row.province, districts);
  }
  return directory;
}

async function getDirectory(database: Database): Promise<Directory> {
  const [revision] = await database.select().from(postalCodeRevision);
  if (!cache || cache.revisionId !== revision?.id) {
    cache = { revisionId: revision?.id, directory: readDirectory(database) };
  }
  try {
    return await cache.directory;
  } catch (error) {
    cache = undefined;
    throw error;
  }
}

export async function listProvinces(database: Database) {
  const directory = await getDirectory(database);
  return sortedProvinces.map((province) => ({
    ...province,
    districts: [...(directory.get(province.name)?.keys() ?? [])],
  }));
}

/** `district` ignores case and diacritics; without it, the whole province is listed. */
export async function listPostalCodes(
  database: Database,
  province: string,
  district?: string,
): Promise<PostalCode[]> {
  const directory = await getDirectory(database);
  return [...(directory.get(province) ?? [])]
    .filter(([name]) => !district || foldForSearch(name) === foldForSearch(district))
    .flatMap(([, rows]) => rows);
}
