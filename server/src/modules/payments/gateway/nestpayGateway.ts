import { randomBytes } from 'node:crypto';
import XMLBuilder from 'fast-xml-builder';
import type { Config } from '../../../config.ts';
import { serializeMoney } from '../../../values/money.ts';
import { computeFormHash } from './formHash.ts';
import {
  parseReply,
  readOrderStatus,
  readRefundedKurus,
  readRefundReply,
  type NestpayReply,
} from './nestpayReplies.ts';
import { GatewayError, type PaymentGateway } from './paymentGateway.ts';

type BankConfig = Config['bank'];

const TRY_CURRENCY_CODE = '949';
const REPLY_CHARSET = 'iso-8859-9';

const xmlBuilder = new XMLBuilder();

async function sendRequest(config: BankConfig, elements: object): Promise<NestpayReply> {
  const xml = xmlBuilder.build({
    CC5Request: {
      Name: config.apiUsername,
      Password: config.apiPassword,
      ClientId: config.clientId,
      ...elements,
    },
  });

  try {
    const response = await fetch(config.apiUrl, {
      method: 'POST',
      body: new URLSearchParams({ DATA: xml }),
      redirect: 'error',
      signal: AbortSignal.timeout(config.timeoutMs),
    });
    const body = await response.arrayBuffer();
    if (!response.ok) throw new Error(`Unexpected HTTP status ${response.status}`);
    return parseReply(new TextDecoder(REPLY_CHARSET).decode(body));
  } catch (cause) {
    throw new GatewayError(`The request to ${config.apiUrl} failed: ${String(cause)}`, { cause });
  }
}

/** Creates the client of a NestPay bank: its hosted card page and its XML API. */
export function createNestpayGateway(config: BankConfig): PaymentGateway {
  return {
    createHostedForm(request) {
      // The hash covers values but not names, so no field may hold text that a user supplied.
      const fields = {
        clientid: config.clientId,
        storetype: '3d_pay_hosting',
        TranType: 'Auth',
        amount: serializeMoney(request.amountKurus),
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
        actionUrl: config.pageUrl,
        fields: { ...fields, hash: computeFormHash(fields, config.storeKey) },
      };
    },

    async queryOrder(orderId) {
      const elements = { OrderId: orderId, Extra: { ORDERSTATUS: 'QUERY' } };
      return readOrderStatus(await sendRequest(config, elements));
    },

    async getRefundedKurus(orderId) {
      const elements = { OrderId: orderId, Extra: { ORDERHISTORY: 'QUERY' } };
      return readRefundedKurus(await sendRequest(config, elements));
    },

    async voidSale(orderId) {
      return readRefundReply(await sendRequest(config, { Type: 'Void', OrderId: orderId }));
    },

    async creditSale(orderId, amountKurus) {
      const elements = {
        Type: 'Credit',
        OrderId: orderId,
        Total: serializeMoney(amountKurus),
        Currency: TRY_CURRENCY_CODE,
      };
      return readRefundReply(await sendRequest(config, elements));
    },
  };
}
