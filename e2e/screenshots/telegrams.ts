import { getButton, MAIN_MEMBER } from '../support/accounts';
import { getSelectField } from '../support/address';
import { expect, test } from '../support/screenshots';
import { pressStepButton } from '../support/steps';
import {
  composeTelegram,
  createPaidTelegram,
  lookUpTelegram,
  pressButton,
} from '../support/telegrams';

test('composer', async ({ api, app, capture, page, t }) => {
  const goForward = () => pressStepButton(page, t('common.continue'));
  await app.openAsMember({ member: await api.signIn(MAIN_MEMBER), path: 'telegram' });
  await expect(page.getByText('₺145')).toBeVisible();
  await capture('entry');

  await pressButton(page, t('telegrams.send'));
  await page.getByRole('radio', { name: t('telegrams.occasions.congratulation.name') }).click();
  await capture('step-1-occasion');

  await goForward();
  await page.getByText(t('telegrams.occasions.congratulation.templates.1.body')).last().click();
  await page.getByText(t('savedItems.texts.title')).last().scrollIntoViewIfNeeded();
  await capture('step-2-text', { fullHeight: 1150 });
  await pressButton(page, t('savedItems.texts.saveForLater'));
  await capture('step-2-save-text');
  await getButton(page, t('common.close')).last().click();

  await goForward();
  await pressButton(page, 'Can Öztürk');
  await capture('step-3-recipient');

  await goForward();
  await capture('step-4-sender');

  await goForward();
  await page.getByRole('radio', { name: t('common.today') }).click();
  await capture('step-5-delivery');
  await getSelectField(page, t('telegrams.composer.date')).click();
  await capture('step-5-calendar');
  await pressButton(page, t('common.done'));
  await page.getByRole('radio', { name: t('common.tomorrow') }).click();

  await goForward();
  await expect(page.getByText(t('common.total'))).toBeVisible();
  await capture('step-6-review', { fullHeight: 1300 });
});

test('list and detail', async ({ api, app, capture, page, t }) => {
  await app.openAsMember({ member: await api.signIn(MAIN_MEMBER), path: 'telegrams' });
  await expect(page.getByText('TG7K4M9XQ3AD')).toBeVisible();
  await capture('list');

  const referencesByName = {
    paid: 'TG7K4M9XQ3AD',
    'too-late': 'TG3HW6PC9RNE',
    unpaid: 'TG9FJ4TY7DKM',
    delivered: 'TG4RD7EK6YPF',
    cancelled: 'TG7CM9GW3JTA',
    failed: 'TG3XE6HN9QMR',
  };
  for (const [name, reference] of Object.entries(referencesByName)) {
    await page.getByRole('button', { name: reference }).click();
    await expect(page.getByText(t('telegrams.milestones.created'))).toBeVisible();
    await capture(`detail-${name}`, name === 'paid' ? { fullHeight: 1300 } : {});
    await pressButton(page, t('common.back'));
  }
});

test('guest lookup', async ({ api, app, capture, page, t }) => {
  const { reference } = await createPaidTelegram(api, 'tomorrow');
  await app.openAsGuest({ path: 'telegram/lookup' });
  await capture('lookup-empty');
  await lookUpTelegram(page, t, reference);
  await pressButton(page, t('telegrams.cancel.action'));
  await capture('cancel-confirmation');

  await app.restart('telegram/lookup');
  await lookUpTelegram(page, t, 'TGAAAAAAAAAA');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('lookup');
});

test('guest states', async ({ app, capture, network, page, t }) => {
  await app.openAsGuest({ path: 'telegrams/unknown' });
  await expect(page.getByText(t('telegrams.detail.notFoundTitle'))).toBeVisible();
  await capture('detail-not-found');

  await app.restart('telegram');
  await expect(page.getByText('₺145')).toBeVisible();
  await capture('entry-guest');

  await pressButton(page, t('telegrams.send'));
  await composeTelegram(page, t);
  await pressButton(page, t('steps.editSection', { title: t('telegrams.sender') }));
  await capture('step-4-sender-guest');
  await pressStepButton(page, t('steps.backToReview'));

  network.fail('POST /telegrams/quote');
  await app.restart('telegram/new');
  await expect(page.getByText(t('common.serverError'))).toBeVisible();
  await capture('step-6-error');

  await network.goOffline();
  await app.restart('telegram/new');
  await expect(page.getByText(t('telegrams.composer.feeOffline'))).toBeVisible();
  await capture('step-6-offline');

  await pressButton(page, t('steps.editSection', { title: t('telegrams.delivery') }));
  await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
  await capture('step-5-offline');
});

test('list without an answer', async ({ app, capture, network, page, t }) => {
  network.stall('GET /telegrams');
  await app.openAsMember({ path: 'telegrams' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('list-loading');

  network.fail('GET /telegrams');
  await app.restart('telegrams');
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await capture('list-error');
});

test('empty list', async ({ app, capture, page, t }) => {
  await app.openAsMember({ path: 'telegrams' });
  await expect(page.getByText(t('telegrams.list.emptyTitle'))).toBeVisible();
  await capture('list-empty');
});
