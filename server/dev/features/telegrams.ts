import type { DevFeature } from './devFeature.ts';

export const telegramsFeature: DevFeature = {};
