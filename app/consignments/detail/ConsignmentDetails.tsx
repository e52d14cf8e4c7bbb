import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SuccessIllustration } from '@/components/illustrations/SuccessIllustration';
import { RefundStatusRow } from '@/components/payment/RefundStatusRow';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { StatusHero } from '@/components/StatusHero';
import { Text } from '@/components/Text';
import type { Consignment } from '@/lib/api/consignments';
import { useIsShortScreen } from '@/theme';

import { useStatusText } from '../useStatusText';
import { BarcodeCard } from './BarcodeCard';
import { CancelAction } from './CancelAction';
import { ParcelSummary } from './ParcelSummary';
import { RouteCard } from './RouteCard';

const SUCCESS_ILLUSTRATION_SIZE = 96;

type Props = { consignment: Consignment; isNew: boolean };

export function ConsignmentDetails({ consignment, isNew }: Props) {
  const { t } = useTranslation();
  const { label, explanation } = useStatusText(consignment);
  const { status, barcode, reference, refund } = consignment;
  const isSubmitted = status === 'submitted';
  const isShortScreen = useIsShortScreen();

  return (
    <>
      {isNew && isSubmitted && (
        <Column align="center" gap="xs">
          {!isShortScreen && <SuccessIllustration size={SUCCESS_ILLUSTRATION_SIZE} />}
          <Text role="heading" variant="subtitle" align="center">
            {t('consignments.detail.createdTitle')}
          </Text>
        </Column>
      )}
      {isSubmitted && barcode && <BarcodeCard consignment={consignment} barcode={barcode} />}
      <StatusHero title={label} explanation={explanation} reference={reference} />
      {refund && (
        <Card>
          <RefundStatusRow refund={refund} />
        </Card>
      )}
      <RouteCard consignment={consignment} />
      <Section title={t(`fees.types.${consignment.type}`)}>
        <ParcelSummary consignment={consignment} />
      </Section>
      {consignment.canCancel && <CancelAction consignment={consignment} />}
    </>
  );
}
