import { TEST_CARDS, type CardOutcome } from './testCards.ts';

// The payer's browser, for tests and scripts: each step submits the form of the previous page.

interface PageForm {
  actionUrl: string;
  fields: Record<string, string>;
}

const unescapeAttribute = (value = '') => value.replaceAll('&amp;', '&');

async function readForm(response: Response): Promise<PageForm> {
  const page = await response.text();
  const action = /<form[^>]* action="([^"]+)"/.exec(page)?.[1];
  if (!action) throw new Error(`${response.url} returned ${response.status} without a form`);
  const inputs = [...page.matchAll(/<input type="hidden" name="([^"]+)" value="([^"]*)"/g)];
  return {
    actionUrl: new URL(unescapeAttribute(action), response.url).href,
    fields: Object.fromEntries(inputs.map(([, name, value]) => [name, unescapeAttribute(value)])),
  };
}

export function submitForm({ actionUrl, fields }: PageForm): Promise<Response> {
  return fetch(actionUrl, { method: 'POST', body: new URLSearchParams(fields) });
}

/** Follows our payment page to the bank, and returns the bank's card form. */
export async function openCardPage(pageUrl: string): Promise<PageForm> {
  return readForm(await submitForm(await readForm(await fetch(pageUrl))));
}

/** Returns the form that takes the browser back to us, without submitting it. */
export async function submitCard({ actionUrl, fields }: PageForm, card: CardOutcome) {
  return readForm(await submitForm({ actionUrl, fields: { ...fields, pan: TEST_CARDS[card] } }));
}

/** Goes from our payment page through the bank and back, and returns the last page's HTML. */
export async function payOnBankPage(pageUrl: string, card: CardOutcome): Promise<string> {
  const returnForm = await submitCard(await openCardPage(pageUrl), card);
  return (await submitForm(returnForm)).text();
}
