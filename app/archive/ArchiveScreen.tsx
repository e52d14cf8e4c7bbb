import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useArchive } from '@/lib/api/archive';
import { limits } from '@/lib/validation/limits';

import { AddEntrySheet } from './AddEntrySheet';
import { ArchiveEmptyState } from './ArchiveEmptyState';
import { filterEntries, type StatusFilter } from './archiveFilters';
import { ArchiveRow } from './ArchiveRow';
import { StatusChips } from './StatusChips';

export function ArchiveScreen() {
  const { t } = useTranslation();
  const archiveQuery = useArchive();
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const entries = archiveQuery.data ?? [];
  const hasEntries = entries.length > 0;

  const showAll = () => {
    setStatusFilter('all');
    setSearchText('');
  };

  return (
    <Screen
      title={t('archive.title')}
      isScrollable={false}
      updatedAt={archiveQuery.dataUpdatedAt}
      actions={
        <>
          {hasEntries && (
            <Text variant="caption" color="textSecondary">
              {`${entries.length} / ${limits.archiveSize}`}
            </Text>
          )}
          <IconButton
            icon="add"
            label={t('archive.addByNumber')}
            onPress={() => setIsAddSheetOpen(true)}
          />
        </>
      }
      toolbar={
        hasEntries && (
          <SearchField
            label={t('archive.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
    >
      <List
        data={filterEntries(entries, statusFilter, searchText)}
        header={
          hasEntries ? <StatusChips value={statusFilter} onChange={setStatusFilter} /> : undefined
        }
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <ArchiveRow entry={item} />}
        onRefresh={archiveQuery.refetch}
        fallback={
          <QueryView query={archiveQuery} skeleton={<CardListSkeleton />}>
            {() => (
              <ArchiveEmptyState
                statusFilter={statusFilter}
                searchText={searchText}
                onShowAll={showAll}
              />
            )}
          </QueryView>
        }
      />
      <AddEntrySheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </Screen>
  );
}
