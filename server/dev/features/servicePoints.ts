import type { DevFeature } from './devFeature.ts';

export const servicePointsFeature: DevFeature = {};
