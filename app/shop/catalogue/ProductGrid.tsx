import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { List } from '@/components/List';
import { QueryFallback } from '@/components/QueryView';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { useProducts, type ProductFilter } from '@/lib/api/catalogue';
import { radius, space, useIsLargeText } from '@/theme';

import { ProductCard } from '../ProductCard';

type Props = {
  filter: ProductFilter;
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
};

export function ProductGrid({ filter, header, emptyState, onRefresh }: Props) {
  const navigation = useNavigation();
  const productsQuery = useProducts(filter);
  const columnCount = useIsLargeText() ? 1 : 2;

  return (
    <List
      // A different selection starts at the top.
      key={JSON.stringify(filter)}
      data={productsQuery.data}
      numColumns={columnCount}
      header={header}
      keyExtractor={(product) => product.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            columnCount === 2 && (index % 2 ? styles.rightCell : styles.leftCell),
          ]}
        >
          <ProductCard
            product={item}
            onPress={() => navigation.navigate('Product', { productId: item.id })}
          />
        </View>
      )}
      fallback={
        productsQuery.data ? (
          emptyState
        ) : (
          <QueryFallback query={productsQuery} skeleton={<GridSkeleton />} />
        )
      }
      onRefresh={() => Promise.all([productsQuery.refetch(), onRefresh()])}
      nextPageQuery={productsQuery}
    />
  );
}

function GridSkeleton() {
  const card = (
    <Card style={styles.skeletonCard}>
      <Skeleton height={148} borderRadius={radius.field} />
      <Skeleton width="80%" />
      <Skeleton width="45%" />
    </Card>
  );
  return (
    <SkeletonGroup>
      {Array.from({ length: 3 }, (_, index) => (
        <Row key={index} gap="md">
          {card}
          {card}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  leftCell: { marginRight: space.md / 2 },
  rightCell: { marginLeft: space.md / 2 },
  skeletonCard: { flex: 1, padding: space.sm, paddingBottom: space.lg },
});
