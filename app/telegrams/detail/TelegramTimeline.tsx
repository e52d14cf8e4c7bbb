import { useTranslation } from 'react-i18next';

import { MilestoneTimeline } from '@/components/MilestoneTimeline';
import type { Telegram } from '@/lib/api/telegrams';

import { toneByStatus } from '../statusTones';
import { useTelegramTime } from '../useTelegramTime';

export function TelegramTimeline({ telegram }: { telegram: Telegram }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTelegramTime();
  const { status, closedAt } = telegram;
  const isStopped = status === 'cancelled' || status === 'failed';

  const milestones = [
    { title: t('telegrams.milestones.created'), time: telegram.createdAt },
    { title: t('telegrams.milestones.paid'), time: telegram.paidAt },
    { title: t('telegrams.milestones.dispatched'), time: telegram.dispatchedAt },
    { title: t(`telegrams.milestones.${isStopped ? status : 'delivered'}`), time: closedAt },
  ];

  return (
    <MilestoneTimeline
      milestones={milestones}
      formatTime={formatDayAndTime}
      tone={toneByStatus[status]}
    />
  );
}
