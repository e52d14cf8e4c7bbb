import { useTranslation } from 'react-i18next';

import { StatusHero } from '@/components/StatusHero';
import type { Telegram } from '@/lib/api/telegrams';

import { useTelegramTime } from '../useTelegramTime';

export function TelegramHero({ telegram }: { telegram: Telegram }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTelegramTime();
  const { status, reference, failureReason, deliverAt, closedAt } = telegram;
  const explanation = failureReason
    ? t(`telegrams.failureReasons.${failureReason}`)
    : t(`telegrams.statusHints.${status}`, { time: formatDayAndTime(closedAt ?? deliverAt) });

  return (
    <StatusHero
      title={t(`telegrams.status.${status}`)}
      explanation={explanation}
      reference={reference}
    />
  );
}
