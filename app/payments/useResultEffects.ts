import { CommonActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { hasErrorCode } from '@/lib/api/errors';
import { playHaptic } from '@/lib/device/haptics';
import { deleteStoredAttempt, type PaymentAttempt } from '@/lib/payments/attemptStore';
import { getOutcome, type Payment } from '@/lib/payments/outcome';
import { purchaseEffects } from '@/lib/payments/purchaseEffects';
import { useServices } from '@/lib/services/servicesContext';

import type { ResultNavigation } from './purchaseRoutes';

/** Going back from a paid purchase must not lead to the form that created it. */
function removePurchaseScreens(navigation: ResultNavigation) {
  navigation.dispatch((state) => {
    const routes = state.routes.filter(
      ({ name }, index) => index === 0 || name === 'PaymentResult',
    );
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

/** Applies a payment's result to the rest of the app, once, and stops resuming the payment. */
export function useResultEffects(
  navigation: ResultNavigation,
  { purchase }: PaymentAttempt,
  { data: payment, error }: { data: Payment | undefined; error: Error | null },
): void {
  const services = useServices();
  const queryClient = useQueryClient();

  const applyResult = useEffectEvent(() => {
    const effects = purchaseEffects[purchase.kind];
    const isPaid = payment?.status === 'paid';
    playHaptic(isPaid ? 'success' : 'error');
    if (isPaid) {
      removePurchaseScreens(navigation);
      effects.onPaid?.(purchase);
    } else if (!payment?.canRetry) {
      effects.onFailed?.(purchase);
    }
    void deleteStoredAttempt(services);
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'payments' });
  });

  const closedPaymentId = payment?.status === 'pending' ? undefined : payment?.id;
  useEffect(() => {
    if (closedPaymentId) applyResult();
  }, [closedPaymentId]);

  // Leaving an unfinished attempt gives it up. One that the bank may still approve is resumed.
  const isAbandoned = payment !== undefined && getOutcome(payment) === 'abandoned';
  const shouldDeleteOnLeave = isAbandoned || hasErrorCode(error, 'not_found');
  useEffect(() => {
    if (!shouldDeleteOnLeave) return;
    return navigation.addListener('beforeRemove', () => void deleteStoredAttempt(services));
  }, [navigation, services, shouldDeleteOnLeave]);
}
