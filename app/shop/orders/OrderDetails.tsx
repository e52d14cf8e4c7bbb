import { useTranslation } from 'react-i18next';

import { AddressSummary } from '@/components/address/AddressSummary';
import { Card } from '@/components/Card';
import { copyText } from '@/components/copyText';
import { HeroCard } from '@/components/HeroCard';
import { IconButton } from '@/components/IconButton';
import { RefundStatusRow } from '@/components/payment/RefundStatusRow';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ShopOrder } from '@/lib/api/shopOrders';

import { PriceSummary } from '../PriceSummary';
import { OrderTimeline } from './OrderTimeline';

export function OrderDetails({ order }: { order: ShopOrder }) {
  const { t } = useTranslation();
  const { status, trackingNo, refund, address } = order;
  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <Text variant="caption" color="onHeroSecondary">
            {t('shop.orderNumber', { reference: order.reference })}
          </Text>
          <Text role="heading" variant="title" color="onHero">
            {t(`shop.status.${status}`)}
          </Text>
          <Text variant="small" color="onHeroSecondary">
            {t(`shop.statusHint.${status}`)}
          </Text>
        </Column>
        {trackingNo && (
          <Row gap="sm">
            <Column accessible fill>
              <Text variant="caption" color="onHeroSecondary">
                {t('shop.trackingNo')}
              </Text>
              <Text variant="bodyStrong" color="onHero">
                {trackingNo}
              </Text>
            </Column>
            <IconButton
              icon="copy-outline"
              variant="onHero"
              label={t('common.copy')}
              onPress={() => copyText(trackingNo)}
            />
          </Row>
        )}
      </HeroCard>
      {refund && (
        <Card>
          <RefundStatusRow refund={refund} />
        </Card>
      )}
      {status !== 'failed' && <OrderTimeline order={order} />}
      <Section title={t('shop.items')}>
        <PriceSummary lines={order.lines} totals={order} />
      </Section>
      {address && (
        <Section title={t('shop.deliveryAddress')}>
          <Card>
            <AddressSummary address={address} />
          </Card>
        </Section>
      )}
    </>
  );
}
