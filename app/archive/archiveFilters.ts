import { isOnTheWay } from '@/components/shipment/statusAppearance';
import type { ArchiveEntry } from '@/lib/api/archive';
import { filterBySearch } from '@/lib/format/search';

export const STATUS_FILTERS = ['all', 'onTheWay', 'completed'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

function getSearchableText({ label, trackingNo, shipment }: ArchiveEntry): string {
  return [label, trackingNo, shipment.origin, shipment.destination].join(' ');
}

function getStatusGroup({ lastStatus }: ArchiveEntry): StatusFilter {
  return isOnTheWay(lastStatus) ? 'onTheWay' : 'completed';
}

export function filterEntries(
  entries: ArchiveEntry[],
  statusFilter: StatusFilter,
  searchText: string,
): readonly ArchiveEntry[] {
  const entriesInGroup = entries.filter(
    (entry) => statusFilter === 'all' || getStatusGroup(entry) === statusFilter,
  );
  return filterBySearch(entriesInGroup, searchText, getSearchableText);
}
