import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { SuccessIllustration } from '@/components/illustrations/SuccessIllustration';
import { Notice } from '@/components/Notice';
import { RefundStatusRow } from '@/components/payment/RefundStatusRow';
import { Column } from '@/components/Stack';
import { SummaryRow } from '@/components/SummaryRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/format/useFormat';
import type { Payment, PaymentOutcome } from '@/lib/payments/outcome';
import type { Purchase } from '@/lib/payments/purchase';
import { space } from '@/theme';

import { CardIllustration } from './CardIllustration';
import { NextSteps } from './NextSteps';
import { PaidReferenceCard } from './PaidReferenceCard';

/** Until the server's first answer: `checking`, or `unknown` if the request failed or is paused. */
export type ResultOutcome = PaymentOutcome | 'checking' | 'unknown';

type Props = {
  purchase: Purchase;
  outcome: ResultOutcome;
  refund?: Payment['refund'];
};

export function ResultDetails({ purchase, outcome, refund }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { kind, amount } = purchase;

  if (outcome === 'paid') {
    return (
      <Column gap="md" justify="center" style={styles.container}>
        <Column align="center" gap="sm">
          <SuccessIllustration />
          <Headline
            title={t(`payments.kinds.${kind}.paidTitle`)}
            message={t('payments.paidMessage', { amount: formatMoney(amount) })}
          />
        </Column>
        <PaidReferenceCard purchase={purchase} />
        <NextSteps kind={kind} />
      </Column>
    );
  }

  const isWaiting = outcome === 'checking' || outcome === 'unknown' || outcome === 'pending';
  return (
    <Column gap="md" justify="center" style={styles.container}>
      <Column align="center" gap="md">
        <CardIllustration outcome={isWaiting ? 'pending' : outcome} />
        <Headline
          title={t(`payments.outcomes.${outcome}.title`)}
          message={t(`payments.outcomes.${outcome}.message`)}
        />
      </Column>
      <Card>
        <SummaryRow
          isUnbreakable
          label={t(`payments.kinds.${kind}.name`)}
          value={purchase.reference}
        />
        <SummaryRow label={t('common.total')} value={formatMoney(amount)} />
      </Card>
      {refund && (
        <Card>
          <RefundStatusRow refund={refund} />
        </Card>
      )}
      {!isWaiting && !refund && <Notice message={t(`payments.kinds.${kind}.keptMessage`)} />}
    </Column>
  );
}

function Headline({ title, message }: { title: string; message: string }) {
  return (
    <Column aria-live="polite" gap="xs" style={styles.headline}>
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  headline: { paddingBottom: space.sm },
});
