import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { saveAttempt, useAttemptStore, type PaymentAttempt } from '@/lib/payments/attemptStore';
import type { Payment } from '@/lib/payments/outcome';
import type { Purchase } from '@/lib/payments/purchase';
import { purchaseEffects } from '@/lib/payments/purchaseEffects';
import { useServices } from '@/lib/services/servicesContext';

import { useApi } from './ApiProvider';
import { readBody, type ApiClient } from './client';
import { hasErrorCode } from './errors';

const PENDING_POLL_MS = 3000;
const ABANDONED_POLL_MS = 10_000;

function getPollInterval(payment: Payment | undefined): number | false {
  if (payment?.status !== 'pending') return false;
  return payment.canRetry ? ABANDONED_POLL_MS : PENDING_POLL_MS;
}

/** A payment's status, polled while it is pending. */
export function usePayment({ id, token }: PaymentAttempt, { isEnabled }: { isEnabled: boolean }) {
  const api = useApi();
  return useQuery({
    queryKey: ['payments', id],
    queryFn: () =>
      readBody(
        api.GET('/payments/{id}', {
          params: { path: { id }, header: { 'x-payment-token': token } },
        }),
      ),
    enabled: isEnabled,
    // An earlier status would tell the user that a paid purchase is unpaid.
    staleTime: 0,
    gcTime: 0,
    refetchInterval: (query) => getPollInterval(query.state.data),
  });
}

/** Each call is a new attempt. The server asks the bank about the previous one first. */
function createPayment(api: ApiClient, { kind, id, reference, senderPhone }: Purchase) {
  const guestProof = senderPhone ? { reference, senderPhone } : undefined;
  return readBody(
    api.POST('/payments', {
      params: { header: { 'idempotency-key': randomUUID() } },
      body: { purchaseKind: kind, purchaseId: id, guestProof },
    }),
  );
}

/**
 * Starts a payment and opens the bank's page. It succeeds once the attempt store holds a payment
 * of the purchase whose result can be shown, whatever that result is.
 */
export function usePayPurchase() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (purchase: Purchase) => {
      const session = await createPayment(api, purchase).catch((error: unknown) => {
        const hasAttempt = useAttemptStore.getState().attempt?.purchase.id === purchase.id;
        if (hasAttempt && hasErrorCode(error, 'purchase_already_paid')) return null;
        throw error;
      });
      if (!session) return;
      // Stored first, because the system may end the app while the browser is in front.
      await saveAttempt(services, { id: session.id, token: session.token, purchase });
      await services.paymentBrowser.openPage(session.pageUrl);
    },
    onError: (error, purchase) => {
      const effects = purchaseEffects[purchase.kind];
      if (hasErrorCode(error, 'purchase_already_paid')) effects.onPaid?.(purchase);
      else if (hasErrorCode(error, 'purchase_not_payable')) effects.onFailed?.(purchase);
      else return;
      void queryClient.invalidateQueries();
    },
  });
}
