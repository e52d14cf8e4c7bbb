import type { DevFeature } from './devFeature.ts';

export const consignmentsFeature: DevFeature = {};
