import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderScreen, testMember } from '@/__tests__/support';
import {
  createConsignment,
  draftOrder,
  senderAddress,
  stubConsignmentList,
} from '@/__tests__/support/consignments';
import { fillFields, pressButton } from '@/__tests__/support/forms';
import { stubPostalCodeApi, testAddress } from '@/__tests__/support/postalCodes';
import type { SendParcelPrefill } from '@/app/consignments/routes';
import { createDefaultValues } from '@/app/consignments/send/initialValues';
import { SendParcelScreen } from '@/app/consignments/send/SendParcelScreen';
import { toAddressValues } from '@/lib/address/addressForm';
import { getDraft, saveDraft } from '@/lib/drafts/draftStore';

const PARCEL_STEP_INDEX = 2;
const REVIEW_STEP_INDEX = 3;
const parcel = {
  type: 'parcel',
  weightKg: '2',
  lengthCm: '20',
  widthCm: '15',
  heightCm: '10',
} as const;
const berlinRecipient = toAddressValues({
  ...testAddress,
  country: 'DE',
  province: '',
  district: 'Berlin',
  neighbourhood: '',
  postalCode: '10999',
});

function stubQuote(postageFee: string) {
  api.on('POST /consignments/quote', ({ body }) => ({
    fee: body.pickupDate ? '169.50' : postageFee,
    volumetricWeightKg: 1,
    chargeableWeightKg: 2,
    etaDaysMin: 2,
    etaDaysMax: 3,
    etaDateMin: '2027-01-13',
    etaDateMax: '2027-01-14',
  }));
}

function openForm(prefill?: SendParcelPrefill) {
  return renderScreen(SendParcelScreen, { member: testMember, params: { prefill } });
}

function openDraft(stepIndex: number, overrides: object = {}) {
  const defaultValues = createDefaultValues(testMember, senderAddress);
  saveDraft(
    'consignment',
    { ...defaultValues, recipient: toAddressValues(testAddress), parcel, ...overrides },
    stepIndex,
  );
  return openForm();
}

async function submitAtFee(fee: string) {
  await screen.findByText(fee);
  await pressButton('Get barcode');
}

const chooseRadio = async (name: RegExp) =>
  userEvent.press(await screen.findByRole('radio', { name }));
const getCreationBodies = () => api.getRequests('POST /consignments').map(({ body }) => body);

beforeEach(() => {
  stubPostalCodeApi();
  stubConsignmentList([createConsignment({ sender: { ...senderAddress, name: 'Former Name' } })]);
  stubQuote('124.50');
  api.on('GET /saved-recipients', { items: [] });
  api.on('GET /consignments/pickup-options', { fee: '45.00', dates: ['2027-01-12', '2027-01-13'] });
  api.on('POST /consignments', ({ body }) =>
    body.kind === 'order' ? draftOrder : createConsignment(),
  );
});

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

describe('values from the fee calculator', () => {
  const destination = { country: 'TR', province: 'İstanbul', district: 'Kadıköy' };

  it('fill in the destination and the parcel, and keep a sender in that district', async () => {
    await openForm({
      scope: 'domestic',
      origin: { province: 'Ankara', district: 'Çankaya' },
      destination,
      parcel,
    });

    expect(await screen.findByDisplayValue(senderAddress.line)).toBeOnTheScreen();
    expect(getDraft('consignment')?.values).toMatchObject({ recipient: destination, parcel });
  });

  it('drop a last address in another district', async () => {
    await openForm({
      scope: 'domestic',
      origin: { province: 'İstanbul', district: 'Beşiktaş' },
      destination,
      parcel,
    });

    expect(await screen.findByRole('button', { name: 'District: Beşiktaş' })).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(senderAddress.line)).toBeNull();
  });
});

describe('customs', () => {
  it('needs the contents, the value and the confirmation', async () => {
    await openDraft(PARCEL_STEP_INDEX, { recipient: berlinRecipient });

    await pressButton('Continue');

    expect(await screen.findByText('Describe the contents for customs.')).toBeOnTheScreen();
    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
    expect(screen.getByText('Confirm this to send abroad.')).toBeOnTheScreen();
  });

  it('drops its errors when the recipient becomes a domestic one', async () => {
    api.on('GET /saved-recipients', { items: [{ id: 'recipient-1', address: testAddress }] });
    await openDraft(PARCEL_STEP_INDEX, { recipient: berlinRecipient });
    await pressButton('Continue');
    await screen.findByText('Describe the contents for customs.');

    await userEvent.press(screen.getAllByRole('button', { name: 'Back' })[1]);
    await pressButton(testAddress.name);
    await pressButton('Continue');

    expect(await screen.findByLabelText('Contents (optional)')).toBeOnTheScreen();
    expect(screen.queryByText('Describe the contents for customs.')).toBeNull();
  });

  it('sends a value typed in Turkish notation as a decimal', async () => {
    await openDraft(PARCEL_STEP_INDEX, { recipient: berlinRecipient, hasNoProhibitedItems: true });
    await fillFields({ Contents: 'Cups', 'Declared value': '1.250,50' });
    await pressButton('Continue');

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
    await chooseRadio(/Courier pickup/);
    await chooseRadio(/13 Jan/);

    await pressButton('Pay ₺169.50');

    expect(await screen.findByRole('button', { name: 'Pay ₺169.50 by card' })).toBeOnTheScreen();
    expect(getCreationBodies()).toMatchObject([
      { kind: 'order', pickupDate: '2027-01-13', confirmedFee: '169.50' },
    ]);
  });

  it('moves to the earliest day when the draft’s day has passed', async () => {
    await openDraft(REVIEW_STEP_INDEX, { kind: 'order', pickupDate: '2027-01-05' });

    expect(await screen.findByRole('radio', { name: /12 Jan/ })).toBeChecked();
  });
});
