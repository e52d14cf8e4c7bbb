import { addHours } from 'date-fns';
import type { Dependencies } from '../../dependencies.ts';
import { translateFieldMessages } from '../../http/errorHandler.ts';
import type { Language } from '../../i18n/language.ts';
import { describeIssues, type FieldMessages } from '../../i18n/validationMessages.ts';
import { recordShipments, type ShipmentReport } from './ingestion.ts';
import type { IngestionResult, ParsedReport } from './operatorSchemas.ts';

const MAX_CLOCK_SKEW_HOURS = 24;

const futureEventMessage = {
  en: `The time is more than ${MAX_CLOCK_SKEW_HOURS} hours in the future.`,
  tr: `Zaman ${MAX_CLOCK_SKEW_HOURS} saatten daha ileride.`,
};

type CheckedReport = { report: ShipmentReport } | { errors: FieldMessages };

/** An event from a scanner with a wrong clock would outrank every later event. */
function checkReport({ report, issues }: ParsedReport, latestTime: Date): CheckedReport {
  if (!report) return { errors: describeIssues(issues) };
  const index = report.events.findIndex((event) => event.time > latestTime);
  return index === -1 ? { report } : { errors: { [`events.${index}.time`]: futureEventMessage } };
}

/** Records the valid items in one transaction, and returns a result for every item, in order. */
export async function ingestBatch(
  { database, clock }: Dependencies,
  items: ParsedReport[],
  language: Language,
): Promise<IngestionResult[]> {
  const now = clock.now();
  const latestTime = addHours(now, MAX_CLOCK_SKEW_HOURS);
  const checkedItems = items.map((item) => checkReport(item, latestTime));
  const reports = checkedItems.flatMap((item) => ('report' in item ? [item.report] : []));
  const changedNumbers = await database.transaction((transaction) =>
    recordShipments(transaction, reports, now),
  );
  return checkedItems.map((item) =>
    'report' in item
      ? { outcome: changedNumbers.has(item.report.trackingNo) ? 'recorded' : 'unchanged' }
      : { outcome: 'rejected', errors: translateFieldMessages(item.errors, language) },
  );
}
