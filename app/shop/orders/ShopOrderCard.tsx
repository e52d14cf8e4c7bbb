import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Decoration } from '@/components/Decoration';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ShopOrder } from '@/lib/api/shopOrders';
import { useFormat } from '@/lib/format/useFormat';
import { sizes } from '@/theme';

import { ProductThumbnail } from '../ProductThumbnail';
import { toneByStatus } from './statusTones';

export function ShopOrderCard({ order }: { order: ShopOrder }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const navigation = useNavigation();
  const itemCount = order.lines.reduce((sum, line) => sum + line.qty, 0);

  return (
    <Card onPress={() => navigation.navigate('ShopOrder', { orderId: order.id })}>
      <Row wrap gap="sm" justify="space-between">
        <Column gap="xxs">
          <Text isUnbreakable variant="smallStrong">
            {order.reference}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(order.createdAt)}
          </Text>
        </Column>
        <Badge label={t(`shop.status.${order.status}`)} tone={toneByStatus[order.status]} />
      </Row>
      <Row gap="md">
        <Decoration>
          <ProductThumbnail url={order.lines[0]?.thumbnailUrl ?? null} size={sizes.control} />
        </Decoration>
        <Column fill gap="xxs">
          <Text variant="small" numberOfLines={2}>
            {order.lines.map((line) => line.title).join(', ')}
          </Text>
          <Row wrap justify="space-between">
            <Text variant="caption" color="textSecondary">
              {t('shop.itemCount', { count: itemCount })}
            </Text>
            <Text variant="heading">{formatMoney(order.total)}</Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
