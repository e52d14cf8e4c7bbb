import type { ServerModule } from '../serverModule.ts';
import { trackingRouter } from './routes.ts';

export const trackingModule: ServerModule = { routers: [trackingRouter] };
