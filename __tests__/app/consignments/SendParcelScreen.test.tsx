import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, createProblem, testMember } from '@/__tests__/support';
import { createConsignment, draftOrder, senderAddress } from '@/__tests__/support/consignments';
import { chooseOption, fillFields, pressButton } from '@/__tests__/support/forms';
import { testAddress } from '@/__tests__/support/postalCodes';
import {
  openDraft,
  openForm,
  PARCEL_STEP_INDEX,
  RECIPIENT_STEP_INDEX,
  REVIEW_STEP_INDEX,
  stubQuote,
  stubSendingApi,
} from '@/__tests__/support/sendParcel';
import { pressStepButton } from '@/__tests__/support/steps';
import { toAddressValues } from '@/lib/address/addressForm';
import { getDraft } from '@/lib/drafts/draftStore';

const berlinRecipient = toAddressValues({
  ...testAddress,
  country: 'DE',
  province: '',
  district: 'Berlin',
  neighbourhood: '',
  postalCode: '10999',
});

async function submitAtFee(fee: string) {
  await screen.findByText(fee);
  await pressButton('Get barcode');
}

const getCreationBodies = () => api.getRequests('POST /consignments').map(({ body }) => body);

beforeEach(stubSendingApi);

describe('the sender', () => {
  it('starts as the profile at the last address', async () => {
    await openForm();

    expect(await screen.findByDisplayValue(senderAddress.line)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(testMember.name)).toBeOnTheScreen();
  });

  it('starts as the profile alone when the last address fails to load', async () => {
    api.on('GET /consignments', createProblem(500, 'internal_error'));

    await openForm();

    expect(await screen.findByDisplayValue(testMember.name)).toBeOnTheScreen();
  });
});

it('keeps the recipient’s town when the scope is switched and back', async () => {
  await openDraft(RECIPIENT_STEP_INDEX, { recipient: berlinRecipient });

  await chooseOption('Domestic');
  await chooseOption('International');

  expect(await screen.findByLabelText('Town or city')).toHaveDisplayValue('Berlin');
});

describe('customs', () => {
  it('needs the contents, the value and the confirmation', async () => {
    await openDraft(PARCEL_STEP_INDEX, { recipient: berlinRecipient });

    await pressStepButton('Continue');

    expect(await screen.findByText('Describe the contents for customs.')).toBeOnTheScreen();
    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
    expect(screen.getByText('Confirm this to send abroad.')).toBeOnTheScreen();
  });

  it('drops its errors when the recipient becomes a domestic one', async () => {
    api.on('GET /saved-recipients', { items: [{ id: 'recipient-1', address: testAddress }] });
    await openDraft(PARCEL_STEP_INDEX, { recipient: berlinRecipient });
    await pressStepButton('Continue');
    await screen.findByText('Describe the contents for customs.');

    await userEvent.press(screen.getAllByRole('button', { name: 'Back' })[1]);
    await pressButton(testAddress.name);
    await pressStepButton('Continue');

    expect(await screen.findByLabelText('Contents (optional)')).toBeOnTheScreen();
    expect(screen.queryByText('Describe the contents for customs.')).toBeNull();
  });

  it('sends a value typed in Turkish notation as a decimal', async () => {
    await openDraft(PARCEL_STEP_INDEX, { recipient: berlinRecipient, hasNoProhibitedItems: true });
    await fillFields({ Contents: 'Cups', 'Declared value': '1.250,50' });
    await pressStepButton('Continue');

    await submitAtFee('₺124.50');

    await waitFor(() =>
      expect(getCreationBodies()).toMatchObject([
        { contentDesc: 'Cups', declaredValue: '1250.50' },
      ]),
    );
  });
});

