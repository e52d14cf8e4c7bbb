import { useTranslation } from 'react-i18next';

import { AddressSummary } from '@/components/address/AddressSummary';
import { Card } from '@/components/Card';
import { HeroCopyRow } from '@/components/HeroCopyRow';
import { RefundStatusRow } from '@/components/payment/RefundStatusRow';
import { Section } from '@/components/Section';
import { StatusHero } from '@/components/StatusHero';
import type { ShopOrder } from '@/lib/api/shopOrders';

import { PriceSummary } from '../PriceSummary';
import { OrderTimeline } from './OrderTimeline';

export function OrderDetails({ order }: { order: ShopOrder }) {
  const { t } = useTranslation();
  const { status, trackingNo, refund, address } = order;
  return (
    <>
      <StatusHero
        title={t(`shop.status.${status}`)}
        explanation={t(`shop.statusHint.${status}`)}
        reference={order.reference}
        referenceLabel={t('payments.kinds.shop_order.referenceLabel')}
        copyLabel={t('payments.kinds.shop_order.copyLabel')}
      >
        {trackingNo && (
          <HeroCopyRow
            label={t('tracking.numberLabel')}
            value={trackingNo}
            copyLabel={t('tracking.copyNumber')}
          />
        )}
      </StatusHero>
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
