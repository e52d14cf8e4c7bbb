import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { FeeEstimate } from '@/lib/api/fees';
import { useFormat } from '@/lib/format/useFormat';
import { useParcelFormat } from '@/lib/parcel/useParcelFormat';
import { useIsLargeText, useIsShortScreen } from '@/theme';

type Props = { estimate: FeeEstimate; onPress: () => void };

/** Repeats the fee, because the keyboard or, on a short phone, the form hides the estimate's card. */
export function SendAction({ estimate, onPress }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatDeliveryDays } = useParcelFormat();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const fee = formatMoney(estimate.fee);

  if (!isShortScreen || isLargeText) {
    return <Button label={t('fees.sendParcel', { fee })} onPress={onPress} />;
  }
  return (
    <Row gap="sm">
      <Column fill accessible>
        <Text isUnbreakable variant="subtitle" color="brand">
          {fee}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('fees.estimateSummary', { days: formatDeliveryDays(estimate) })}
        </Text>
      </Column>
      <Button label={t('fees.send')} onPress={onPress} />
    </Row>
  );
}
