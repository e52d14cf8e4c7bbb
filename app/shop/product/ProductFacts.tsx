import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Separator } from '@/components/Separator';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { BasketLine } from '@/lib/api/basket';
import type { Product } from '@/lib/api/catalogue';
import { useFormat } from '@/lib/format/useFormat';

import { useStockStatus } from '../useStockStatus';

type Props = { product: Product; basketLine: BasketLine | undefined };

export function ProductFacts({ product, basketLine }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const stockStatus = useStockStatus(product.stock);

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
