import { screen, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderScreen, setOffline, testMember } from '@/__tests__/support';
import {
  createConsignment,
  draftOrder,
  paidOrder,
  stubConsignmentList,
} from '@/__tests__/support/consignments';
import { pressButton } from '@/__tests__/support/forms';
import { stubPostalCodeApi } from '@/__tests__/support/postalCodes';
import { ConsignmentDetailScreen } from '@/app/consignments/detail/ConsignmentDetailScreen';
import type { Consignment } from '@/lib/api/consignments';
import { useAuthStore } from '@/lib/auth/authStore';

const CLOSED = { canCancel: false, closedAt: '2027-01-12T09:00:00.000Z' };
const findBarcode = () => screen.findByRole('img', { name: 'Barcode KT04821937465' });

function renderDetail(isNew = false) {
  return renderScreen(ConsignmentDetailScreen, {
    member: testMember,
    params: { consignmentId: 'consignment-1', isNew },
  });
}

function openDetail(consignment: Consignment, isNew = false) {
  api.on('GET /consignments/{id}', consignment);
  return renderDetail(isNew);
}

/** Answers the cancellation with `response`, after which the consignment reads as `outcome`. */
async function cancelWith(outcome: Consignment, response: object = outcome) {
  api.on('POST /consignments/{id}/cancel', () => {
    api.on('GET /consignments/{id}', outcome);
    return response;
  });
  await pressButton('Cancel shipment');
  await pressButton('Yes, cancel it');
}

beforeEach(() => {
  stubPostalCodeApi();
  stubConsignmentList([]);
});

describe('a submitted consignment', () => {
  it('confirms a new one with its barcode and expiry date', async () => {
    await openDetail(createConsignment(), true);

    expect(await findBarcode()).toBeOnTheScreen();
    expect(screen.getByText('Your barcode is ready')).toBeOnTheScreen();
    expect(screen.getByText(/^Valid until 10 Feb/)).toBeOnTheScreen();
  });

  it('raises the brightness', async () => {
    const { services } = await openDetail(createConsignment());
    await findBarcode();

    expect(services.screenBrightness.raise).toHaveBeenCalled();
  });

  it('shows the barcode from the list when its own request fails', async () => {
    stubConsignmentList([createConsignment()]);
    api.on('GET /consignments/{id}', createProblem(500, 'internal_error'));

    await renderDetail();

    expect(await findBarcode()).toBeOnTheScreen();
  });

  it('shares the label’s bytes unchanged', async () => {
    const bytes = new Uint8Array([0x25, 0x50, 0xff, 0xfe]);
    const headers = { 'Content-Type': 'application/pdf' };
    api.on('GET /consignments/{id}/label', () => new Response(bytes, { headers }));
    const { services } = await openDetail(createConsignment());

    await pressButton('Print label');

    await waitFor(() =>
      expect(services.shareSheet.sharePdf).toHaveBeenCalledWith('turna-PK7K4M9XQ3AD.pdf', bytes),
    );
  });

  it('ends the session when the label request gets a 401', async () => {
    api.on('GET /consignments/{id}/label', createProblem(401, 'unauthenticated'));
    await openDetail(createConsignment());

    await pressButton('Print label');

    await waitFor(() => expect(useAuthStore.getState().token).toBeNull());
  });

  it('shares the tracking link', async () => {
    const { services } = await openDetail(createConsignment());

    await pressButton('Share');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining('/track/KT04821937465'),
    );
  });

  it('disables the label and Cancel offline', async () => {
    await openDetail(createConsignment());
    await findBarcode();

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Print label' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Cancel shipment' })).toBeDisabled();
  });
});

describe('cancelling', () => {
  it('shows the refund reference of a paid order', async () => {
    const refund = { reference: 'RF7K4M9XQ3ADCE', status: 'pending' } as const;
    await openDetail(paidOrder);

    await cancelWith({ ...paidOrder, ...CLOSED, status: 'cancelled', refund });

    expect(await screen.findByText(refund.reference)).toBeOnTheScreen();
  });

  it('shows the acceptance that came first', async () => {
    await openDetail(paidOrder);

    await cancelWith(
      { ...paidOrder, ...CLOSED, status: 'accepted' },
      createProblem(409, 'consignment_not_cancellable'),
    );

    expect(await screen.findByRole('heading', { name: 'Accepted' })).toBeOnTheScreen();
  });
});

it('opens the payment sheet of a draft', async () => {
  await openDetail(draftOrder);

  await pressButton('Pay ₺169.50');

  expect(await screen.findByRole('button', { name: 'Pay ₺169.50 by card' })).toBeOnTheScreen();
});

it('tracks an accepted consignment', async () => {
  const { getCurrentRoute } = await openDetail(
    createConsignment({ ...CLOSED, status: 'accepted' }),
  );

  await pressButton('Track');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'ShipmentDetail',
      params: { trackingNo: 'KT04821937465' },
    }),
  );
});

it('offers neither the barcode nor Cancel after expiry', async () => {
  await openDetail(createConsignment({ ...CLOSED, status: 'expired' }));

  expect(await screen.findByRole('heading', { name: 'Expired' })).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /^Barcode/ })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Cancel shipment' })).toBeNull();
});

it('explains a link to another member’s consignment', async () => {
  api.on('GET /consignments/{id}', createProblem(404, 'not_found'));

  await renderDetail();

  expect(await screen.findByText('Shipment not found')).toBeOnTheScreen();
});
