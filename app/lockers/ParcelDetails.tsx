import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { MenuGroup, MenuItem } from '@/components/MenuGroup';
import { showErrorToast } from '@/components/Toast';
import type { LockerParcel } from '@/lib/api/lockerParcels';
import { useReminderPermission } from '@/lib/lockers/useLockerReminders';

import { useParcelLabel } from './useParcelLabel';

type Props = { parcel: LockerParcel; isAwaited: boolean };

export function ParcelDetails({ parcel: { trackingNo, locker }, isAwaited }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = useParcelLabel(trackingNo);
  // Asked on request only: a system prompt must never cover the code at the locker.
  const { permission, requestPermission } = useReminderPermission();

  return (
    <>
      <Card accessible>
        <CardHeader
          icon="grid"
          title={t('lockers.lockerName', { name: locker.name })}
          subtitle={`${locker.address}\n${locker.hours.replaceAll('; ', '\n')}`}
        />
      </Card>
      <MenuGroup>
        <MenuItem
          icon="cube"
          label={t('lockers.showTracking')}
          description={label ? `${label} · ${trackingNo}` : trackingNo}
          onPress={() => navigation.navigate('ShipmentDetail', { trackingNo })}
        />
        {isAwaited && permission === 'undetermined' && (
          <MenuItem
            icon="notifications"
            label={t('lockers.remindMe')}
            description={t('lockers.remindMeHint')}
            onPress={() => void requestPermission().catch(showErrorToast)}
          />
        )}
      </MenuGroup>
    </>
  );
}
