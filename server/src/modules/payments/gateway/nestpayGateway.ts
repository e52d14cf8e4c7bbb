import { randomBytes } from 'node:crypto';
import XMLBuilder from 'fast-xml-builder';
import { computeFormHash } from './formHash.js';
import {
  parseReply,
  readOrderStatus,
  readRefundedKurus,
  readRefundReply,
  type NestpayReply,
} from './nestpayReplies.js';
import { GatewayError, type PaymentGateway } from './paymentGateway.js';

export interface NestpaySettings {
  hostedPageUrl: string;
  apiUrl: string;
  clientId: string;
  storeKey: string;
  apiUserName: string;
  apiPassword: string;
  timeoutMs: number;
}

const TRY_CURRENCY_CODE = '949';
const REPLY_CHARSET = 'iso-8859-9';

const xmlBuilder = new XMLBuilder();

function formatAmount(amountKurus: number): string {
  return (amountKurus / 100).toFixed(2);
}

async function sendRequest(settings: NestpaySettings, elements: object): Promise<NestpayReply> {
  const xml = xmlBuilder.build({
    CC5Request: {
      Name: settings.apiUserName,
      Password: settings.apiPassword,
      ClientId: settings.clientId,
      ...elements,
    },
  });

  try {
    const response = await fetch(settings.apiUrl, {
      method: 'POST',
      body: new URLSearchParams({ DATA: xml }),
      redirect: 'error',
      signal: AbortSignal.timeout(settings.timeoutMs),
    });
    const body = await response.arrayBuffer();
    if (!response.ok) throw new Error(`Unexpected HTTP status ${response.status}`);
    return parseReply(new TextDecoder(REPLY_CHARSET).decode(body));
  } catch (cause) {
    throw new GatewayError(`The request to ${settings.apiUrl} failed`, { cause });
  }
}

/** Creates the client of a NestPay bank: its hosted card page and its XML API. */
export function createNestpayGateway(settings: NestpaySettings): PaymentGateway {
  return {
    createHostedForm(request) {
      // The hash covers values but not names, so no field may hold text that a user supplied.
      const fields = {
        clientid: settings.clientId,
        storetype: '3d_pay_hosting',
        TranType: 'Auth',
        amount: formatAmount(request.amountKurus),
        currency: TRY_CURRENCY_CODE,
        taksit: '',
        oid: request.orderId,
        okUrl: request.successUrl,
        failUrl: request.failureUrl,
        callbackUrl: request.callbackUrl,
        refreshTime: '10',
        lang: request.language,
        rnd: randomBytes(10).toString('hex'),
        encoding: 'UTF-8',
        hashAlgorithm: 'ver3',
      };
      return {
        actionUrl: settings.hostedPageUrl,
        fields: { ...fields, hash: computeFormHash(fields, settings.storeKey) },
      };
    },

    async queryOrder(orderId) {
      const elements = { OrderId: orderId, Extra: { ORDERSTATUS: 'QUERY' } };
      return readOrderStatus(await sendRequest(settings, elements));
    },

    async getRefundedKurus(orderId) {
      const elements = { OrderId: orderId, Extra: { ORDERHISTORY: 'QUERY' } };
      return readRefundedKurus(await sendRequest(settings, elements));
    },

    async voidSale(orderId) {
      return readRefundReply(await sendRequest(settings, { Type: 'Void', OrderId: orderId }));
    },

    async creditSale(orderId, amountKurus) {
      const elements = {
        Type: 'Credit',
        OrderId: orderId,
        Total: formatAmount(amountKurus),
        Currency: TRY_CURRENCY_CODE,
      };
      return readRefundReply(await sendRequest(settings, elements));
    },
  };
}
