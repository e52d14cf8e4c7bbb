import { useTranslation } from 'react-i18next';

import { Timeline, type TimelineEntry } from '@/components/Timeline';
import type { Telegram } from '@/lib/api/telegrams';

import { toneByStatus } from '../statusAppearance';
import { useTelegramTime } from '../useTelegramTime';

export function TelegramTimeline({ telegram }: { telegram: Telegram }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTelegramTime();
  const { status, closedAt } = telegram;
  const isStopped = status === 'cancelled' || status === 'failed';

  const milestones = [
    { name: 'created', time: telegram.createdAt },
    { name: 'paid', time: telegram.paidAt },
    { name: 'dispatched', time: telegram.dispatchedAt },
    { name: isStopped ? status : 'delivered', time: closedAt },
  ] as const;
  const reachedCount = milestones.filter(({ time }) => time).length;
  // A closed telegram will not reach the milestones that it skipped.
  const entries = milestones
    .filter(({ time }) => time || !closedAt)
    .map(({ name, time }, index): TimelineEntry => {
      const title = t(`telegrams.milestones.${name}`);
      if (!time) return { title, detail: t('telegrams.milestones.upcoming'), state: 'upcoming' };
      return {
        title,
        detail: formatDayAndTime(time),
        state: index === reachedCount - 1 ? 'current' : 'past',
      };
    });

  return <Timeline entries={entries} tone={toneByStatus[status]} />;
}
