import type { ServerModule } from '../serverModule.ts';
import { importServicePointsCommand } from './csvImport.ts';
import { servicePointsRouter } from './routes.ts';

export const servicePointsModule: ServerModule = {
  routers: [servicePointsRouter],
  commands: [importServicePointsCommand],
};
