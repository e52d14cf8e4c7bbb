import type { ServerModule } from '../serverModule.ts';
import { legalRouter } from './routes.ts';

export const legalModule: ServerModule = { routers: [legalRouter] };
