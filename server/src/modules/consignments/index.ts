import type { ServerModule } from '../serverModule.ts';

export const consignmentsModule: ServerModule = {};
