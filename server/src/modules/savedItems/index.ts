import type { ServerModule } from '../serverModule.ts';
import { savedRecipientsRouter } from './recipientRoutes.ts';
import { savedTextsRouter } from './textRoutes.ts';

export const savedItemsModule: ServerModule = {
  routers: [savedTextsRouter, savedRecipientsRouter],
};
