import type { Region } from '@/components/address/RegionSheets';
import type { QueryState } from '@/components/QueryView';
import {
  usePostalCodeSearch,
  useProvinceCodes,
  type PostalCode,
  type ProvinceCodes,
} from '@/lib/api/postalCodes';
import { filterBySearch } from '@/lib/format/search';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { limits } from '@/lib/validation/limits';

type PostalCodeResults = {
  /** `undefined` until `query` has data. */
  items: readonly PostalCode[] | undefined;
  hasMore: boolean;
  query: QueryState<unknown> & { dataUpdatedAt: number };
};

const isSearchable = (text: string) => text.length >= limits.minPostalCodeQueryLength;

function listRegionCodes(codes: ProvinceCodes, region: Region): PostalCode[] {
  const { province } = region;
  return Object.entries(codes)
    .filter(([district]) => !region.district || district === region.district)
    .flatMap(([district, districtCodes]) =>
      Object.entries(districtCodes).map(([neighbourhood, code]) => ({
        province,
        district,
        neighbourhood,
        code,
      })),
    );
}

/** A hook of its own keeps the items, and so their rows, unchanged while the user types. */
function useRegionCodes(region: Region) {
  const provinceQuery = useProvinceCodes(region.province);
  const regionCodes = provinceQuery.data && listRegionCodes(provinceQuery.data, region);
  return { provinceQuery, regionCodes };
}

/**
 * A chosen province is filtered on the phone, so that it works offline; without one the server
 * searches the whole country. `null` while there is neither a province nor enough text.
 */
export function usePostalCodeResults(region: Region, searchText: string): PostalCodeResults | null {
  const trimmedText = searchText.trim();
  const debouncedText = useDebouncedValue(trimmedText);
  const { provinceQuery, regionCodes } = useRegionCodes(region);
  const searchQuery = usePostalCodeSearch(
    !region.province && isSearchable(debouncedText) ? debouncedText : null,
  );

  if (region.province) {
    const getText = (item: PostalCode) => `${item.neighbourhood} ${item.district} ${item.code}`;
    const items = regionCodes && filterBySearch(regionCodes, trimmedText, getText);
    return { items, hasMore: false, query: provinceQuery };
  }
  if (!isSearchable(trimmedText)) return null;
  // The previous search's results may fill a short wait, but must not pose as an offline answer.
  const data = searchQuery.isPlaceholderData && searchQuery.isPaused ? undefined : searchQuery.data;
  return { items: data?.items, hasMore: data?.hasMore ?? false, query: searchQuery };
}
