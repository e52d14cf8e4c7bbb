import type { RouteDefinition } from '@/app/navigation/types';

export type PaymentsRouteParams = {
  PaymentResult: { paymentId: string };
};

export const paymentsRoutes: RouteDefinition[] = [];
