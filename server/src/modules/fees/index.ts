import type { ServerModule } from '../serverModule.ts';
import { importHolidaysCommand, importPricesCommand, importTariffCommand } from './commands.ts';
import { loadPublicHolidays } from './holidays.ts';
import { feesRouter } from './routes.ts';

export const feesModule: ServerModule = {
  routers: [feesRouter],
  commands: [importTariffCommand, importPricesCommand, importHolidaysCommand],
  loadReferenceData: loadPublicHolidays,
};
