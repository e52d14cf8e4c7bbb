import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Section } from '@/components/Section';
import type { Product } from '@/lib/api/catalogue';
import { space, useGutter, useIsLargeText } from '@/theme';

import { ProductCard } from '../ProductCard';

const CARD_WIDTH = 148;
const LARGE_TEXT_CARD_WIDTH = 232;

type Props = { products: Product[]; onSelect: (productId: string) => void };

export function RelatedProducts({ products, onSelect }: Props) {
  const { t } = useTranslation();
  const gutter = useGutter();
  const width = useIsLargeText() ? LARGE_TEXT_CARD_WIDTH : CARD_WIDTH;
  if (products.length === 0) return null;

  return (
    <Section title={t('shop.related')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -gutter }}
        contentContainerStyle={[styles.row, { paddingHorizontal: gutter }]}
      >
        {products.map((product) => (
          <View key={product.id} style={{ width }}>
            <ProductCard product={product} onPress={() => onSelect(product.id)} />
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingBottom: space.sm },
});
