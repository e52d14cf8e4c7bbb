import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { ParcelIllustration } from '@/components/illustrations/ParcelIllustration';
import { List } from '@/components/List';
import { NoMatchesState } from '@/components/NoMatchesState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useArchive, type ArchiveEntry } from '@/lib/api/archive';
import { filterBySearch } from '@/lib/format/search';
import { limits } from '@/lib/validation/limits';

import { AddEntrySheet } from './AddEntrySheet';
import { ArchiveRow } from './ArchiveRow';

function getSearchableText({ label, trackingNo, shipment }: ArchiveEntry): string {
  return [label, trackingNo, shipment.origin, shipment.destination].join(' ');
}

export function ArchiveScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const archiveQuery = useArchive();
  const [searchText, setSearchText] = useState('');
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const entries = archiveQuery.data ?? [];
  const hasEntries = entries.length > 0;

  const emptyState = hasEntries ? (
    <NoMatchesState searchText={searchText} />
  ) : (
    <EmptyState
      illustration={<ParcelIllustration />}
      title={t('archive.emptyTitle')}
      message={t('archive.emptyMessage')}
      action={{ label: t('archive.trackShipment'), onPress: () => navigation.navigate('Track') }}
    />
  );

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
        data={filterBySearch(entries, searchText, getSearchableText)}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <ArchiveRow entry={item} />}
        onRefresh={archiveQuery.refetch}
        fallback={
          <QueryView query={archiveQuery} skeleton={<CardListSkeleton />}>
            {() => emptyState}
          </QueryView>
        }
      />
      <AddEntrySheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </Screen>
  );
}
