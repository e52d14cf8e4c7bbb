import { getButton, getField, MAIN_MEMBER } from '../support/accounts';
import { expect, test } from '../support/screenshots';

test('saved texts', async ({ api, app, capture, network, page, t }) => {
  await app.openAsMember({ member: await api.signIn(MAIN_MEMBER), path: 'saved-texts' });
  await expect(page.getByText('Wedding wishes')).toBeVisible();
  await capture('texts');

  await page.getByText('Wedding wishes').click();
  await capture('text-editor');

  await getField(page, t('savedItems.titleLabel')).fill('');
  await getButton(page, t('common.back')).click();
  await expect(page.getByText(t('common.discard.title'))).toBeVisible();
  await capture('text-editor-discard');

  await getButton(page, t('common.discard.confirm')).click();
  await network.goOffline();
  await capture('texts-cached-offline');
});

test('saved recipients', async ({ api, app, capture, page }) => {
  await app.openAsMember({ member: await api.signIn(MAIN_MEMBER), path: 'saved-recipients' });
  await expect(page.getByText('Deniz Şahin')).toBeVisible();
  await capture('recipients');

  await page.getByText('Deniz Şahin').click();
  await capture('recipient-editor');
});

test('nothing saved', async ({ app, capture, page, t }) => {
  await app.openAsMember({ path: 'saved-texts' });
  await expect(page.getByText(t('savedItems.texts.emptyTitle'))).toBeVisible();
  await capture('texts-empty');

  await app.restart('saved-recipients');
  await expect(page.getByText(t('savedItems.recipients.emptyTitle'))).toBeVisible();
  await capture('recipients-empty');

  await getButton(page, t('savedItems.recipients.add')).click();
  await getButton(page, t('common.save')).click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await capture('recipient-editor-invalid');
});
