import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Decoration } from '@/components/Decoration';
import { Separator } from '@/components/Separator';
import { Column, Row } from '@/components/Stack';
import { SummaryRow } from '@/components/SummaryRow';
import { Text } from '@/components/Text';
import type { Basket, PricedLine } from '@/lib/api/basket';
import { useFormat } from '@/lib/format/useFormat';
import { sizes } from '@/theme';

import { ProductThumbnail } from './ProductThumbnail';

type Props = { totals: Pick<Basket, 'subtotal' | 'shipping' | 'total'>; lines?: PricedLine[] };

export function PriceSummary({ totals, lines }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Card>
      {lines?.map((line) => (
        <Row key={line.productId} accessible gap="md">
          <Decoration>
            <ProductThumbnail url={line.thumbnailUrl} size={sizes.control} />
          </Decoration>
          <Column fill gap="xxs">
            <Text variant="smallStrong">{line.title}</Text>
            <Row wrap justify="space-between">
              <Text variant="caption" color="textSecondary">
                {`${line.qty} × ${formatMoney(line.unitPrice)}`}
              </Text>
              <Text variant="smallStrong">{formatMoney(line.total)}</Text>
            </Row>
          </Column>
        </Row>
      ))}
      {lines && <Separator />}
      <SummaryRow label={t('shop.subtotal')} value={formatMoney(totals.subtotal)} />
      <SummaryRow label={t('shop.shipping')} value={formatMoney(totals.shipping)} />
      <Separator />
      <SummaryRow isTotal label={t('payments.totalWithVat')} value={formatMoney(totals.total)} />
    </Card>
  );
}
