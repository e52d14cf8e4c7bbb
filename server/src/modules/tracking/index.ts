import type { ServerModule } from '../serverModule.ts';
import { trackingOperatorRouter } from './operatorRoutes.ts';
import { trackingRouter } from './routes.ts';
import { sharedPageRouter } from './sharedPage.ts';

export const trackingModule: ServerModule = {
  routers: [trackingRouter, trackingOperatorRouter, sharedPageRouter],
  bodyLimits: { '/operator/shipments': 2 * 1024 * 1024 },
};
