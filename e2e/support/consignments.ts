import type { Schemas } from '@/lib/api/types';

import { KADIKOY_ADDRESS } from './address';
import type { ApiClient } from './api';

export const CANKAYA_ADDRESS = {
  name: 'Ayşe Yılmaz',
  phone: '+905321234567',
  country: 'TR',
  province: 'Ankara',
  district: 'Çankaya',
  neighbourhood: 'Kızılay Mah.',
  line: 'Menekşe Sok. No: 8 D: 3',
  postalCode: '06420',
};

/** Creates a pre-acceptance from Çankaya to Kadıköy for `api`'s member. */
export function createPreAcceptance(api: ApiClient) {
  return api.post<Schemas['Consignment']>('/consignments', {
    kind: 'pre_acceptance',
    sender: CANKAYA_ADDRESS,
    recipient: KADIKOY_ADDRESS,
    type: 'parcel',
    weightKg: 2,
    dims: { lengthCm: 30, widthCm: 20, heightCm: 10 },
    confirmedFee: '124.50',
  });
}

/** Registers a member who has sent a parcel before and has saved its recipient. */
export async function createReturningSender(api: ApiClient) {
  const member = await api.registerMember();
  const memberApi = api.withToken(member.token);
  await memberApi.post('/saved-recipients', { address: KADIKOY_ADDRESS });
  return { member, memberApi, consignment: await createPreAcceptance(memberApi) };
}

export async function listConsignments(api: ApiClient) {
  return (await api.get<{ items: Schemas['Consignment'][] }>('/consignments')).items;
}
