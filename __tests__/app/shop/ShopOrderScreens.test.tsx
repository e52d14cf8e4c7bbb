import { screen, userEvent } from '@testing-library/react-native';

import { api, createProblem, renderScreen, testMember } from '@/__tests__/support';
import { stubPostalCodeApi } from '@/__tests__/support/postalCodes';
import { createOrder, createPage } from '@/__tests__/support/shop';
import { ShopOrderScreen } from '@/app/shop/orders/ShopOrderScreen';
import { ShopOrdersScreen } from '@/app/shop/orders/ShopOrdersScreen';
import type { ShopOrder } from '@/lib/api/shopOrders';

function renderOrder(overrides: Partial<ShopOrder>) {
  stubPostalCodeApi();
  api.on('GET /shop-orders/{id}', createOrder(overrides));
  return renderScreen(ShopOrderScreen, { member: testMember, params: { orderId: 'order-1' } });
}

describe('My orders', () => {
  it('opens an order', async () => {
    api.on('GET /shop-orders', createPage([createOrder({ status: 'shipped' })]));
    const { getCurrentRoute } = await renderScreen(ShopOrdersScreen, { member: testMember });

    await userEvent.press(await screen.findByRole('button', { name: /Shipped/ }));

    expect(getCurrentRoute()).toEqual({ name: 'ShopOrder', params: { orderId: 'order-1' } });
  });

  it('shows an order without waiting for its request', async () => {
    api.on('GET /shop-orders', createPage([createOrder({ status: 'shipped' })]));
    api.stall('GET /shop-orders/{id}');
    await renderScreen(ShopOrdersScreen, {
      member: testMember,
      otherScreens: { ShopOrder: ShopOrderScreen },
    });

    await userEvent.press(await screen.findByRole('button', { name: /Shipped/ }));

    expect(await screen.findByText('Your order is on its way.')).toBeOnTheScreen();
  });

  it('says when there are none', async () => {
    api.on('GET /shop-orders', createPage([]));

    await renderScreen(ShopOrdersScreen, { member: testMember });

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });
});

describe('an order', () => {
  it('leads to its shipment once shipped', async () => {
    const trackingNo = 'KP05512048836';
    const { getCurrentRoute } = await renderOrder({ status: 'shipped', trackingNo });

    await userEvent.press(await screen.findByRole('button', { name: 'Track parcel' }));

    expect(getCurrentRoute()).toEqual({ name: 'ShipmentDetail', params: { trackingNo } });
  });

  it('can be paid while it awaits payment', async () => {
    await renderOrder({ status: 'pending_payment' });

    await userEvent.press(await screen.findByRole('button', { name: 'Pay ₺150.00' }));

    expect(await screen.findByRole('button', { name: 'Pay ₺150.00 by card' })).toBeOnTheScreen();
  });

  it('shows its refund once cancelled', async () => {
    await renderOrder({
      status: 'cancelled',
      cancelledAt: '2027-01-05T09:00:00.000Z',
      refund: { reference: 'RF7K2M9XQ4', status: 'pending' },
    });

    expect(await screen.findByText(/RF7K2M9XQ4/)).toBeOnTheScreen();
  });
});

it('leads from the link of an unknown order to the list', async () => {
  api.on('GET /shop-orders/{id}', createProblem(404, 'not_found'));
  const { getCurrentRoute } = await renderScreen(ShopOrderScreen, {
    member: testMember,
    params: { orderId: 'unknown' },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'My orders' }));

  expect(getCurrentRoute().name).toBe('ShopOrders');
});
