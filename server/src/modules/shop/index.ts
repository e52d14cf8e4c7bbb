import type { ServerModule } from '../serverModule.ts';

export const shopModule: ServerModule = {};
