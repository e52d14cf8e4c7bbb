import type { DevFeature } from './devFeature.ts';

export const paymentsFeature: DevFeature = {};
