import type { ServerModule } from '../serverModule.ts';

export const lockersModule: ServerModule = {};
