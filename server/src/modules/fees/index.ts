import type { ServerModule } from '../serverModule.ts';

export const feesModule: ServerModule = {};
