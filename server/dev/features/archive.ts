import type { DevFeature } from './devFeature.ts';

export const archiveFeature: DevFeature = {};
