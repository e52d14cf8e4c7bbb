import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  api,
  createProblem,
  createTestQueryClient,
  renderScreen,
  setOffline,
  testMember,
} from '@/__tests__/support';
import { stubPostalCodeApi, testAddress } from '@/__tests__/support/postalCodes';
import { createBasket, createOrder, createPage } from '@/__tests__/support/shop';
import { CheckoutScreen } from '@/app/shop/checkout/CheckoutScreen';
import { saveDraft } from '@/lib/drafts/draftStore';

const order = createOrder();
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const getIdempotencyKeys = () =>
  api.getRequests('POST /shop-orders').map(({ headers }) => headers['idempotency-key']);

async function acceptTermsAndContinue() {
  await renderScreen(CheckoutScreen, { member: testMember });
  await userEvent.press(await screen.findByRole('checkbox', { name: /distance sales terms/ }));
  await userEvent.press(await findButton('Continue to payment'));
}

beforeEach(() => {
  api.on('GET /basket', createBasket());
  api.on('GET /shop-orders', createPage([createOrder({ id: 'earlier', status: 'delivered' })]));
  api.on('POST /shop-orders', order);
  api.on('GET /shop-orders/{id}', order);
  api.on('GET /saved-recipients', { items: [] });
  stubPostalCodeApi();
});

it('orders the basket to the previous address and opens the payment sheet', async () => {
  await acceptTermsAndContinue();

  expect(await findButton('Pay ₺150.00 by card')).toBeOnTheScreen();
  expect(api.getRequests('POST /shop-orders')).toMatchObject([
    {
      body: {
        lines: [{ productId: 'tulip', qty: 1 }],
        expectedTotal: '150.00',
        address: order.address,
      },
    },
  ]);
});

it('starts a first order with the member’s name', async () => {
  api.on('GET /shop-orders', createPage([]));

  await renderScreen(CheckoutScreen, { member: testMember });

  expect(await screen.findByDisplayValue(testMember.name)).toBeOnTheScreen();
});

it.each(['GET /saved-recipients', 'GET /provinces'])(
  'sends %s without waiting for the basket',
  async (route) => {
    api.stall('GET /basket');

    await renderScreen(CheckoutScreen, { member: testMember });

    await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  },
);

it('keeps the form open when the connection returns', async () => {
  const queryClient = createTestQueryClient();
  queryClient.setQueryData(['basket', testMember.id], createBasket());
  api.stall('GET /shop-orders');
  await renderScreen(CheckoutScreen, { member: testMember, queryClient, isOffline: true });
  await screen.findByDisplayValue(testMember.name);

  await setOffline(false);

  await waitFor(() => expect(api.getRequests('GET /shop-orders')).toHaveLength(1));
  expect(screen.getByDisplayValue(testMember.name)).toBeOnTheScreen();
});

it('fills in a saved recipient', async () => {
  api.on('GET /shop-orders', createPage([]));
  api.on('GET /saved-recipients', { items: [{ id: 'recipient-1', address: testAddress }] });
  await renderScreen(CheckoutScreen, { member: testMember });

  await userEvent.press(await findButton(testAddress.name));

  expect(await screen.findByDisplayValue(testAddress.line)).toBeOnTheScreen();
});

it('does not carry consent over from an abandoned checkout', async () => {
  saveDraft('checkout', { termsAccepted: true });

  await renderScreen(CheckoutScreen, { member: testMember });

  expect(await screen.findByRole('checkbox', { name: /distance sales terms/ })).not.toBeChecked();
});

it('orders nothing until the terms are accepted', async () => {
  await renderScreen(CheckoutScreen, { member: testMember });

  await userEvent.press(await findButton('Continue to payment'));

  expect(await screen.findAllByText('Accept the terms to place your order.')).not.toHaveLength(0);
  expect(api.getRequests('POST /shop-orders')).toEqual([]);
});

it('repeats the idempotency key after a failure', async () => {
  api.on('POST /shop-orders', createProblem(500, 'internal_error', { detail: 'Failed.' }));
  await acceptTermsAndContinue();
  await screen.findByText('Failed.');
  api.on('POST /shop-orders', order);

  await userEvent.press(await findButton('Continue to payment'));

  await findButton(/^Pay/);
  const [firstKey, secondKey] = getIdempotencyKeys();
  expect(secondKey).toBe(firstKey);
});

it('places a new order when the replayed one has timed out', async () => {
  api.on('GET /shop-orders/{id}', createOrder({ status: 'failed' }));

  await acceptTermsAndContinue();

  await findButton(/^Pay/);
  expect(new Set(getIdempotencyKeys()).size).toBe(2);
});

it('shows the new total after a price change', async () => {
  api.on('POST /shop-orders', () => {
    api.on('GET /basket', { ...createBasket(), total: '175.00' });
    return createProblem(409, 'price_changed');
  });

  await acceptTermsAndContinue();

  expect(await screen.findByText('₺175.00')).toBeOnTheScreen();
});

it('leads back to the basket when a line has sold out', async () => {
  api.on('POST /shop-orders', () => {
    api.on('GET /basket', createBasket(1, 0));
    return createProblem(409, 'basket_unavailable');
  });

  await acceptTermsAndContinue();

  expect(await findButton('View basket')).toBeOnTheScreen();
});
