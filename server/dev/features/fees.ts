import type { DevFeature } from './devFeature.ts';

export const feesFeature: DevFeature = {};
