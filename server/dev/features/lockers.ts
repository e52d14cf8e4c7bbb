import type { DevFeature } from './devFeature.ts';

export const lockersFeature: DevFeature = {};
