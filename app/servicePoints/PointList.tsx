import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/EmptyState';
import { SearchIllustration } from '@/components/illustrations/SearchIllustration';
import { ListCell } from '@/components/ListCell';
import { Separator } from '@/components/Separator';
import {
  useNearestPoints,
  type NearestPoint,
  type ServicePoint,
  type ServicePointType,
} from '@/lib/api/servicePoints';
import type { Coordinates } from '@/lib/services/mapServices';
import { space, useColors, useGutter } from '@/theme';

import { PointListFallback } from './PointListFallback';
import { PointRow } from './PointRow';
import { usePointSearchStore } from './pointSearchStore';

type Props = Pick<FlashListProps<unknown>, 'renderScrollComponent'> & {
  origin: Coordinates;
  isOriginPending: boolean;
  types: ServicePointType[];
  header: ReactElement;
  isOnSurface?: boolean;
  onSelect: (point: ServicePoint) => void;
};

/** The points nearest to `origin`, nearest first. */
export function PointList({
  origin,
  isOriginPending,
  types,
  header,
  isOnSurface,
  onSelect,
  ...listProps
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const gutter = useGutter();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { searchText } = usePointSearchStore();
  const query = useNearestPoints(origin, searchText, { types, isEnabled: !isOriginPending });
  // Offline, the previous results would pass for the answer to the new search.
  const items = query.isPaused && query.isPlaceholderData ? undefined : query.data;
  const listRef = useRef<FlashListRef<NearestPoint>>(null);
  const firstPointId = items?.[0]?.point.id;

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [firstPointId]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      CellRendererComponent={ListCell}
      keyExtractor={({ point }) => point.id}
      renderItem={({ item }) => <PointRow {...item} onPress={() => onSelect(item.point)} />}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={
        items ? (
          <EmptyState
            illustration={<SearchIllustration />}
            title={t('servicePoints.emptyTitle')}
            message={t('servicePoints.emptyMessage')}
          />
        ) : (
          <PointListFallback query={query} />
        )
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        backgroundColor: isOnSurface ? colors.surface : undefined,
        paddingHorizontal: gutter,
        paddingBottom: keyboardHeight + space.lg,
      }}
      {...listProps}
    />
  );
}

function RowSeparator() {
  return <Separator />;
}
