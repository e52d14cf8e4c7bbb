import type { RouteDefinition } from '@/app/navigation/types';
import { PAYMENT_RETURN_PATH } from '@/lib/payments/returnLink';

import { PaymentResultScreen } from './PaymentResultScreen';

export type PaymentsRouteParams = {
  /** Shows the payment in the attempt store, so a link cannot choose one. */
  PaymentResult: undefined;
};

export const paymentsRoutes: RouteDefinition[] = [
  { name: 'PaymentResult', component: PaymentResultScreen, path: PAYMENT_RETURN_PATH },
];
