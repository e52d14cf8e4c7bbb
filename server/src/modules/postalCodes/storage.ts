import { inArray, sql } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { compareTurkish, foldForSearch } from '../../i18n/turkishText.ts';
import type { PostalCode } from './schemas.ts';
import { postalCodeRevision, postalCodes } from './tables.ts';

function comparePostalCodes(left: PostalCode, right: PostalCode): number {
  return (
    compareTurkish(left.province, right.province) ||
    compareTurkish(left.district, right.district) ||
    compareTurkish(left.neighbourhood, right.neighbourhood)
  );
}

/** Replaces every province that `rows` mention, and keeps the others. */
export async function replacePostalCodes(database: Database, rows: PostalCode[]): Promise<void> {
  const provinces = [...new Set(rows.map((row) => row.province))];
  const records = rows
    .toSorted(comparePostalCodes)
    .map(({ province, district, neighbourhood, code }, sortIndex) => ({
      province,
      district,
      neighbourhood,
      code,
      sort_index: sortIndex,
      search_text: foldForSearch(`${neighbourhood} ${district} ${province}`),
    }));

  await database.transaction(async (transaction) => {
    // Blocks a concurrent import, but no reader.
    await transaction.execute(sql`lock table ${postalCodeRevision} in exclusive mode`);
    await transaction.delete(postalCodes).where(inArray(postalCodes.province, provinces));
    // One JSON parameter, because the national list exceeds the limit on parameters.
    await transaction.execute(sql`
      insert into ${postalCodes}
      select * from json_populate_recordset(null::${postalCodes}, ${JSON.stringify(records)})`);
    await transaction.delete(postalCodeRevision);
    await transaction.insert(postalCodeRevision).values({});
    // Until autovacuum runs, every search would scan the index's pending list.
    await transaction.execute(sql`select gin_clean_pending_list('postal_codes_trigram_index')`);
    await transaction.execute(sql`analyze ${postalCodes}`);
  });
}
