import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCacheProduct, type Product } from '@/lib/api/catalogue';
import { useFormat } from '@/lib/format/useFormat';
import { radius, space } from '@/theme';

import { ProductThumbnail } from './ProductThumbnail';
import { useStockStatus } from './useStockStatus';

type Props = { product: Product; onPress: () => void };

export function ProductCard({ product, onPress }: Props) {
  const cacheProduct = useCacheProduct();
  const price = useFormat().formatMoney(product.price);
  const stockStatus = useStockStatus(product.stock);

  const openProduct = () => {
    cacheProduct(product);
    onPress();
  };

  return (
    <Card
      aria-label={`${product.title}, ${price}, ${stockStatus.label}`}
      onPress={openProduct}
      style={styles.card}
    >
      <View>
        <View style={product.stock === 0 && styles.soldOutImage}>
          <ProductThumbnail url={product.thumbnailUrl} borderRadius={radius.field} />
        </View>
        {stockStatus.tone !== 'success' && (
          <View style={styles.stockBadge}>
            <Badge {...stockStatus} />
          </View>
        )}
      </View>
      <Column gap="xxs" justify="space-between" style={styles.caption}>
        <Text variant="smallStrong" numberOfLines={2}>
          {product.title}
        </Text>
        <Text isUnbreakable variant="heading">
          {price}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.sm, padding: space.sm },
  soldOutImage: { opacity: 0.55 },
  stockBadge: {
    position: 'absolute',
    inset: space.sm,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
  },
  caption: { flexGrow: 1, paddingHorizontal: space.sm, paddingBottom: space.xs },
});
