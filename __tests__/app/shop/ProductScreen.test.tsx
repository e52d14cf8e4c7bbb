import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderScreen, setOffline, testMember } from '@/__tests__/support';
import { createBasket, createProduct, emptyBasket } from '@/__tests__/support/shop';
import { ProductImageScreen } from '@/app/shop/product/ProductImageScreen';
import { ProductScreen } from '@/app/shop/product/ProductScreen';

const params = { productId: 'tulip' };
const findButton = (name: string) => screen.findByRole('button', { name });

beforeEach(() => {
  api.on('GET /products/{id}', createProduct());
  api.on('GET /products/{id}/related', { items: [] });
  api.on('GET /basket', emptyBasket);
});

it('requests the related products without waiting for the product', async () => {
  api.stall('GET /products/{id}');

  await renderScreen(ProductScreen, { params });

  await waitFor(() => expect(api.getRequests('GET /products/tulip/related')).toHaveLength(1));
});

it('requests the basket once when the product arrives after it', async () => {
  let sendProduct = () => {};
  api.on(
    'GET /products/{id}',
    () => new Promise((resolve) => (sendProduct = () => resolve(createProduct()))),
  );
  api.on('GET /basket', createBasket(2));
  await renderScreen(ProductScreen, { params, member: testMember });
  await findButton('Basket, 2 items');

  sendProduct();

  await screen.findByText('You have 2 in your basket.');
  expect(api.getRequests('GET /basket')).toHaveLength(1);
});

it('shows a related product without waiting for its request', async () => {
  const owl = createProduct({ id: 'owl', title: 'Barn owl' });
  api.on('GET /products/tulip/related', { items: [owl] });
  api.stall('GET /products/owl');
  await renderScreen(ProductScreen, { params, routeName: 'Product' });

  await userEvent.press(await screen.findByRole('button', { name: /^Barn owl/ }));

  expect(await screen.findByRole('heading', { name: 'Barn owl' })).toBeOnTheScreen();
});

it('adds the chosen quantity to the basket', async () => {
  api.on('POST /basket/lines', createBasket(2));
  await renderScreen(ProductScreen, { params, member: testMember });

  await userEvent.press(await findButton('Increase quantity'));
  await userEvent.press(await findButton('Add to basket'));

  expect(await screen.findByText('You have 2 in your basket.')).toBeOnTheScreen();
  expect(api.getRequests('POST /basket/lines')).toMatchObject([
    { body: { productId: 'tulip', qty: 2 } },
  ]);
});

it('stops the stepper at the stock that is not in the basket yet', async () => {
  api.on('GET /basket', createBasket(2));

  await renderScreen(ProductScreen, { params, member: testMember });

  await screen.findByText('You have 2 in your basket.');
  expect(await findButton('Increase quantity')).toBeDisabled();
});

it('sends a guest to Sign-in', async () => {
  const { getCurrentRoute } = await renderScreen(ProductScreen, { params });

  await userEvent.press(await findButton('Add to basket'));

  expect(getCurrentRoute().name).toBe('SignIn');
});

it('does not offer a sold-out product', async () => {
  api.on('GET /products/{id}', createProduct({ stock: 0, maxQty: 0 }));

  await renderScreen(ProductScreen, { params });

  expect(await findButton('Sold out')).toBeDisabled();
});

it('disables adding while offline', async () => {
  await renderScreen(ProductScreen, { params, member: testMember });
  await findButton('Add to basket');

  await setOffline(true);

  expect(await findButton('Add to basket')).toBeDisabled();
});

it('explains that an unlisted product has left the shop', async () => {
  api.on('GET /products/{id}', createProblem(404, 'not_found'));

  await renderScreen(ProductScreen, { params });

  expect(await screen.findByText('No longer on sale')).toBeOnTheScreen();
});

it('opens the pressed image at full size', async () => {
  await renderScreen(ProductScreen, { params, otherScreens: { ProductImage: ProductImageScreen } });

  await userEvent.press(await findButton('Enlarge image 2'));

  expect(
    await screen.findByRole('radio', { name: 'Image 2 of 2', checked: true }),
  ).toBeOnTheScreen();
});

it('zooms without a gesture', async () => {
  await renderScreen(ProductImageScreen, { params: { ...params, imageIndex: 0 } });

  await userEvent.press(await findButton('Zoom in'));

  expect(await findButton('Zoom out')).toBeOnTheScreen();
});
