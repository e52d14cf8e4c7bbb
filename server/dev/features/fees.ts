import { hasTariff } from '../../src/modules/fees/tariff.ts';
import { importSampleTariff } from '../sampleTariff/importSampleTariff.ts';
import type { DevFeature } from './devFeature.ts';

export const feesFeature: DevFeature = {
  async seed(dependencies) {
    if (!(await hasTariff(dependencies.database))) await importSampleTariff(dependencies);
  },
};
