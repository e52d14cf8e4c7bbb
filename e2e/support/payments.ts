import type { Page } from '@playwright/test';

// Screenshots run in both languages.
const PAY_BUTTON_NAME = /^(Pay .+ by card|Kartla .+ öde|Try paying again|Ödemeyi tekrar dene)$/;
const DECLINED_CARD_NAME = /Insufficient funds|Yetersiz bakiye/;
const SUBMIT_BUTTON_NAME = /^(Pay|Öde)$/;

/** Presses Pay on the payment sheet or the result screen, and returns the bank's card page. */
export async function openBankPage(page: Page): Promise<Page> {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: PAY_BUTTON_NAME }).click();
  const bankPage = await popupPromise;
  await bankPage.getByRole('button', { name: SUBMIT_BUTTON_NAME }).waitFor();
  return bankPage;
}

/** Submits the card on the bank's page, by default an approved one, and waits for the return. */
export async function submitCard(bankPage: Page): Promise<void> {
  const closePromise = bankPage.waitForEvent('close');
  await bankPage.getByRole('button', { name: SUBMIT_BUTTON_NAME }).click({ noWaitAfter: true });
  await closePromise;
}

export async function payWithTestCard(page: Page): Promise<void> {
  await submitCard(await openBankPage(page));
}

export async function declineWithTestCard(page: Page): Promise<void> {
  const bankPage = await openBankPage(page);
  await bankPage.getByRole('button', { name: DECLINED_CARD_NAME }).click();
  await submitCard(bankPage);
}
