import { once } from 'node:events';
import XMLBuilder from 'fast-xml-builder';
import { XMLParser } from 'fast-xml-parser';
import { Hono } from 'hono';
import { z } from 'zod';
import { MoneyInputSchema } from '../../src/values/money.ts';
import { getBalanceKurus, type LedgerEntry, type SaleStatus } from './ledger.ts';
import { FAKE_BANK_CREDENTIALS, type BankState } from './state.ts';

const RequestSchema = z.object({
  Name: z.literal(FAKE_BANK_CREDENTIALS.apiUsername),
  Password: z.literal(FAKE_BANK_CREDENTIALS.apiPassword),
  ClientId: z.literal(FAKE_BANK_CREDENTIALS.clientId),
  OrderId: z.string(),
  Type: z.enum(['Void', 'Credit']).optional(),
  Total: MoneyInputSchema.default(0),
  Extra: z.object({ ORDERHISTORY: z.string().optional() }).optional(),
});
const DocumentSchema = z.object({ CC5Request: RequestSchema });

type ApiRequest = z.infer<typeof RequestSchema>;

const STATUS_CODES: Record<SaleStatus, string> = {
  captured: 'C',
  settled: 'S',
  voided: 'V',
  declined: 'D',
};

const APPROVED = { Response: 'Approved', ProcReturnCode: '00' };

function createRefusal(response: 'Declined' | 'Error', errorCode: string, message: string) {
  return { Response: response, ErrMsg: message, Extra: { ERRORCODE: errorCode } };
}

/** The order's transactions, newest first. */
function listBankRecords(entry: LedgerEntry) {
  const sale = {
    chargeType: 'S',
    status: STATUS_CODES[entry.status],
    amountKurus: entry.amountKurus,
    returnCode: entry.status === 'declined' ? '51' : '00',
  };
  const refunds = entry.refundsKurus.map((amountKurus) => ({
    chargeType: 'C',
    status: 'C',
    amountKurus,
    returnCode: '00',
  }));
  return [sale, ...refunds].reverse();
}

function describeStatus(entry: LedgerEntry) {
  const [latest] = listBankRecords(entry);
  const Extra = {
    CHARGE_TYPE_CD: latest?.chargeType,
    TRANS_STAT: latest?.status,
    PROC_RET_CD: latest?.returnCode,
    ORIG_TRANS_AMT: latest?.amountKurus,
    CAPTURE_AMT: latest?.amountKurus,
  };
  return { ...APPROVED, OrderId: entry.orderId, Extra };
}

function describeHistory(entry: LedgerEntry) {
  const rows = listBankRecords(entry).map(({ chargeType, status, amountKurus, returnCode }) =>
    [chargeType, status, amountKurus, amountKurus, '', '', '', '', '', returnCode, 'T'].join('\t'),
  );
  const namedRows = Object.fromEntries(rows.map((row, index) => [`TRX${index + 1}`, row]));
  return { ...APPROVED, OrderId: entry.orderId, Extra: { ...namedRows, TRXCOUNT: rows.length } };
}

function voidSale(entry: LedgerEntry) {
  if (entry.status !== 'captured') {
    return createRefusal('Error', 'CORE-2008', 'Iptal edilmeye uygun satis islemi bulunamadi.');
  }
  entry.status = 'voided';
  return APPROVED;
}

function creditSale(entry: LedgerEntry, amountKurus: number) {
  if (entry.status === 'captured') {
    return createRefusal('Error', 'CORE-2508', 'Iade yapilamaz, siparis gunsonuna girmemis.');
  }
  if (amountKurus > getBalanceKurus(entry)) {
    return createRefusal('Declined', '215021', 'Net Tutar 0.');
  }
  entry.refundsKurus.push(amountKurus);
  return APPROVED;
}

function runRequest({ ledger, faults }: BankState, request: ApiRequest) {
  const entry = ledger.getEntry(request.OrderId);
  if (!entry) return createRefusal('Declined', '', `No record found for ${request.OrderId}`);
  if (!request.Type) {
    return request.Extra?.ORDERHISTORY ? describeHistory(entry) : describeStatus(entry);
  }
  if (faults.rejectsRefunds) return createRefusal('Declined', 'ISO8583-62', 'Kisitli kart.');
  if (getBalanceKurus(entry) === 0) entry.excessRefundCount++;
  return request.Type === 'Void' ? voidSale(entry) : creditSale(entry, request.Total);
}

/** The bank's XML API: status and history queries, voids and credits. */
export function createXmlApi(state: BankState) {
  const parser = new XMLParser({ parseTagValue: false });
  const builder = new XMLBuilder();

  return new Hono().post('/api', async (c) => {
    const { api } = state.faults;
    const stallUntilAborted = async () => {
      const { signal } = c.req.raw;
      if (!signal.aborted) await once(signal, 'abort');
      return c.body(null, 504);
    };
    const { DATA } = await c.req.parseBody<{ DATA: string }>();
    if (api === 'unavailable') return c.body(null, 503);
    if (api === 'stalled') return stallUntilAborted();

    const request = DocumentSchema.safeParse(parser.parse(DATA)).data?.CC5Request;
    const reply = request
      ? runRequest(state, request)
      : createRefusal('Error', 'CORE-2201', 'Kullanici dogrulanamadi.');
    if (api === 'stalled_after_refund' && request?.Type) return stallUntilAborted();

    return c.body(builder.build({ CC5Response: reply }), 200, {
      'Content-Type': 'text/xml;charset=ISO-8859-9',
    });
  });
}
