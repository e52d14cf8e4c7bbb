import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ShopOrder } from '@/lib/api/shopOrders';
import { useFormat } from '@/lib/format/useFormat';
import { sizes } from '@/theme';

import { ProductThumbnail } from '../ProductThumbnail';
import { toneByStatus } from './statusTones';

const MAX_THUMBNAIL_COUNT = 3;

export function OrderCard({ order }: { order: ShopOrder }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const navigation = useNavigation();
  const itemCount = order.lines.reduce((sum, line) => sum + line.qty, 0);

  return (
    <Card onPress={() => navigation.navigate('ShopOrder', { orderId: order.id })}>
      <Row wrap gap="sm" justify="space-between">
        <Column gap="xxs">
          <Text variant="smallStrong">{order.reference}</Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(order.createdAt)}
          </Text>
        </Column>
        <Badge label={t(`shop.status.${order.status}`)} tone={toneByStatus[order.status]} />
      </Row>
      <Row wrap gap="sm" justify="space-between">
        <Row gap="xs">
          {order.lines.slice(0, MAX_THUMBNAIL_COUNT).map((line) => (
            <ProductThumbnail key={line.productId} url={line.thumbnailUrl} size={sizes.control} />
          ))}
        </Row>
        <Column align="flex-end">
          <Text variant="heading">{formatMoney(order.total)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('shop.itemCount', { count: itemCount })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
