import { useTranslation } from 'react-i18next';

import { MilestoneTimeline } from '@/components/MilestoneTimeline';
import { StatusHero } from '@/components/StatusHero';
import type { LockerParcel } from '@/lib/api/lockerParcels';
import { useFormat } from '@/lib/format/useFormat';

import { appearanceByStatus } from './statusAppearance';

type Props = { parcel: LockerParcel; status: LockerParcel['status'] };

/** The status and the milestones of a parcel that has no code to show. */
export function ParcelProgress({ parcel, status }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { trackingNo, readyAt, expiresAt, updatedAt } = parcel;
  const milestones = [
    // A later status overwrites the time of the announcement.
    ...(status === 'on_way' ? [{ title: t('lockers.announced'), time: updatedAt }] : []),
    { title: t('lockers.deposited'), time: readyAt },
    status === 'expired_returned'
      ? { title: t('lockers.expired'), time: expiresAt }
      : { title: t('lockers.status.collected'), time: status === 'collected' ? updatedAt : null },
  ];

  return (
    <>
      <StatusHero
        title={t(`lockers.status.${status}`)}
        explanation={t(`lockers.explanation.${status}`)}
        reference={trackingNo}
        referenceLabel={t('tracking.numberLabel')}
        copyLabel={t('tracking.copyNumber')}
      />
      <MilestoneTimeline
        milestones={milestones}
        formatTime={formatDateTime}
        tone={appearanceByStatus[status].tone}
      />
    </>
  );
}
