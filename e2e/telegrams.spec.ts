import type { Page } from '@playwright/test';

import { getField, submitSignIn } from './support/accounts';
import { fillAddress, KADIKOY_ADDRESS } from './support/address';
import { expect, test } from './support/fixtures';
import { declineWithTestCard, payWithTestCard } from './support/payments';
import { pressStepButton } from './support/steps';
import {
  composeTelegram,
  createPaidTelegram,
  lookUpTelegram,
  pressButton,
  TELEGRAM_TEXT,
} from './support/telegrams';

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function cancelTelegram(page: Page) {
  await pressButton(page, 'Cancel telegram');
  await pressButton(page, 'Cancel and refund');
}

test.describe('8. Telegram cancel', () => {
  test('one due tomorrow is cancelled and shows its refund', async ({ api, app, page }) => {
    const member = await api.registerMember();
    const memberApi = api.withToken(member.token);
    const { id, reference } = await createPaidTelegram(memberApi, 'tomorrow');
    await app.openAsMember({ member, path: 'telegrams' });

    await page.getByRole('button', { name: reference }).click();
    await cancelTelegram(page);

    await expect(getHeading(page, 'Cancelled')).toBeVisible();
    const { refund } = await memberApi.get<{ refund: { reference: string } }>(`/telegrams/${id}`);
    await expect(page.getByText(refund.reference)).toBeVisible();
  });

  test('one due in an hour has Cancel disabled', async ({ api, app, page }) => {
    const member = await api.registerMember();
    const { id } = await createPaidTelegram(api.withToken(member.token), 'inOneHour');
    await app.openAsMember({ member, path: `telegrams/${id}` });

    await expect(page.getByRole('button', { name: 'Cancel telegram' })).toBeDisabled();
  });
});

test('9. Saved text', async ({ app, page }) => {
  await app.openAsMember({ path: 'saved-texts' });
  await pressButton(page, 'Add a text');
  await getField(page, 'Title').fill('Bayram wishes');
  await getField(page, 'Text').fill('Bayramınız kutlu olsun.');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Delete Bayram wishes' })).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Telegram');
  await pressButton(page, 'Send a telegram');
  await pressStepButton(page, 'Continue');
  await pressButton(page, 'Bayram wishes');

  await expect(getField(page, 'Message')).toHaveValue('Bayramınız kutlu olsun.');
});

test('a guest’s telegram, from composing to refund', async ({ app, page, t }) => {
  await app.openAsGuest({ path: 'telegram/new' });
  await composeTelegram(page, t);
  await pressButton(page, 'Pay ₺145.00');
  await payWithTestCard(page);
  await expect(getHeading(page, 'Your telegram is booked')).toBeVisible();
  await pressButton(page, 'Follow telegram');
  await expect(getHeading(page, 'Paid')).toBeVisible();

  await app.restart('telegram');
  await expect(page.getByRole('button', { name: 'Send a telegram' })).toBeVisible();
  await page.getByRole('button', { name: 'Follow a telegram' }).click();
  await page.getByRole('button', { name: KADIKOY_ADDRESS.name }).click();
  await cancelTelegram(page);

  await expect(page.getByText(t('payments.refund.completed.title'))).toBeVisible({
    timeout: 20_000,
  });
});

test('a declined card keeps the draft, which can be paid again', async ({ app, page, t }) => {
  await app.openAsMember({ path: 'telegram/new' });
  await composeTelegram(page, t);
  await pressButton(page, 'Pay ₺145.00');
  await declineWithTestCard(page);
  await pressButton(page, 'Review and try again');

  await pressButton(page, 'Pay ₺145.00');
  await payWithTestCard(page);

  await expect(getHeading(page, 'Your telegram is booked')).toBeVisible();
});

test('a draft survives a restart', async ({ app, page }) => {
  await app.openAsGuest({ path: 'telegram/new' });
  await pressStepButton(page, 'Continue');
  await getField(page, 'Message').fill(TELEGRAM_TEXT);

  await app.restart('telegram');
  await pressButton(page, 'Continue your draft');

  await expect(getField(page, 'Message')).toHaveValue(TELEGRAM_TEXT);
});

test('a draft survives a sign-in', async ({ api, app, page, t }) => {
  const member = await api.registerMember();
  await app.openAsGuest({ path: 'telegram/new' });
  await composeTelegram(page, t);
  await pressButton(page, 'Edit: Sender');

  await page.getByRole('button', { name: 'Have an account? Sign in' }).click();
  await submitSignIn(page, t, member);
  await pressStepButton(page, 'Back to review');

  await expect(page.getByText(TELEGRAM_TEXT)).toBeVisible();
});

test('a looked-up telegram follows the desk’s reports', async ({ api, app, operator, page, t }) => {
  const { id, reference } = await createPaidTelegram(api, 'inOneHour');
  await app.openAsGuest({ path: 'telegram/lookup' });
  await lookUpTelegram(page, t, reference.toLowerCase(), '0532 123 45 67');
  await expect(getHeading(page, 'Paid')).toBeVisible();

  await operator.post(`/operator/telegrams/${id}/status`, { status: 'in_delivery' });

  await expect(getHeading(page, 'In delivery')).toBeVisible({ timeout: 20_000 });
});

test('a recipient saved in the composer is readable offline', async ({ app, network, page, t }) => {
  await app.openAsMember({ path: 'telegram/new' });
  await pressStepButton(page, 'Continue');
  await getField(page, 'Message').fill(TELEGRAM_TEXT);
  await pressStepButton(page, 'Continue');
  await fillAddress(page, t);
  await pressButton(page, 'Save this recipient');
  await expect.poll(() => app.readStorage('queryCache')).toContain(KADIKOY_ADDRESS.line);

  await network.goOffline();
  await app.restart('saved-recipients');

  await expect(page.getByText(KADIKOY_ADDRESS.name)).toBeVisible();
});
