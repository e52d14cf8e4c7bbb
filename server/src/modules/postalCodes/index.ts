import type { ServerModule } from '../serverModule.ts';
import { importPostalCodesCommand } from './commands.ts';
import { loadNationalList } from './nationalList.ts';
import { postalCodesRouter } from './routes.ts';

export const postalCodesModule: ServerModule = {
  routers: [postalCodesRouter],
  commands: [importPostalCodesCommand],
  loadReferenceData: loadNationalList,
};
