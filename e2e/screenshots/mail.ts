import type { Schemas } from '@/lib/api/types';

import { payOnBankPage } from '../../server/dev/fakeBank/payer';
import { KADIKOY_ADDRESS } from '../support/address';
import { generateTrackingNo, type ApiClient } from '../support/api';
import { depositParcel } from '../support/lockers';
import { test as baseTest } from '../support/screenshots';
import { findProduct, registerBuyer } from '../support/shop';

const test = baseTest.extend<{
  captureMail: (name: string, recipient: string, subjectPattern: RegExp) => Promise<void>;
}>({
  colorScheme: ({ theme }, use) => use(theme === 'dark' ? 'dark' : 'light'),
  captureMail: ({ page, api, capture }, use) =>
    use(async (name, recipient, subjectPattern) => {
      await page.setContent((await api.waitForMail(recipient, subjectPattern)).html);
      await capture(name, { fullHeight: 1100 });
    }),
});

async function createPaidOrder(api: ApiClient) {
  const lines = [{ productId: (await findProduct(api, 'Istanbul tulip')).id, qty: 2 }];
  const { email, token } = await registerBuyer(api, lines);
  const memberApi = api.withToken(token);
  const { total } = await memberApi.get<Schemas['Basket']>('/basket');
  const { id } = await memberApi.post<Schemas['ShopOrder']>('/shop-orders', {
    lines,
    expectedTotal: total,
    address: KADIKOY_ADDRESS,
    termsAccepted: true,
  });
  const { pageUrl } = await memberApi.post<Schemas['PaymentSession']>('/payments', {
    purchaseKind: 'shop_order',
    purchaseId: id,
  });
  await payOnBankPage(pageUrl, 'approved');
  return { email, operatorPath: `/operator/shop-orders/${id}` };
}

test('accounts', async ({ api, captureMail }) => {
  const { email } = await api.registerMember();
  await captureMail('verification', email, /verify|doğrula/i);

  await api.post('/auth/password-reset', { email });
  await captureMail('password-reset', email, /reset|sıfırla/i);
});

// The reminder, which is due two days later, differs only in its subject.
test('locker', async ({ api, captureMail }) => {
  const { member } = await depositParcel(api);
  await captureMail('locker-arrival', member.email, /ready|hazır/);
});

test('shipped order', async ({ api, operator, captureMail }) => {
  const { email, operatorPath } = await createPaidOrder(api);
  await captureMail('order-paid', email, /receipt|makbuz/);

  await operator.post(`${operatorPath}/ship`, { trackingNo: generateTrackingNo() });
  await captureMail('order-shipped', email, /on its way|yola çıktı/);
});

test('cancelled order', async ({ api, operator, captureMail }) => {
  const { email, operatorPath } = await createPaidOrder(api);
  await operator.post(`${operatorPath}/cancel`, { restock: true });
  await captureMail('order-cancelled', email, /cancelled|iptal/);
});
