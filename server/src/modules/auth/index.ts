import type { ServerModule } from '../serverModule.ts';
import { profileRouter } from './profileRoutes.ts';

export const authModule: ServerModule = { routers: [profileRouter] };
