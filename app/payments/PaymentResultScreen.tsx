import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { getErrorMessage } from '@/lib/api/errors';
import { usePayment, usePayPurchase } from '@/lib/api/payments';
import { checkConnection } from '@/lib/connectivity/connectivityStore';
import { useAttemptStore, type PaymentAttempt } from '@/lib/payments/attemptStore';
import { getOutcome } from '@/lib/payments/outcome';

import { CardIllustration } from './CardIllustration';
import { openPurchaseDetail, returnToPurchase, type ResultNavigation } from './purchaseRoutes';
import { ResultDetails, type ResultOutcome } from './ResultDetails';
import { useResultEffects } from './useResultEffects';

export function PaymentResultScreen({ navigation }: ScreenProps<'PaymentResult'>) {
  const { t } = useTranslation();
  const attempt = useAttemptStore((state) => state.attempt);
  if (attempt) return <AttemptResult attempt={attempt} navigation={navigation} />;

  return (
    <Screen>
      <EmptyState
        illustration={<CardIllustration outcome="abandoned" />}
        title={t('payments.noPaymentTitle')}
        message={t('payments.noPaymentMessage')}
        action={{ label: t('common.close'), onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}

type Props = { attempt: PaymentAttempt; navigation: ResultNavigation };

function AttemptResult({ attempt, navigation }: Props) {
  const { t } = useTranslation();
  const { purchase } = attempt;
  const payMutation = usePayPurchase();
  // While the bank's page is open, the new attempt would read as abandoned.
  const query = usePayment(attempt, { isEnabled: !payMutation.isPending });
  useResultEffects(navigation, attempt, query);

  const payment = query.data;
  const loadingOutcome = query.isError || query.isPaused ? 'unknown' : 'checking';
  const outcome: ResultOutcome = payment ? getOutcome(payment) : loadingOutcome;
  const goToPurchase = () => returnToPurchase(navigation, purchase);
  const goToTabs = () => navigation.popToTop();
  const checkAgain = () => {
    checkConnection();
    void query.refetch();
  };

  const renderActions = () => {
    if (outcome === 'unknown') {
      return (
        <>
          <Button icon="refresh" label={t('payments.checkAgain')} onPress={checkAgain} />
          <Button variant="text" size="small" label={t('common.close')} onPress={goToTabs} />
        </>
      );
    }
    if (outcome === 'checking' || outcome === 'pending') {
      return <Button variant="secondary" label={t('common.close')} onPress={goToTabs} />;
    }
    if (outcome === 'paid') {
      return (
        <>
          <Button
            label={t(`payments.kinds.${purchase.kind}.openDetail`)}
            onPress={() => openPurchaseDetail(navigation, purchase)}
          />
          <Button variant="text" size="small" label={t('common.done')} onPress={goToTabs} />
        </>
      );
    }
    if (payment?.canRetry) {
      return (
        <>
          {payMutation.error && (
            <Notice tone="error" message={getErrorMessage(payMutation.error)} />
          )}
          <Button
            icon="card"
            label={t('payments.payAgain')}
            isLoading={payMutation.isPending}
            requiresConnection
            onPress={() => payMutation.mutate(purchase)}
          />
          <Button variant="text" size="small" label={t('payments.notNow')} onPress={goToPurchase} />
        </>
      );
    }
    return (
      <>
        <Button label={t('payments.reviewAndRetry')} onPress={goToPurchase} />
        <Button variant="text" size="small" label={t('common.close')} onPress={goToTabs} />
      </>
    );
  };

  return (
    <Screen footer={renderActions()}>
      <ResultDetails purchase={purchase} outcome={outcome} refund={payment?.refund} />
    </Screen>
  );
}
