import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { GatewayError, type BankOrder, type RefundReply } from './paymentGateway.ts';

const ReplySchema = z.object({
  Response: z.enum(['Approved', 'Declined', 'Error']),
  ProcReturnCode: z.string().optional(),
  ErrMsg: z.string().optional(),
  // An empty <Extra/> element parses as an empty string.
  Extra: z.record(z.string(), z.string()).catch({}),
});

const DocumentSchema = z.object({ CC5Response: ReplySchema });

export type NestpayReply = z.infer<typeof ReplySchema>;

const APPROVED_RETURN_CODE = '00';

/** Declines of a refund that a later attempt can resolve. */
const RETRYABLE_DECLINE_CODES = new Set([
  '215021', // No balance is left: the next status query finds the earlier refund.
  'ISO8583-91', // The issuer is unavailable.
  'ISO8583-96', // System malfunction.
]);

const xmlParser = new XMLParser({ parseTagValue: false });

export function parseReply(xml: string): NestpayReply {
  const result = DocumentSchema.safeParse(xmlParser.parse(xml));
  if (!result.success) throw new GatewayError('The reply is not a CC5Response document');
  return result.data.CC5Response;
}

function getErrorCode(reply: NestpayReply): string {
  return reply.Extra.ERRORCODE || reply.ProcReturnCode || reply.Response;
}

function parseKurus(value: string | undefined): number {
  if (!value || !/^\d+$/.test(value)) {
    throw new GatewayError(`Expected an amount in kuruş, received "${value}"`);
  }
  return Number(value);
}

/** Tells "no such order" from a failed query: both have a `Response` other than `Approved`. */
function isOrderFound(reply: NestpayReply): boolean {
  if (reply.Response === 'Approved') return true;
  if (reply.ErrMsg?.startsWith('No record found')) return false;
  throw new GatewayError(`The bank refused the query with code ${getErrorCode(reply)}`);
}

export function readOrderStatus(reply: NestpayReply): BankOrder {
  if (!isOrderFound(reply)) return { status: 'not_found' };

  const { CHARGE_TYPE_CD, TRANS_STAT, PROC_RET_CD, CAPTURE_AMT } = reply.Extra;
  const isApproved = PROC_RET_CD === APPROVED_RETURN_CODE;
  if (CHARGE_TYPE_CD === 'C') return { status: 'refunded' };
  if (CHARGE_TYPE_CD !== 'S') return { status: 'processing' };

  switch (TRANS_STAT) {
    case 'C':
    case 'S':
      if (!isApproved) return { status: 'declined' };
      return {
        status: TRANS_STAT === 'C' ? 'captured' : 'settled',
        amountKurus: parseKurus(CAPTURE_AMT),
      };
    case 'V':
      return { status: 'voided' };
    case 'D':
    case 'ERR':
    case 'CNCL':
      return { status: 'declined' };
    default:
      return { status: 'processing' };
  }
}

/** A history row is tab-separated: charge type, status, amount, …, return code (tenth), id. */
function readRefundRowKurus(row: string): number {
  const columns = row.split('\t');
  const [chargeType, status, amount] = columns;
  const isApprovedRefund =
    chargeType === 'C' && (status === 'C' || status === 'S') && columns[9] === APPROVED_RETURN_CODE;
  return isApprovedRefund ? parseKurus(amount) : 0;
}

export function readRefundedKurus(reply: NestpayReply): number {
  if (!isOrderFound(reply)) return 0;
  return Object.entries(reply.Extra)
    .filter(([name]) => /^TRX\d+$/.test(name))
    .reduce((total, [, row]) => total + readRefundRowKurus(row), 0);
}

export function readRefundReply(reply: NestpayReply): RefundReply {
  if (reply.Response === 'Approved' && reply.ProcReturnCode === APPROVED_RETURN_CODE) {
    return { outcome: 'approved' };
  }
  const errorCode = getErrorCode(reply);
  // `Error` comes from the gateway, for example when the sale was settled just before a void.
  const isFinal = reply.Response === 'Declined' && !RETRYABLE_DECLINE_CODES.has(errorCode);
  return { outcome: isFinal ? 'rejected' : 'retry', errorCode };
}
