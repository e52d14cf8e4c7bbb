import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/EmptyState';
import { SearchIllustration } from '@/components/illustrations/SearchIllustration';
import { QueryFallback } from '@/components/QueryView';
import { Separator } from '@/components/Separator';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import {
  useNearestPoints,
  type ServicePoint,
  type ServicePointType,
} from '@/lib/api/servicePoints';
import type { Coordinates } from '@/lib/services/mapServices';
import { radius, sizes, space, useGutter } from '@/theme';

import { PointRow } from './PointRow';

type Props = Pick<FlashListProps<unknown>, 'renderScrollComponent'> & {
  origin: Coordinates;
  types: ServicePointType[];
  searchText: string;
  header: ReactElement;
  onSelect: (point: ServicePoint) => void;
};

/** The points nearest to `origin`, nearest first. */
export function PointList({ origin, types, searchText, header, onSelect, ...listProps }: Props) {
  const { t } = useTranslation();
  const gutter = useGutter();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const query = useNearestPoints(origin, types, useDebouncedValue(searchText));
  // Offline, the previous results would pass for the answer to the new search.
  const items = query.isPaused && query.isPlaceholderData ? undefined : query.data;

  return (
    <FlashList
      data={items}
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
          <QueryFallback query={query} skeleton={<PointListSkeleton />} />
        )
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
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

function PointListSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: 5 }, (_, index) => (
        <Row key={index} gap="md" style={styles.skeletonRow}>
          <Skeleton
            width={sizes.touchTarget}
            height={sizes.touchTarget}
            borderRadius={radius.icon}
          />
          <Column fill gap="sm">
            <Skeleton width="50%" />
            <Skeleton width="85%" height={10} />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { paddingTop: space.md },
});
