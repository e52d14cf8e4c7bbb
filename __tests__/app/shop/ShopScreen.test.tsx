import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderScreen, testMember } from '@/__tests__/support';
import { createBasket, createPage, createProduct } from '@/__tests__/support/shop';
import { ShopScreen } from '@/app/shop/catalogue/ShopScreen';

const getLastQuery = () => api.getRequests('GET /products').at(-1)?.query;

beforeEach(() => {
  api.on('GET /categories', {
    items: [
      { id: 'stamps', name: 'Stamps', parentId: null },
      { id: 'flowers', name: 'Flowers', parentId: 'stamps' },
    ],
  });
  api.on('GET /products', createPage([createProduct()]));
});

it('opens a product', async () => {
  const { getCurrentRoute } = await renderScreen(ShopScreen, { isTab: true });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Istanbul tulip, ₺100.00, 3 left' }),
  );

  expect(getCurrentRoute()).toEqual({ name: 'Product', params: { productId: 'tulip' } });
});

it('offers the subcategories of the chosen category', async () => {
  await renderScreen(ShopScreen, { isTab: true });

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Stamps' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Flowers' }));

  await waitFor(() => expect(getLastQuery()).toMatchObject({ categoryId: 'flowers' }));
});

it('sorts by price', async () => {
  await renderScreen(ShopScreen, { isTab: true });
  await screen.findByText('Istanbul tulip');

  await userEvent.press(screen.getByRole('button', { name: 'Newest' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Lowest price' }));

  await waitFor(() => expect(getLastQuery()).toMatchObject({ sort: 'price_asc' }));
});

it('says when a search has no match', async () => {
  api.on('GET /products', ({ query }) => createPage(query.query ? [] : [createProduct()]));
  await renderScreen(ShopScreen, { isTab: true });

  await userEvent.press(screen.getByRole('button', { name: 'Search' }));
  await userEvent.paste(screen.getByLabelText('Search stamps, cards and albums'), 'owl');

  expect(await screen.findByText('Nothing matches “owl”.')).toBeOnTheScreen();
});

it('offers to retry a next page that failed', async () => {
  api.on('GET /products', ({ query }) =>
    query.cursor ? createProblem(500, 'internal_error') : createPage([createProduct()], 'next'),
  );
  await renderScreen(ShopScreen, { isTab: true });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.on('GET /products', createPage([createProduct({ id: 'owl', title: 'Barn owl' })]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Barn owl')).toBeOnTheScreen();
});

it('counts a member’s items on the basket button', async () => {
  api.on('GET /basket', createBasket(2));

  await renderScreen(ShopScreen, { isTab: true, member: testMember });

  expect(await screen.findByRole('button', { name: 'Basket, 2 items' })).toBeOnTheScreen();
});
