import { addMinutes } from 'date-fns';
import type { Page } from '../../src/http/pagination.ts';
import type { OperatorTelegram } from '../../src/modules/telegrams/schemas.ts';
import { seedTelegrams } from '../seed/telegrams.ts';
import type { DevFeature } from './devFeature.ts';

/** The desk sends a courier out half an hour ahead, and the courier arrives on time. */
const DESK_RULES = [
  { status: 'in_delivery', nextStatus: 'delivered', leadMinutes: 0 },
  { status: 'paid', nextStatus: 'in_delivery', leadMinutes: 30 },
];

export const telegramsFeature: DevFeature = {
  seed: seedTelegrams,
  async simulate(callOperatorApi) {
    for (const { status, nextStatus, leadMinutes } of DESK_RULES) {
      const dueBy = addMinutes(new Date(), leadMinutes).toISOString();
      const { items } = await callOperatorApi<Page<OperatorTelegram>>(
        'GET',
        `/operator/telegrams?status=${status}&dueBy=${dueBy}`,
      );
      for (const { id } of items) {
        await callOperatorApi('POST', `/operator/telegrams/${id}/status`, { status: nextStatus });
      }
    }
  },
};
