import type { DevFeature } from './devFeature.ts';

export const trackingFeature: DevFeature = {};
