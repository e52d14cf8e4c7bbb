import { useTranslation } from 'react-i18next';

import type { Consignment } from '@/lib/api/consignments';
import { useFormat } from '@/lib/format/useFormat';

/** A consignment's status, and the date that goes with it as a short sentence. */
export function useStatusText({ status, pickupDate, expiresAt, closedAt }: Consignment) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatWeekdayDate } = useFormat();
  const statusKey = status === 'submitted' && pickupDate ? 'booked' : status;
  return {
    label: t(`consignments.status.${statusKey}`),
    dateLine: t(`consignments.dateLines.${statusKey}`, {
      time: formatDayAndTime(closedAt ?? expiresAt),
      day: pickupDate ? formatWeekdayDate(pickupDate) : '',
    }),
    explanation: t(`consignments.statusHints.${statusKey}`),
  };
}
