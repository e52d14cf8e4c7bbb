import { screen, userEvent } from '@testing-library/react-native';

import { api, createProblem, renderScreen, setOffline, testMember } from '@/__tests__/support';
import { createBasket, emptyBasket } from '@/__tests__/support/shop';
import { BasketScreen } from '@/app/shop/basket/BasketScreen';
import type { Basket } from '@/lib/api/basket';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

function renderBasket(basket: Basket) {
  api.on('GET /basket', basket);
  api.on('PUT /basket/lines/{productId}', ({ body }) =>
    createBasket((body as { qty: number }).qty, basket.lines[0]?.maxQty),
  );
  return renderScreen(BasketScreen, { member: testMember });
}

it('invites a member with an empty basket to the shop', async () => {
  const { getCurrentRoute } = await renderBasket(emptyBasket);

  await userEvent.press(await findButton('Browse the shop'));

  expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Shop' } });
});

it('stops the stepper at the stock', async () => {
  await renderBasket(createBasket(2, 3));

  await userEvent.press(await findButton('Increase quantity'));

  await findButton('Checkout · ₺350.00');
  expect(await findButton('Increase quantity')).toBeDisabled();
});

it('shows a new quantity before the server answers', async () => {
  await renderBasket(createBasket(1));
  api.stall('PUT /basket/lines/{productId}');

  await userEvent.press(await findButton('Increase quantity'));

  expect(await screen.findByLabelText('Quantity: 2')).toBeOnTheScreen();
});

it('restores the quantity when the server refuses it', async () => {
  await renderBasket(createBasket(1));
  api.on(
    'PUT /basket/lines/{productId}',
    createProblem(409, 'insufficient_stock', { detail: 'Too many.' }),
  );

  await userEvent.press(await findButton('Increase quantity'));

  await screen.findByText('Too many.');
  expect(await screen.findByLabelText('Quantity: 1')).toBeOnTheScreen();
});

it('flags a sold-out line and blocks checkout', async () => {
  await renderBasket(createBasket(1, 0));

  expect(await screen.findByText('Sold out. Remove it to continue.')).toBeOnTheScreen();
  expect(await findButton(/^Checkout/)).toBeDisabled();
});

it('lowers a flagged line to the stock with one press', async () => {
  await renderBasket(createBasket(5, 2));

  await userEvent.press(await findButton('Decrease quantity'));

  expect(await findButton('Checkout · ₺250.00')).toBeOnTheScreen();
});

it('undoes a removal', async () => {
  api.on('DELETE /basket/lines/{productId}', emptyBasket);
  await renderBasket(createBasket(2));

  await userEvent.press(await findButton('Remove Istanbul tulip'));
  await userEvent.press(await findButton('Undo'));

  expect(await screen.findByLabelText('Quantity: 2')).toBeOnTheScreen();
});

it('disables changes while offline', async () => {
  await renderBasket(createBasket(1));
  await findButton(/^Checkout/);

  await setOffline(true);

  for (const name of ['Increase quantity', 'Remove Istanbul tulip', /^Checkout/]) {
    expect(await findButton(name)).toBeDisabled();
  }
});
