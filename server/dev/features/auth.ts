import type { DevFeature } from './devFeature.ts';

export const authFeature: DevFeature = {};
