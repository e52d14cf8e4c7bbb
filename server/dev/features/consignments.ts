import type { Page } from '../../src/http/pagination.ts';
import type { OperatorConsignment } from '../../src/modules/consignments/schemas.ts';
import { seedConsignments } from '../seed/consignments.ts';
import type { DevFeature } from './devFeature.ts';

export const consignmentsFeature: DevFeature = {
  seed: seedConsignments,
  /** A courier collects each of today's pickups. */
  async simulate(callOperatorApi) {
    const { items } = await callOperatorApi<Page<OperatorConsignment>>('GET', '/operator/pickups');
    for (const { reference, sender } of items) {
      const place = `${sender.district}, ${sender.province}`;
      await callOperatorApi('POST', `/operator/consignments/${reference}/accept`, { place });
    }
  },
};
