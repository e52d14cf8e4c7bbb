import type { Consignment } from '@/lib/api/consignments';

import { api } from './apiStub';
import { testAddress } from './postalCodes';

export const senderAddress = {
  name: 'Ayşe Yılmaz',
  phone: '+905321234567',
  country: 'TR',
  province: 'Ankara',
  district: 'Çankaya',
  neighbourhood: 'Kızılay Mah.',
  line: 'Menekşe Sok. No: 8',
  postalCode: '06420',
};

/** A submitted pre-acceptance. */
export function createConsignment(overrides: Partial<Consignment> = {}): Consignment {
  return {
    id: 'consignment-1',
    reference: 'PK7K4M9XQ3AD',
    barcode: 'KT04821937465',
    kind: 'pre_acceptance',
    scope: 'domestic',
    status: 'submitted',
    sender: senderAddress,
    recipient: testAddress,
    type: 'parcel',
    weightKg: 2,
    dims: { lengthCm: 20, widthCm: 15, heightCm: 10 },
    contentDesc: '',
    declaredValue: null,
    fee: '124.50',
    postageFee: '124.50',
    pickupFee: null,
    currency: 'TRY',
    paymentRef: null,
    pickupDate: null,
    createdAt: '2027-01-11T09:00:00.000Z',
    submittedAt: '2027-01-11T09:00:00.000Z',
    expiresAt: '2027-02-10T09:00:00.000Z',
    closedAt: null,
    canCancel: true,
    canPay: false,
    refund: null,
    ...overrides,
  };
}

export const paidOrder = createConsignment({
  kind: 'order',
  fee: '169.50',
  pickupFee: '45.00',
  pickupDate: '2027-01-12',
  paymentRef: 'payment-1',
});

export const draftOrder: Consignment = {
  ...paidOrder,
  status: 'draft',
  barcode: null,
  paymentRef: null,
  canPay: true,
};

export function stubConsignmentList(items: Consignment[]) {
  api.on('GET /consignments', { items, nextCursor: null });
}
