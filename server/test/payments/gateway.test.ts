import { describe, expect, it } from 'vitest';
import { computeFormHash } from '../../src/modules/payments/gateway/formHash.ts';
import {
  parseReply,
  readOrderStatus,
  readRefundedKurus,
  readRefundReply,
} from '../../src/modules/payments/gateway/nestpayReplies.ts';
import { GatewayError } from '../../src/modules/payments/gateway/paymentGateway.ts';

const toElements = (values: Record<string, string>) =>
  Object.entries(values)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('\n');

function createReply(fields: Record<string, string>, extra: Record<string, string> = {}) {
  return parseReply(`<?xml version="1.0" encoding="ISO-8859-9"?>
    <CC5Response>${toElements(fields)}<Extra>${toElements(extra)}</Extra></CC5Response>`);
}

const APPROVED = { Response: 'Approved', ProcReturnCode: '00' };

it('computes the digest that openssl computes', () => {
  // printf '%s' '91.96|100000001||İş\|a\\b|x|key\|1' | openssl dgst -sha512 -binary | base64 -w0
  const expectedHash =
    'cuJOQ7eT10e5u2NDOC1aGGdbnYZiJaCxT94tFZRjBiE4sHEWdgUn/paIr94AzZRDreqPM+eMMfPnhpKf5bPcJg==';
  const fields = {
    TranType: 'x',
    oid: String.raw`İş|a\b`,
    Instalment: '',
    clientid: '100000001',
    amount: '91.96',
    encoding: 'UTF-8',
    HASH: 'ignored',
  };

  expect(computeFormHash(fields, 'key|1')).toBe(expectedHash);
});

describe('a status reply', () => {
  it.each([
    ['S', 'C', '00', { status: 'captured', amountKurus: 9196 }],
    ['S', 'S', '00', { status: 'settled', amountKurus: 9196 }],
    ['S', 'C', '05', { status: 'declined' }],
    ['S', 'D', '51', { status: 'declined' }],
    ['S', 'V', '00', { status: 'voided' }],
    ['S', 'PN', '', { status: 'processing' }],
    ['S', 'A', '00', { status: 'processing' }],
    ['C', 'C', '00', { status: 'refunded' }],
  ])('of type %s, status %s and code "%s" is %o', (type, status, code, expected) => {
    const extra = {
      CHARGE_TYPE_CD: type,
      TRANS_STAT: status,
      PROC_RET_CD: code,
      CAPTURE_AMT: '9196',
    };

    expect(readOrderStatus(createReply(APPROVED, extra))).toEqual(expected);
  });

  it('reports an unknown order', () => {
    const reply = createReply({ Response: 'Declined', ErrMsg: 'No record found for 1' });

    expect(readOrderStatus(reply)).toEqual({ status: 'not_found' });
  });

  it('does not take a refused API user for an unknown order', () => {
    const reply = createReply({ Response: 'Error' }, { ERRORCODE: 'CORE-2201' });

    expect(() => readOrderStatus(reply)).toThrow(GatewayError);
  });

  it('is an error when it is not a CC5Response', () => {
    expect(() => parseReply('<html><body>Maintenance</body></html>')).toThrow(GatewayError);
  });
});

it('sums only the approved refunds of a history', () => {
  const reply = createReply(APPROVED, {
    TRX1: 'C\tC\t500\t500\t\t\t\t\t\t00\tA',
    TRX2: 'C\tD\t700\t700\t\t\t\t\t\t99\tB',
    TRX3: 'C\tS\t250\t250\t\t\t\t\t\t00\tC',
    TRX4: 'S\tS\t9196\t9196\t\t\t\t\t\t00\tD',
    TRXCOUNT: '4',
  });

  expect(readRefundedKurus(reply)).toBe(750);
});

it.each([
  ['Error', 'CORE-2508', 'retry'],
  ['Declined', '215021', 'retry'],
  ['Declined', 'ISO8583-91', 'retry'],
  ['Declined', 'ISO8583-62', 'rejected'],
])('reads the refund reply %s %s as %s', (response, errorCode, outcome) => {
  const reply = createReply({ Response: response }, { ERRORCODE: errorCode });

  expect(readRefundReply(reply)).toEqual({ outcome, errorCode });
});
