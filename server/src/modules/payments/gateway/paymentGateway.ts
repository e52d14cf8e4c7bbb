import type { Language } from '../../../i18n/language.ts';

export interface HostedFormRequest {
  orderId: string;
  amountKurus: number;
  language: Language;
  successUrl: string;
  failureUrl: string;
  callbackUrl: string;
}

/** A signed form that the payer's browser posts to the bank's card page. */
export interface HostedForm {
  actionUrl: string;
  fields: Record<string, string>;
}

/**
 * The bank's latest record of an order. `captured` is a sale before the bank's end-of-day
 * settlement, `settled` one after it.
 */
export type BankOrder =
  | { status: 'captured' | 'settled'; amountKurus: number }
  | { status: 'not_found' | 'processing' | 'declined' | 'voided' | 'refunded' };

export type RefundReply =
  { outcome: 'approved' } | { outcome: 'retry' | 'rejected'; errorCode: string };

/** The acquiring bank. Every asynchronous method throws `GatewayError` when it has no answer. */
export interface PaymentGateway {
  createHostedForm(request: HostedFormRequest): HostedForm;
  queryOrder(orderId: string): Promise<BankOrder>;
  /** Sums the approved refunds in the order's history. */
  getRefundedKurus(orderId: string): Promise<number>;
  voidSale(orderId: string): Promise<RefundReply>;
  creditSale(orderId: string, amountKurus: number): Promise<RefundReply>;
}

/** The bank was unreachable or its reply was unusable. The request may still have taken effect. */
export class GatewayError extends Error {
  override name = 'GatewayError';
}
