import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { BasketLine } from '@/lib/api/basket';
import { useIsOnline } from '@/lib/connectivity/connectivityStore';
import { useFormat } from '@/lib/format/useFormat';
import { space, useIsLargeText } from '@/theme';

import { ProductThumbnail } from '../ProductThumbnail';
import { QuantityStepper } from '../QuantityStepper';

const THUMBNAIL_SIZE = 72;

type Props = { line: BasketLine; onChangeQty: (qty: number) => void; onRemove: () => void };

export function BasketLineCard({ line, onChangeQty, onRemove }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const { productId, title, qty, maxQty } = line;

  return (
    <Card>
      <Row align="flex-start">
        <Touchable
          onPress={() => navigation.navigate('Product', { productId })}
          style={[styles.product, isLargeText && styles.stacked]}
        >
          <ProductThumbnail url={line.thumbnailUrl} size={THUMBNAIL_SIZE} />
          <Column fill={!isLargeText} gap="xxs">
            <Text variant="smallStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {t('shop.unitPrice', { price: formatMoney(line.unitPrice) })}
            </Text>
            {qty === maxQty && (
              <Text variant="caption" color="warning">
                {t('shop.stockLimitReached')}
              </Text>
            )}
          </Column>
        </Touchable>
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('shop.removeLine', { title })}
          disabled={!isOnline}
          onPress={onRemove}
        />
      </Row>
      {qty > maxQty && (
        <Notice
          tone="error"
          message={maxQty === 0 ? t('shop.lineSoldOut') : t('shop.lineOverStock', { maxQty })}
        />
      )}
      <Row wrap gap="sm" justify="space-between">
        <QuantityStepper
          qty={qty}
          maxQty={maxQty}
          disabled={!isOnline || maxQty === 0}
          onChange={onChangeQty}
        />
        <Text variant="heading">{formatMoney(line.total)}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
});
