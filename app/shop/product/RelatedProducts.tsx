import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Section } from '@/components/Section';
import { useProducts, type Product } from '@/lib/api/catalogue';
import { space, useGutter } from '@/theme';

import { ProductCard } from '../ProductCard';

const MAX_RELATED_COUNT = 8;
const CARD_WIDTH = 156;

type Props = { product: Product; onSelect: (productId: string) => void };

export function RelatedProducts({ product, onSelect }: Props) {
  const { t } = useTranslation();
  const gutter = useGutter();
  const relatedProducts = useProducts({ categoryId: product.categoryId })
    .data?.filter(({ id }) => id !== product.id)
    .slice(0, MAX_RELATED_COUNT);
  if (!relatedProducts?.length) return null;

  return (
    <Section title={t('shop.related')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -gutter }}
        contentContainerStyle={[styles.row, { paddingHorizontal: gutter }]}
      >
        {relatedProducts.map((relatedProduct) => (
          <View key={relatedProduct.id} style={styles.cell}>
            <ProductCard product={relatedProduct} onPress={() => onSelect(relatedProduct.id)} />
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingBottom: space.sm },
  cell: { width: CARD_WIDTH },
});
