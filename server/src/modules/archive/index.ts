import type { ServerModule } from '../serverModule.ts';
import { archiveRouter } from './routes.ts';

export const archiveModule: ServerModule = { routers: [archiveRouter] };
