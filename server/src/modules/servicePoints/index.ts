import type { ServerModule } from '../serverModule.ts';

export const servicePointsModule: ServerModule = {};
