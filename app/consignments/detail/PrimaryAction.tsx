import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PayButton } from '@/components/payment/PayButton';
import type { Consignment } from '@/lib/api/consignments';

import { OrderPaymentSheet } from '../OrderPaymentSheet';

type Props = { consignment: Consignment };

/** The next thing to do with a consignment in its status. */
export function PrimaryAction({ consignment }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, kind, barcode } = consignment;

  if (consignment.canPay) {
    return (
      <PayButton
        amount={consignment.fee}
        renderSheet={(sheetProps) => <OrderPaymentSheet order={consignment} {...sheetProps} />}
      />
    );
  }
  if (status === 'submitted') {
    return (
      <Button
        variant={kind === 'order' ? 'secondary' : 'primary'}
        icon="location"
        label={t('consignments.detail.findBranch')}
        onPress={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Nearby', params: { type: 'branch' } },
            { pop: true },
          )
        }
      />
    );
  }
  if (status === 'accepted' && barcode) {
    return (
      <Button
        icon="navigate"
        label={t('consignments.detail.track')}
        onPress={() => navigation.navigate('ShipmentDetail', { trackingNo: barcode })}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      icon="add"
      label={t('consignments.list.send')}
      onPress={() => navigation.navigate('SendParcel')}
    />
  );
}
