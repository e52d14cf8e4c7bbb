import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { NoMatchesState } from '@/components/NoMatchesState';
import { Screen } from '@/components/Screen';
import { useCategories, type ProductSort } from '@/lib/api/catalogue';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { limits } from '@/lib/validation/limits';

import { BasketButton } from '../BasketButton';
import { StampIllustration } from '../StampIllustration';
import { CategoryChips } from './CategoryChips';
import { GridHeader } from './GridHeader';
import { ProductGrid } from './ProductGrid';

export function ShopScreen() {
  const { t } = useTranslation();
  const categoriesQuery = useCategories();
  const [categoryId, setCategoryId] = useState<string>();
  const [sort, setSort] = useState<ProductSort>('newest');
  // `null` while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useDebouncedValue(searchText?.trim() ?? '');
  const categories = categoriesQuery.data ?? [];
  const category = categories.find(({ id }) => id === categoryId);
  const isSearchOpen = searchText !== null;

  const toggleSearch = () => {
    // A search starts in the whole shop, and the chips then narrow it.
    if (!isSearchOpen) setCategoryId(undefined);
    setSearchText(isSearchOpen ? null : '');
  };
  const clearFilters = () => {
    setCategoryId(undefined);
    setSearchText(null);
  };
  const showAllAction = { label: t('shop.showEverything'), onPress: clearFilters };

  return (
    <Screen
      title={t('shop.title')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? 'close' : 'search-outline'}
            label={isSearchOpen ? t('shop.closeSearch') : t('common.search')}
            onPress={toggleSearch}
          />
          <BasketButton />
        </>
      }
      toolbar={
        <>
          {isSearchOpen && (
            <SearchField
              autoFocus
              label={t('shop.searchLabel')}
              maxLength={limits.productQueryLength}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
          {(categories.length > 0 || categoriesQuery.isLoading) && (
            <CategoryChips
              categories={categories}
              selectedCategory={category}
              onSelect={setCategoryId}
            />
          )}
        </>
      }
    >
      <ProductGrid
        filter={{ categoryId: category?.id, query, sort }}
        onRefresh={categoriesQuery.refetch}
        header={
          <GridHeader
            title={query ? t('shop.searchResults') : (category?.name ?? t('shop.allProducts'))}
            sort={sort}
            onChangeSort={setSort}
          />
        }
        emptyState={
          query ? (
            <NoMatchesState searchText={query} action={showAllAction} />
          ) : (
            <EmptyState
              illustration={<StampIllustration />}
              title={t('shop.emptyTitle')}
              message={t('shop.emptyMessage')}
              action={category && showAllAction}
            />
          )
        }
      />
    </Screen>
  );
}
