import { Hono } from 'hono';
import { z } from 'zod';
import { computeFormHash } from '../../src/modules/payments/gateway/formHash.ts';
import { parseMoney } from '../../src/values/money.ts';
import { hasApprovedSale } from './ledger.ts';
import { renderCardPage, renderRedirectPage } from './pages.ts';
import { FAKE_BANK_CREDENTIALS, type BankState } from './state.ts';
import { getCardOutcome, type CardOutcome } from './testCards.ts';

const MerchantFormSchema = z
  .object({
    clientid: z.literal(FAKE_BANK_CREDENTIALS.clientId),
    storetype: z.literal('3d_pay_hosting'),
    TranType: z.literal('Auth'),
    currency: z.literal('949'),
    amount: z.string().regex(/^\d+\.\d{2}$/),
    oid: z.string().regex(/^[A-Za-z0-9-]{1,64}$/),
    okUrl: z.url(),
    failUrl: z.url(),
    callbackUrl: z.url(),
    lang: z.enum(['en', 'tr']),
    hash: z.string(),
  })
  .catchall(z.string())
  .refine((form) => form.hash === computeFormHash(form, FAKE_BANK_CREDENTIALS.storeKey));

export type MerchantForm = z.infer<typeof MerchantFormSchema>;

const INVALID_FORM_MESSAGE = 'The merchant form is incomplete or its hash is wrong';
const CALLBACK_TIMEOUT_MS = 10_000;

/** Records the attempt and returns the result fields that the bank posts to the merchant. */
function chargeCard(
  { ledger, faults }: BankState,
  form: MerchantForm,
  outcome: CardOutcome,
): Record<string, string> {
  const amountKurus = parseMoney(form.amount);
  if (hasApprovedSale(ledger.getEntry(form.oid))) {
    return { Response: 'Error', ProcReturnCode: '99', ErrorCode: 'CORE-2507' };
  }
  switch (outcome) {
    case 'approved':
      ledger.recordSale(form.oid, amountKurus + faults.amountErrorKurus, 'captured');
      return { Response: 'Approved', ProcReturnCode: '00', mdStatus: '1' };
    case 'declined':
      ledger.recordSale(form.oid, amountKurus, 'declined');
      return { Response: 'Declined', ProcReturnCode: '51', mdStatus: '1' };
    case 'authenticationFailed':
      return { mdStatus: '0' };
  }
}

async function sendCallbacks(url: string, fields: Record<string, string>, count: number) {
  const sendCallback = async () => {
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams(fields),
      signal: AbortSignal.timeout(CALLBACK_TIMEOUT_MS),
    });
    await response.text();
  };
  // An unreachable merchant does not fail the sale.
  await Promise.allSettled(Array.from({ length: count }, sendCallback));
}

/** The bank's card page and the request that it submits. */
export function createHostedPage(state: BankState) {
  return new Hono()
    .post('/est3Dgate', async (c) => {
      const form = MerchantFormSchema.safeParse(await c.req.parseBody()).data;
      if (!form) return c.text(INVALID_FORM_MESSAGE, 400);
      return c.html(renderCardPage(form));
    })
    .post('/charge', async (c) => {
      const { pan = '', ...merchantFields } = await c.req.parseBody<{ pan?: string }>();
      const form = MerchantFormSchema.safeParse(merchantFields).data;
      if (!form) return c.text(INVALID_FORM_MESSAGE, 400);

      const { oid, amount, currency, clientid } = form;
      const outcomeFields = chargeCard(state, form, getCardOutcome(pan));
      const fields = { oid, amount, currency, clientid, hashAlgorithm: 'ver3', ...outcomeFields };
      const result = { ...fields, HASH: computeFormHash(fields, FAKE_BANK_CREDENTIALS.storeKey) };
      await sendCallbacks(form.callbackUrl, result, state.faults.callbackCount);

      const returnUrl = outcomeFields.Response === 'Approved' ? form.okUrl : form.failUrl;
      return c.html(renderRedirectPage(form.lang, returnUrl, result));
    });
}
