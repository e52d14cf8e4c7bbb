import type { DevFeature } from './devFeature.ts';

export const shopFeature: DevFeature = {};
