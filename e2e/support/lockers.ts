import type { Schemas } from '@/lib/api/types';

import { readVerificationCode } from './accounts';
import { generateTrackingNo, type ApiClient } from './api';

export async function registerVerifiedMember(api: ApiClient) {
  const member = await api.registerMember();
  const code = await readVerificationCode(api, member.email);
  await api.withToken(member.token).post('/auth/email-verification/confirm', { code });
  return { ...member, user: { ...member.user, emailVerified: true } };
}

/** A new member with a parcel waiting in the seeded Moda locker. */
export async function depositParcel(api: ApiClient) {
  const member = await registerVerifiedMember(api);
  const operator = api.asOperator();
  const trackingNo = generateTrackingNo();
  const lockerId = 'L-MODA';
  await operator.post('/operator/locker-parcels', {
    trackingNo,
    lockerId,
    recipientEmail: member.email,
  });
  await operator.post(`/operator/locker-parcels/${trackingNo}/deposit`);

  const { items } = await api
    .withToken(member.token)
    .get<{ items: Schemas['LockerParcel'][] }>('/locker-parcels');
  const { pickupCode, pickupBarcode } = items[0];
  return {
    member,
    path: `lockers/${trackingNo}`,
    pickupCode: pickupCode!,
    pickupBarcode: pickupBarcode!,
    shownCode: pickupCode!.replace(/\d{3}/, '$& '),
    redeem: () => operator.post(`/operator/lockers/${lockerId}/redemptions`, { pickupBarcode }),
  };
}
