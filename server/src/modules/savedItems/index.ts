import type { ServerModule } from '../serverModule.ts';

export const savedItemsModule: ServerModule = {};
