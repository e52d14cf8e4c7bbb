import { subHours } from 'date-fns';
import { archiveEntries } from '../../src/modules/archive/tables.ts';
import { MAIN_MEMBER } from '../seed/members.ts';
import type { DevFeature } from './devFeature.ts';

const sampleEntries = [
  { trackingNo: 'KP04821937465', label: 'Kışlık bot' },
  { trackingNo: 'KP07730018254', label: 'Kitaplar' },
  { trackingNo: 'RR473124829TR', label: 'Sözleşme' },
  { trackingNo: 'KP09000000022', label: 'Doğum günü hediyesi' },
  { trackingNo: 'CP123456785DE', label: null },
];

export const archiveFeature: DevFeature = {
  async seed({ database, clock }) {
    const entries = sampleEntries.map((entry, index) => ({
      ...entry,
      userId: MAIN_MEMBER.id,
      addedAt: subHours(clock.now(), index + 1),
    }));
    await database.insert(archiveEntries).values(entries).onConflictDoNothing();
  },
};
