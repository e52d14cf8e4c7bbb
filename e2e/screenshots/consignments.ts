import { getButton, getField, MAIN_MEMBER } from '../support/accounts';
import { BERLIN_ADDRESS, KADIKOY_ADDRESS } from '../support/address';
import {
  createReturningSender,
  fillUntilReview,
  listConsignments,
  orderPickup,
} from '../support/consignments';
import { fillDomesticParcel } from '../support/fees';
import { payWithTestCard } from '../support/payments';
import { expect, test } from '../support/screenshots';
import { pressStepButton } from '../support/steps';

test('form', async ({ api, app, capture, page, t }) => {
  const goForward = () => pressStepButton(page, t('common.continue'));
  const { member, memberApi } = await createReturningSender(api);
  await memberApi.post('/saved-recipients', { address: BERLIN_ADDRESS });
  await app.openAsMember({ member, path: 'send' });
  await expect(page.getByText(t('consignments.steps.sender'))).toBeVisible();
  await capture('step-1-sender');

  await goForward();
  await goForward();
  await capture('step-2-invalid');
  await getButton(page, BERLIN_ADDRESS.name).click();
  await capture('step-2-international');
  await goForward();
  await getField(page, t('fees.weight')).fill('2');
  await page.getByRole('radio', { name: t('fees.presets.medium') }).click();
  await goForward();
  await capture('step-3-customs', { fullHeight: 1200 });

  await getButton(page, t('common.back')).last().click();
  await getButton(page, KADIKOY_ADDRESS.name).click();
  await capture('step-2-recipient');
  await goForward();
  await capture('step-3-parcel');

  await goForward();
  await page.getByRole('radio', { name: t('consignments.handovers.order') }).click();
  await expect(page.getByText(t('consignments.form.totalWithPickup'))).toBeVisible();
  await capture('step-4-pickup');
  await page.getByRole('radio', { name: t('consignments.handovers.pre_acceptance') }).click();
  await expect(page.getByText(t('consignments.dueAtBranch'))).toBeVisible();
  await capture('step-4-review', { fullHeight: 1150 });

  await getButton(page, t('consignments.form.getBarcode')).click();
  await expect(page.getByText(t('consignments.detail.createdTitle'))).toBeVisible();
  await capture('result');
});

test('form loading', async ({ app, capture, network, page }) => {
  network.stall('GET /consignments');
  await app.openAsMember({ path: 'send' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('form-loading');
});

test('review without a quote', async ({ api, app, capture, network, page, t }) => {
  const { member } = await createReturningSender(api);
  network.stall('POST /consignments/quote');
  await app.openAsMember({ member, path: 'send' });
  await fillUntilReview(page, t);
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('step-4-loading');

  network.fail('POST /consignments/quote');
  await app.restart('send');
  await expect(page.getByText(t('common.serverError'))).toBeVisible();
  await capture('step-4-error');

  await network.goOffline();
  await app.restart('send');
  await expect(page.getByText(t('fees.offline'))).toBeVisible();
  await capture('step-4-offline');
});

test('pickup order', async ({ api, app, capture, page, t }) => {
  const { member } = await createReturningSender(api);
  await app.openAsMember({ member, path: 'send' });
  await fillUntilReview(page, t);
  await orderPickup(page, t);
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('order-payment');

  await payWithTestCard(page);
  await expect(page.getByText(t('payments.kinds.consignment.paidTitle'))).toBeVisible();
  await capture('order-paid');
});

test('fee calculator over a draft', async ({ api, app, capture, page, t }) => {
  const { member } = await createReturningSender(api);
  await app.openAsMember({ member, path: 'send' });
  await fillUntilReview(page, t);
  await app.restart('fees');
  await fillDomesticParcel(page, t);
  await page.getByRole('button', { name: /₺412[.,]50/ }).click();
  await expect(page.getByText(t('consignments.prefill.title'))).toBeVisible();
  await capture('prefill-prompt');
});

test('unknown consignment', async ({ app, capture, page, t }) => {
  await app.openAsMember({ path: 'consignments/unknown' });
  await expect(page.getByText(t('consignments.detail.notFoundTitle'))).toBeVisible();
  await capture('detail-not-found');
});

test('list and detail', async ({ api, app, capture, network, page, t }) => {
  const member = await api.signIn(MAIN_MEMBER);
  const consignments = await listConsignments(api.withToken(member.token));
  await app.openAsMember({ member, path: 'consignments' });
  await expect(page.getByText(consignments[0].reference)).toBeVisible();
  await capture('list', { fullHeight: 1150 });

  for (const { reference, kind, status } of consignments) {
    await page.getByRole('button', { name: reference }).click();
    await expect(getButton(page, t('common.copyReference'))).toBeVisible();
    await capture(`detail-${kind}-${status}`, status === 'submitted' ? { fullHeight: 1500 } : {});
    await getButton(page, t('common.back')).click();
  }

  await network.goOffline();
  await app.restart(`consignments/${consignments[0].id}`);
  await expect(getButton(page, t('consignments.detail.label'))).toBeDisabled();
  await capture('detail-offline');
});

test('empty list', async ({ app, capture, page, t }) => {
  await app.openAsMember({ path: 'consignments' });
  await expect(page.getByText(t('consignments.list.emptyTitle'))).toBeVisible();
  await capture('list-empty');
});
