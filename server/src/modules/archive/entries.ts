import { and, desc, eq, type SQL } from 'drizzle-orm';
import { getFirstRow, type Queryable, type Transaction } from '../../database/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import type { Language } from '../../i18n/language.ts';
import { lockMember } from '../auth/memberLock.ts';
import { shipmentRecordField, toShipment } from '../tracking/lookup.ts';
import { shipments } from '../tracking/tables.ts';
import { archiveProblems } from './problems.ts';
import { MAX_ARCHIVE_SIZE, type ArchiveEntry } from './schemas.ts';
import { archiveEntries } from './tables.ts';

type NewEntry = Omit<typeof archiveEntries.$inferInsert, 'id'>;

async function findEntries(
  database: Queryable,
  condition: SQL,
  language: Language,
): Promise<ArchiveEntry[]> {
  const rows = await database
    .select({ entry: archiveEntries, record: shipmentRecordField })
    .from(archiveEntries)
    .innerJoin(shipments, eq(shipments.trackingNo, archiveEntries.trackingNo))
    .where(condition)
    .orderBy(desc(archiveEntries.addedAt), archiveEntries.trackingNo);
  return rows.map(({ entry, record }) => ({
    id: entry.id,
    trackingNo: entry.trackingNo,
    label: entry.label,
    addedAt: entry.addedAt.toISOString(),
    lastStatus: record.status,
    shipment: toShipment(record, language),
  }));
}

function isOwnEntry(userId: string, entryId: string) {
  return and(eq(archiveEntries.userId, userId), eq(archiveEntries.id, entryId));
}

export function listEntries({ database }: Dependencies, userId: string, language: Language) {
  return findEntries(database, eq(archiveEntries.userId, userId), language);
}

/** Saves an existing shipment unless it is a duplicate or the archive is full. */
export async function insertArchiveEntry(
  transaction: Transaction,
  entry: NewEntry,
): Promise<{ id: string } | 'already_saved' | 'archive_full'> {
  // Locking the member serializes their additions, so the limit holds under concurrent requests.
  await lockMember(transaction, entry.userId);
  const savedEntries = await transaction
    .select({ trackingNo: archiveEntries.trackingNo })
    .from(archiveEntries)
    .where(eq(archiveEntries.userId, entry.userId));

  if (savedEntries.some(({ trackingNo }) => trackingNo === entry.trackingNo)) {
    return 'already_saved';
  }
  if (savedEntries.length >= MAX_ARCHIVE_SIZE) return 'archive_full';
  return getFirstRow(
    await transaction.insert(archiveEntries).values(entry).returning({ id: archiveEntries.id }),
  );
}

export function addEntry(
  { database, clock }: Dependencies,
  userId: string,
  input: { trackingNo: string; label?: string | null; addedAt?: Date },
  language: Language,
): Promise<ArchiveEntry> {
  const { trackingNo, label, addedAt = clock.now() } = input;
  return database.transaction(async (transaction) => {
    const shipmentCount = await transaction.$count(shipments, eq(shipments.trackingNo, trackingNo));
    if (shipmentCount === 0) throw new ApiError(archiveProblems.shipment_not_found);

    const entry = { userId, trackingNo, label: label || null, addedAt };
    const result = await insertArchiveEntry(transaction, entry);
    if (typeof result === 'string') {
      throw new ApiError(archiveProblems[result], { parameters: { limit: MAX_ARCHIVE_SIZE } });
    }
    return getFirstRow(await findEntries(transaction, eq(archiveEntries.id, result.id), language));
  });
}

export async function setEntryLabel(
  { database }: Dependencies,
  userId: string,
  entryId: string,
  label: string | null,
): Promise<void> {
  const { rowCount } = await database
    .update(archiveEntries)
    .set({ label: label || null })
    .where(isOwnEntry(userId, entryId));
  if (rowCount === 0) throw new ApiError(commonProblems.not_found);
}

export async function removeEntry(
  { database }: Dependencies,
  userId: string,
  entryId: string,
): Promise<void> {
  const { rowCount } = await database.delete(archiveEntries).where(isOwnEntry(userId, entryId));
  if (rowCount === 0) throw new ApiError(commonProblems.not_found);
}
