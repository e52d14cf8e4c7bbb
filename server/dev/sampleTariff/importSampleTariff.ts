import { fileURLToPath } from 'node:url';
import type { Dependencies } from '../../src/dependencies.ts';
import { importPricesCommand, importTariffCommand } from '../../src/modules/fees/commands.ts';

const resolveFile = (name: string) => fileURLToPath(new URL(name, import.meta.url));

/** Invented prices, loaded through the operator's own import commands. */
export async function importSampleTariff(dependencies: Dependencies): Promise<void> {
  await importTariffCommand.run(dependencies, resolveFile('zones.csv'), resolveFile('rates.csv'));
  await importPricesCommand.run(dependencies, resolveFile('prices.csv'));
}
