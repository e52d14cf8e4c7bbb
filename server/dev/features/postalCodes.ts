import type { DevFeature } from './devFeature.ts';

export const postalCodesFeature: DevFeature = {};
