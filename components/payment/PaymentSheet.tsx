import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Separator } from '@/components/Separator';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { SummaryRow } from '@/components/SummaryRow';
import { Text } from '@/components/Text';
import { ApiError, getErrorMessage } from '@/lib/api/errors';
import { usePayPurchase } from '@/lib/api/payments';
import { useFormat } from '@/lib/format/useFormat';
import type { Purchase } from '@/lib/payments/purchase';
import { createThemedStyles, radius, space } from '@/theme';

import { purchaseIcons } from './purchaseIcons';

type SummaryLine = { label: string; value: string };

type Props = {
  /** `null` keeps the sheet closed. */
  purchase: Purchase | null;
  /** Shown above the total. */
  lines: SummaryLine[];
  onClose: () => void;
};

/** Confirms a purchase, opens the bank's page, and continues to the result screen. */
export function PaymentSheet({ purchase, lines, onClose }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const payMutation = usePayPurchase();
  if (!purchase) return null;

  const { error, isPending } = payMutation;
  // A conflict concerns the purchase itself, so pressing Pay again cannot help.
  const isUnpayable = error instanceof ApiError && error.status === 409;

  const closeSheet = () => {
    // Resetting a running payment would drop the callback that shows its result.
    if (!isPending) payMutation.reset();
    onClose();
  };
  const showResult = () => {
    onClose();
    navigation.navigate('PaymentResult');
  };

  return (
    <Sheet isOpen title={t('payments.sheetTitle')} onClose={closeSheet}>
      <PurchaseSummary purchase={purchase} lines={lines} />
      {error ? <Notice tone="error" message={getErrorMessage(error)} /> : <SecurityNote />}
      {isUnpayable ? (
        <Button variant="secondary" label={t('common.back')} onPress={closeSheet} />
      ) : (
        <Button
          icon="card"
          label={t('payments.payByCard', { amount: formatMoney(purchase.amount) })}
          isLoading={isPending}
          requiresConnection
          onPress={() => payMutation.mutate(purchase, { onSuccess: showResult })}
        />
      )}
    </Sheet>
  );
}

function PurchaseSummary({ purchase, lines }: { purchase: Purchase; lines: SummaryLine[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.summary}>
      <Row gap="md">
        <IconTile icon={purchaseIcons[purchase.kind]} />
        <Column fill>
          <Text variant="bodyStrong">{t(`payments.kinds.${purchase.kind}.name`)}</Text>
          <Text isUnbreakable variant="caption" color="textSecondary">
            {purchase.reference}
          </Text>
        </Column>
      </Row>
      {lines.map((line, index) => (
        <SummaryRow key={index} {...line} />
      ))}
      <Separator />
      <SummaryRow isTotal label={t('payments.totalWithVat')} value={formatMoney(purchase.amount)} />
    </Column>
  );
}

function SecurityNote() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.note}>
      <Icon name="shield-checkmark" size={20} color="success" />
      <Column fill>
        <Text variant="caption" color="textSecondary">
          {t('payments.securityNote')}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { padding: space.lg, borderRadius: radius.field, backgroundColor: colors.background },
  note: { padding: space.xs },
}));
