import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReadyParcels } from '@/lib/lockers/useReadyParcels';

import { Button } from '../Button';

/** Opens the pickup code, if the shipment is waiting in a locker for this member. */
export function PickupCodeButton({ trackingNo }: { trackingNo: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isReady = useReadyParcels().some((parcel) => parcel.trackingNo === trackingNo);
  if (!isReady) return null;

  return (
    <Button
      variant="accent"
      size="small"
      icon="qr-code"
      label={t('lockers.showCode')}
      onPress={() => navigate('LockerParcel', { trackingNo })}
    />
  );
}
