import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { useBasket } from '@/lib/api/basket';
import { useProduct, useRelatedProducts } from '@/lib/api/catalogue';
import { isNotFoundError } from '@/lib/api/errors';
import { radius } from '@/theme';

import { BasketButton } from '../BasketButton';
import { BrowseShopState } from '../BrowseShopState';
import { AddToBasketBar } from './AddToBasketBar';
import { ProductFacts } from './ProductFacts';
import { ProductGallery } from './ProductGallery';
import { RelatedProducts } from './RelatedProducts';

export function ProductScreen({ route, navigation }: ScreenProps<'Product'>) {
  const { t } = useTranslation();
  const { productId } = route.params;
  // Queried here, not in the children, which mount only once the product has loaded.
  const productQuery = useProduct(productId);
  const relatedProducts = useRelatedProducts(productId).data ?? [];
  const basketLine = useBasket().data?.lines.find((line) => line.productId === productId);
  const isUnlisted = isNotFoundError(productQuery.error);

  return (
    <Screen
      key={productId}
      title={t('shop.productTitle')}
      actions={<BasketButton />}
      onRefresh={productQuery.refetch}
      footer={
        productQuery.data &&
        !isUnlisted && <AddToBasketBar product={productQuery.data} basketLine={basketLine} />
      }
    >
      {isUnlisted ? (
        <BrowseShopState
          title={t('shop.productGoneTitle')}
          message={t('shop.productGoneMessage')}
        />
      ) : (
        <QueryView query={productQuery} skeleton={<ProductSkeleton />}>
          {(product) => (
            <>
              <ProductGallery product={product} />
              <ProductFacts product={product} basketLine={basketLine} />
              <RelatedProducts
                products={relatedProducts}
                onSelect={(id) => navigation.push('Product', { productId: id })}
              />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}

function ProductSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={340} borderRadius={radius.hero} />
      <Card>
        <Skeleton width="70%" height={22} />
        <Skeleton width="35%" height={28} />
        <Skeleton />
      </Card>
    </SkeletonGroup>
  );
}