describe('a pre-acceptance', () => {
  it('opens its result and clears the draft', async () => {
    const { getCurrentRoute } = await openDraft(REVIEW_STEP_INDEX);

    await submitAtFee('₺124.50');

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({
        name: 'ConsignmentDetail',
        params: { consignmentId: 'consignment-1', isNew: true },
      }),
    );
    expect(getDraft('consignment')).toBeUndefined();
  });

  it('shows the new price after the server refuses the old one', async () => {
    api.on('POST /consignments', () => {
      stubQuote('130.00');
      return createProblem(409, 'price_changed');
    });
    await openDraft(REVIEW_STEP_INDEX);

    await submitAtFee('₺124.50');

    expect(await screen.findByText('₺130.00')).toBeOnTheScreen();
  });

  it('repeats its idempotency key after a failure', async () => {
    api.on('POST /consignments', createProblem(500, 'internal_error', { detail: 'Try again.' }));
    await openDraft(REVIEW_STEP_INDEX);
    await submitAtFee('₺124.50');
    await screen.findByText('Try again.');

    await pressButton('Get barcode');

    await waitFor(() => expect(getCreationBodies()).toHaveLength(2));
    const [first, second] = api.getRequests('POST /consignments');
    expect(second.headers['idempotency-key']).toBe(first.headers['idempotency-key']);
  });

  it('cannot be submitted without a quote', async () => {
    api.on(
      'POST /consignments/quote',
      createProblem(422, 'destination_not_served', { detail: 'Not served.' }),
    );

    await openDraft(REVIEW_STEP_INDEX);

    expect(await screen.findByText('Not served.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get barcode' })).toBeDisabled();
  });
});

describe('an order', () => {
  it('is created for the chosen day and opens the payment sheet', async () => {
    await openDraft(REVIEW_STEP_INDEX);
    await chooseOption(/Courier pickup/);
    await chooseOption(/13 Jan/);

    await pressButton('Pay ₺169.50');

    expect(await screen.findByRole('button', { name: 'Pay ₺169.50 by card' })).toBeOnTheScreen();
    expect(getCreationBodies()).toMatchObject([
      { kind: 'order', pickupDate: '2027-01-13', confirmedFee: '169.50' },
    ]);
  });

  it('is quoted from a draft without waiting for other requests', async () => {
    api.stall('GET /consignments');
    api.stall('GET /consignments/pickup-options');

    await openDraft(REVIEW_STEP_INDEX, { kind: 'order', pickupDate: '2027-01-13' });

    await waitFor(() => expect(api.getRequests('POST /consignments/quote')).toHaveLength(1));
  });

  it('moves to the earliest day when the draft’s day has passed', async () => {
    await openDraft(REVIEW_STEP_INDEX, { kind: 'order', pickupDate: '2027-01-05' });

    expect(await screen.findByRole('radio', { name: /12 Jan/ })).toBeChecked();
  });
});

describe('submitting an unpaid order again', () => {
  const getDiscardRoutes = () =>
    api.getRequests('DELETE /consignments/{id}').map(({ route }) => route);

  async function leaveOrderUnpaid() {
    api.on('DELETE /consignments/{id}', null);
    await openDraft(REVIEW_STEP_INDEX, { kind: 'order' });
    await pressButton('Pay ₺169.50');
    await pressButton('Close');
  }

  it('discards the earlier order after an edit', async () => {
    await leaveOrderUnpaid();
    api.on('POST /consignments', { ...draftOrder, id: 'consignment-2' });

    await chooseOption(/13 Jan/);
    await pressButton('Pay ₺169.50');

    await waitFor(() => expect(getDiscardRoutes()).toEqual(['DELETE /consignments/consignment-1']));
  });

  it('discards the earlier order for a pre-acceptance', async () => {
    await leaveOrderUnpaid();
    api.on('POST /consignments', createConsignment({ id: 'consignment-2' }));

    await chooseOption(/Drop off/);
    await submitAtFee('₺124.50');

    await waitFor(() => expect(getDiscardRoutes()).toEqual(['DELETE /consignments/consignment-1']));
  });

  it('keeps the order when nothing changed', async () => {
    await leaveOrderUnpaid();

    await pressButton('Pay ₺169.50');
    await screen.findByRole('button', { name: 'Pay ₺169.50 by card' });

    expect(getDiscardRoutes()).toEqual([]);
  });
});
