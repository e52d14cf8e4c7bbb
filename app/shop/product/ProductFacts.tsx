import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Separator } from '@/components/Separator';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useBasket } from '@/lib/api/basket';
import type { Product } from '@/lib/api/catalogue';
import { useFormat } from '@/lib/format/useFormat';

import { useStockStatus } from '../useStockStatus';

export function ProductFacts({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const stockStatus = useStockStatus(product.stock);
  const basketLine = useBasket().data?.lines.find((line) => line.productId === product.id);

  return (
    <Card>
      <Text role="heading" variant="subtitle">
        {product.title}
      </Text>
      <Row wrap gap="sm" justify="space-between">
        <Column accessible>
          <Text variant="title" color="brand">
            {formatMoney(product.price)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('shop.includesVat')}
          </Text>
        </Column>
        <Badge {...stockStatus} />
      </Row>
      {basketLine && (
        <Notice
          icon="basket"
          message={t(basketLine.qty === basketLine.maxQty ? 'shop.allInBasket' : 'shop.inBasket', {
            qty: basketLine.qty,
          })}
        />
      )}
      <Separator />
      <Text variant="small" color="textSecondary">
        {product.description}
      </Text>
    </Card>
  );
}
