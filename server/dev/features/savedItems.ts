import type { DevFeature } from './devFeature.ts';

export const savedItemsFeature: DevFeature = {};
