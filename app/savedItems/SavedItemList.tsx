import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { List } from '@/components/List';
import { NoMatchesState } from '@/components/NoMatchesState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { filterBySearch } from '@/lib/format/search';

const MIN_SEARCHABLE_COUNT = 6;

type Props<Item> = {
  kind: 'texts' | 'recipients';
  query: UseQueryResult<Item[]>;
  illustration: ReactNode;
  getSearchableText: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  onAdd: () => void;
};

/** The screen that saved texts and saved recipients share. */
export function SavedItemList<Item extends { id: string }>({
  kind,
  query,
  illustration,
  getSearchableText,
  renderItem,
  onAdd,
}: Props<Item>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const items = query.data ?? [];
  const isSearchable = items.length >= MIN_SEARCHABLE_COUNT || searchText !== '';

  const emptyState =
    items.length > 0 ? (
      <NoMatchesState searchText={searchText} />
    ) : (
      <EmptyState
        illustration={illustration}
        title={t(`savedItems.${kind}.emptyTitle`)}
        message={t(`savedItems.${kind}.emptyMessage`)}
      />
    );

  return (
    <Screen
      title={t(`savedItems.${kind}.title`)}
      isScrollable={false}
      updatedAt={query.dataUpdatedAt}
      toolbar={
        isSearchable && (
          <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
        )
      }
      footer={
        query.data && (
          <Button
            requiresConnection
            icon="add"
            label={t(`savedItems.${kind}.add`)}
            onPress={onAdd}
          />
        )
      }
    >
      <List
        data={filterBySearch(items, searchText, getSearchableText)}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        onRefresh={query.refetch}
        fallback={
          <QueryView query={query} skeleton={<CardListSkeleton />}>
            {() => emptyState}
          </QueryView>
        }
      />
    </Screen>
  );
}
