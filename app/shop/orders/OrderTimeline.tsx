import { useTranslation } from 'react-i18next';

import { MilestoneTimeline } from '@/components/MilestoneTimeline';
import type { ShopOrder } from '@/lib/api/shopOrders';
import { useFormat } from '@/lib/format/useFormat';

import { toneByStatus } from './statusTones';

export function OrderTimeline({ order }: { order: ShopOrder }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const milestones = [
    { title: t('shop.orderPlaced'), time: order.createdAt },
    { title: t('shop.paymentReceived'), time: order.paidAt },
    { title: t('shop.status.shipped'), time: order.shippedAt },
    order.cancelledAt
      ? { title: t('shop.status.cancelled'), time: order.cancelledAt }
      : { title: t('shop.status.delivered'), time: order.deliveredAt },
  ];

  return (
    <MilestoneTimeline
      milestones={milestones}
      formatTime={formatDateTime}
      tone={toneByStatus[order.status]}
    />
  );
}
