import { useTranslation } from 'react-i18next';

import type { Consignment } from '@/lib/api/consignments';
import { useFormat } from '@/lib/format/useFormat';

/** A consignment's status, with its date in a short line and in a full explanation. */
export function useStatusText({ status, pickupDate, expiresAt, closedAt }: Consignment) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatWeekdayDate } = useFormat();
  const statusKey = status === 'submitted' && pickupDate ? 'booked' : status;
  const dates = {
    time: formatDayAndTime(closedAt ?? expiresAt),
    day: pickupDate ? formatWeekdayDate(pickupDate) : '',
  };
  return {
    label: t(`consignments.status.${statusKey}`),
    dateLine: t(`consignments.dateLines.${statusKey}`, dates),
    explanation: t(`consignments.statusHints.${statusKey}`, dates),
  };
}
