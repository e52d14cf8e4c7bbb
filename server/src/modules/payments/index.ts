import type { ServerModule } from '../serverModule.ts';

export const paymentsModule: ServerModule = {};
