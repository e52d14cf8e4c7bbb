import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { ListCell } from './ListCell';
import { NextPageFooter, type NextPageQuery } from './NextPageFooter';
import { ScreenScrollView, useContentPadding } from './ScreenScrollView';
import { useRefreshControl } from './useRefreshControl';

type Props<Item> = Omit<FlashListProps<Item>, 'data' | 'onRefresh' | 'ListHeaderComponent'> & {
  /** `undefined` while there is nothing to show yet. */
  data: readonly Item[] | undefined;
  header?: ReactElement;
  /** Fills the screen under `header` while there are no items: a skeleton, error or empty state. */
  fallback: ReactElement;
  onRefresh?: () => Promise<unknown>;
  /** An infinite query whose next page loads as the end of the list comes near. */
  nextPageQuery?: NextPageQuery;
};

/** The body of a `Screen` with `isScrollable={false}`: a recycled list inside the gutters. */
export function List<Item>({
  data,
  header,
  fallback,
  onRefresh,
  nextPageQuery,
  ...props
}: Props<Item>) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);

  const loadNextPage = () => {
    if (nextPageQuery?.hasNextPage && !nextPageQuery.isFetchingNextPage)
      void nextPageQuery.fetchNextPage();
  };

  if (!data?.length) {
    return (
      <ScreenScrollView onRefresh={onRefresh}>
        {header}
        {fallback}
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      data={data}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.header}
      ListFooterComponent={nextPageQuery && <NextPageFooter query={nextPageQuery} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={ItemGap}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise an item added at the top would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

function ItemGap() {
  return <View style={styles.itemGap} />;
}

const styles = StyleSheet.create({
  header: { marginBottom: space.md },
  itemGap: { height: space.md },
});
