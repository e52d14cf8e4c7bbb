import type { ServerModule } from '../serverModule.ts';

export const postalCodesModule: ServerModule = {};
