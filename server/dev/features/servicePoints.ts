import {
  findServicePoint,
  saveServicePoints,
} from '../../src/modules/servicePoints/servicePoints.ts';
import { generatePoints } from '../servicePoints/generatePoints.ts';
import { MODA_LOCKER_ID, samplePoints } from '../servicePoints/samplePoints.ts';
import type { DevFeature } from './devFeature.ts';

const GENERATED_POINT_COUNT = Number(process.env.SERVICE_POINT_COUNT ?? 5000);

export const servicePointsFeature: DevFeature = {
  async seed({ database }) {
    if (await findServicePoint(database, MODA_LOCKER_ID)) return;
    const points = [...samplePoints, ...(await generatePoints(GENERATED_POINT_COUNT))];
    await database.transaction((transaction) => saveServicePoints(transaction, points));
  },
};
