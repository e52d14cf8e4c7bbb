import type { ServerModule } from '../serverModule.ts';

export const telegramsModule: ServerModule = {};
