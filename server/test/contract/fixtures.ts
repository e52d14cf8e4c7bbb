import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { ANKARA_ADDRESS, ISTANBUL_ADDRESS } from '../../dev/sampleAddresses.ts';
import { hashPassword } from '../../src/modules/auth/passwordHashing.ts';
import { OPERATOR_SCOPES } from '../../src/modules/operatorKeys/keys.ts';
import { ORDER, PRE_ACCEPTANCE } from '../consignments/support.ts';
import { createMember, createOperatorKey, createShipment } from '../support/fixtures.ts';
import { payPurchase } from '../support/payments.ts';
import { createServicePoint } from '../support/servicePoints.ts';
import { createCategoryId, createProductId } from '../support/shop.ts';
import type { TestServer } from '../support/testServer.ts';
import type { KnownValues } from './generators.ts';

const PASSWORD = 'contract-test-1';
const passwordHash = await hashPassword(PASSWORD);

const TELEGRAM = {
  occasion: 'invitation',
  text: 'Bekleriz.',
  recipient: ISTANBUL_ADDRESS,
  senderName: ANKARA_ADDRESS.name,
  senderPhone: ANKARA_ADDRESS.phone,
  deliverOn: '2027-01-15',
  confirmedFee: '145.00',
};

const SAVED_TEXT = { title: 'Bayram', body: 'İyi bayramlar.' };
const MAP_VALUES = { west: 26, south: 36, east: 45, north: 42, lat: 41, lng: 29, types: 'locker' };

export const PNG_IMAGE = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'white' },
})
  .png()
  .toBuffer();

const COMMON_VALUES: KnownValues = {
  ...Object.fromEntries(['phone', 'senderPhone'].map((name) => [name, ANKARA_ADDRESS.phone])),
  ...Object.fromEntries(['password', 'currentPassword'].map((name) => [name, PASSWORD])),
  ...Object.fromEntries(['address', 'recipient'].map((name) => [name, ISTANBUL_ADDRESS])),
  origin: { country: 'TR', province: 'Ankara' },
  destination: { country: 'TR', province: 'İzmir' },
  scope: 'domestic',
  termsAccepted: true,
  deliverOn: TELEGRAM.deliverOn,
  pickupDate: ORDER.pickupDate,
  cursor: undefined,
  guestProof: undefined,
};

/** A new member and operator, and the values that name rows of theirs which `path` can act on. */
export async function createFixture(server: TestServer, path: string) {
  const { token, email } = await createMember(server, { passwordHash });
  const operatorKey = await createOperatorKey(server, ...OPERATOR_SCOPES);

  async function postResource(resourcePath: string, body?: object) {
    const response = await server.post(resourcePath, {
      token: resourcePath.startsWith('/operator') ? operatorKey : token,
      idempotencyKey: randomUUID(),
      body,
    });
    if (response.status >= 300) throw new Error(`POST ${resourcePath}: ${response.body.code}`);
    return response.body;
  }

  const payFor = (purchaseKind: 'shop_order' | 'telegram' | 'consignment', purchaseId: string) =>
    payPurchase(server, { purchaseKind, purchaseId, token });

  async function createProductValues() {
    const categoryId = await createCategoryId(server);
    const productId = await createProductId(server, { categoryId, stock: 1000 });
    const { lines, total } = await postResource('/basket/lines', { productId, qty: 1 });
    return { id: productId, productId, categoryId, lines, expectedTotal: total, change: 1 };
  }

  async function createImageValues() {
    const url = `${server.url}/operator/products/${await createProductId(server)}/images`;
    const headers = { Authorization: `Bearer ${operatorKey}`, 'Content-Type': 'image/png' };
    return (await fetch(url, { method: 'POST', headers, body: PNG_IMAGE })).json();
  }

  async function createOrderValues() {
    const productValues = await createProductValues();
    const checkout = { ...productValues, address: ISTANBUL_ADDRESS, termsAccepted: true };
    const { id } = await postResource('/shop-orders', checkout);
    await payFor('shop_order', id);
    await postResource('/basket/lines', { productId: productValues.productId, qty: 1 });
    if (path.endsWith('/deliver')) {
      await postResource(`/operator/shop-orders/${id}/ship`, { trackingNo: 'KP10000000017' });
    }
    return { ...productValues, id };
  }

  async function createTelegramValues() {
    const { id, reference } = await postResource('/telegrams', TELEGRAM);
    // Only an unpaid telegram can be discarded.
    if (path !== '/telegrams/{id}/discard') await payFor('telegram', id);
    return { id, reference, confirmedFee: TELEGRAM.confirmedFee };
  }

  async function createPaymentValues() {
    const { id: purchaseId } = await postResource('/telegrams', TELEGRAM);
    const request = { purchaseKind: 'telegram', purchaseId };
    return { ...request, id: (await postResource('/payments', request)).id };
  }

  async function createRefundValues() {
    await postResource(`/telegrams/${(await createTelegramValues()).id}/cancel`);
    server.bank.setFaults({ rejectsRefunds: true });
    await server.runDueJobs();
    const { body } = await server.get('/operator/rejected-refunds', { token: operatorKey });
    return { id: body.items[0].id };
  }

  async function createConsignmentValues() {
    const input = { ...PRE_ACCEPTANCE, ...ORDER };
    const { id, reference } = await postResource('/consignments', input);
    // Only an unpaid order can be deleted.
    if (path !== '/consignments/{id}') await payFor('consignment', id);
    return { ...input, id, code: reference, date: ORDER.pickupDate };
  }

  async function createLockerValues() {
    const { id: lockerId } = await createServicePoint(server);
    const parcel = { trackingNo: await createShipment(server), lockerId, recipientEmail: email };
    await postResource('/operator/locker-parcels', parcel);
    await postResource(`/operator/locker-parcels/${parcel.trackingNo}/deposit`);
    const { body } = await server.get('/locker-parcels', { token });
    const { pickupCode, pickupBarcode } = body.items[0];
    return { ...parcel, pickupCode, pickupBarcode };
  }

  async function createArchiveValues() {
    const { id } = await postResource('/archive', { trackingNo: await createShipment(server) });
    const trackingNo = await createShipment(server);
    return { id, trackingNo, trackingNumbers: [trackingNo] };
  }

  const factories: [RegExp, () => Promise<KnownValues>][] = [
    [/product-images/, createImageValues],
    [/products|basket/, createProductValues],
    [/categories/, async () => ({ id: await createCategoryId(server), parentId: null })],
    [/shop-orders/, createOrderValues],
    [/telegrams/, createTelegramValues],
    [/payments/, createPaymentValues],
    [/refunds/, createRefundValues],
    [/consignments|pickups/, createConsignmentValues],
    [/locker/, createLockerValues],
    [/archive|tracking/, createArchiveValues],
    [/saved-texts/, async () => ({ id: (await postResource('/saved-texts', SAVED_TEXT)).id })],
    [/saved-recipients/, () => postResource('/saved-recipients', { address: ANKARA_ADDRESS })],
    [/service-point/, async () => ({ ...MAP_VALUES, id: (await createServicePoint(server)).id })],
    [/postal-codes/, async () => ({ province: 'Ankara', district: 'Çankaya', query: undefined })],
    [/register/, async () => ({ email: `${randomUUID()}@example.com` })],
  ];
  const resourceValues = await factories.find(([pattern]) => pattern.test(path))?.[1]();
  return { token, operatorKey, knownValues: { ...COMMON_VALUES, email, ...resourceValues } };
}
