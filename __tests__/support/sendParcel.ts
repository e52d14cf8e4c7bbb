import { api, renderScreen, testMember } from '@/__tests__/support';
import {
  createConsignment,
  draftOrder,
  senderAddress,
  stubConsignmentList,
} from '@/__tests__/support/consignments';
import { stubPostalCodeApi, testAddress } from '@/__tests__/support/postalCodes';
import type { SendParcelPrefill } from '@/app/consignments/routes';
import { createDefaultValues } from '@/app/consignments/send/initialValues';
import { SendParcelScreen } from '@/app/consignments/send/SendParcelScreen';
import { toAddressValues } from '@/lib/address/addressForm';
import { saveDraft } from '@/lib/drafts/draftStore';

export const RECIPIENT_STEP_INDEX = 1;
export const PARCEL_STEP_INDEX = 2;
export const REVIEW_STEP_INDEX = 3;
export const parcel = {
  type: 'parcel',
  weightKg: '2',
  lengthCm: '20',
  widthCm: '15',
  heightCm: '10',
} as const;

export function stubQuote(postageFee: string) {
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

export function stubSendingApi() {
  stubPostalCodeApi();
  stubConsignmentList([createConsignment({ sender: { ...senderAddress, name: 'Former Name' } })]);
  stubQuote('124.50');
  api.on('GET /saved-recipients', { items: [] });
  api.on('GET /consignments/pickup-options', { fee: '45.00', dates: ['2027-01-12', '2027-01-13'] });
  api.on('POST /consignments', ({ body }) =>
    body.kind === 'order' ? draftOrder : createConsignment(),
  );
}

export function openForm(prefill?: SendParcelPrefill) {
  return renderScreen(SendParcelScreen, { member: testMember, params: { prefill } });
}

export function saveFilledDraft(stepIndex: number, overrides: object = {}) {
  const defaultValues = createDefaultValues(testMember, senderAddress);
  const recipient = toAddressValues(testAddress);
  saveDraft('consignment', { ...defaultValues, recipient, parcel, ...overrides }, stepIndex);
}

export function openDraft(stepIndex: number, overrides: object = {}) {
  saveFilledDraft(stepIndex, overrides);
  return openForm();
}
