import type { ServerModule } from '../serverModule.ts';

export const archiveModule: ServerModule = {};
