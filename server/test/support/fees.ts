import { importSampleTariff } from '../../dev/sampleTariff/importSampleTariff.ts';
import type { TestServer } from './testServer.ts';

/** Installs, or restores, the tariff and prices of `dev/sampleTariff`. */
export function installSampleTariffs({ dependencies }: TestServer): Promise<void> {
  return importSampleTariff(dependencies);
}
