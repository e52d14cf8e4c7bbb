import type { ServerModule } from '../serverModule.ts';

export const legalModule: ServerModule = {};
