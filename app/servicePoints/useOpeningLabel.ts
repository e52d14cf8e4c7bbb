import { useTranslation } from 'react-i18next';

import { useHolidays, type ServicePoint } from '@/lib/api/servicePoints';
import { useFormat } from '@/lib/format/useFormat';
import { useNow } from '@/lib/format/useNow';
import { getOpeningStatus } from '@/lib/servicePoints/openingStatus';

/** Whether the point is open now, and in `detail` when that changes. */
export function useOpeningLabel(point: ServicePoint): {
  isOpen: boolean;
  label: string;
  detail?: string;
} {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const holidays = useHolidays().data ?? [];
  const status = getOpeningStatus(point, useNow(), holidays);

  if (status.kind === 'alwaysOpen') return { isOpen: true, label: t('servicePoints.alwaysOpen') };
  if (status.kind === 'open') {
    const detail = t('servicePoints.closesAt', { time: status.closesAt });
    return { isOpen: true, label: t('servicePoints.open'), detail };
  }

  const closed = { isOpen: false, label: t('servicePoints.closed') };
  if (!status.nextOpening) return closed;
  const { dayOffset, date, time } = status.nextOpening;
  const key = (['opensToday', 'opensTomorrow'] as const)[dayOffset] ?? 'opensOn';
  return { ...closed, detail: t(`servicePoints.${key}`, { time, date: formatWeekdayDate(date) }) };
}
