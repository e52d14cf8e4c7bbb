import { useTranslation } from 'react-i18next';

import { Timeline, type TimelineEntry } from '@/components/Timeline';
import type { ShopOrder } from '@/lib/api/shopOrders';
import { useFormat } from '@/lib/format/useFormat';

import { toneByStatus } from './statusTones';

export function OrderTimeline({ order }: { order: ShopOrder }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const steps = [
    { title: t('shop.orderPlaced'), time: order.createdAt },
    { title: t('shop.paymentReceived'), time: order.paidAt },
    { title: t('shop.status.shipped'), time: order.shippedAt },
    { title: t('shop.status.delivered'), time: order.deliveredAt },
  ];
  const visibleSteps = order.cancelledAt
    ? [
        ...steps.filter((step) => step.time),
        { title: t('shop.status.cancelled'), time: order.cancelledAt },
      ]
    : steps;

  const entries = visibleSteps.map(({ title, time }, index): TimelineEntry => {
    if (!time) return { title, state: 'upcoming' };
    return {
      title,
      detail: formatDateTime(time),
      state: visibleSteps[index + 1]?.time ? 'past' : 'current',
    };
  });
  return <Timeline entries={entries} tone={toneByStatus[order.status]} />;
}
