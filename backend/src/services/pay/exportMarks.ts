import { DAY_MS } from '@crewstamp/core';
import { commitEachPage, ROWS_PER_COMMIT } from '../../data/batches';
import { saveRecordsMarked, type ClosedBatch } from '../../data/pay/batches';
import { selectUnchangedEntriesPage } from '../../data/pay/entries';
import { markExpensesRepaid, selectRepaidExpensesPage } from '../../data/pay/ledger';
import { markEntriesExported } from '../../data/time/approvedTime';
import type { ServerContext } from '../context';
import { EARLIEST_DATE } from '../time/entries';
import { getPeriodEnd } from './pricing';

/** The approximate share of the period that precedes `instant`, from 0 to 1. */
function getPeriodFraction({ from, to }: ClosedBatch, instant: string): number {
  const elapsedMs = Date.parse(instant) - Date.parse(from);
  const periodMs = Date.parse(to) + DAY_MS - Date.parse(from);
  return Math.min(Math.max(elapsedMs / periodMs, 0), 1);
}

/** Sets what `batch` covers to `Exported`. No pay depends on that status, so this can be repeated. */
export async function markRecordsExported(
  { database }: ServerContext,
  batch: ClosedBatch,
  reportFraction?: (fraction: number) => void,
): Promise<void> {
  await commitEachPage(
    database,
    ROWS_PER_COMMIT,
    (query) => selectRepaidExpensesPage(database, batch.id, query),
    (expenses) => markExpensesRepaid(database, expenses),
  );

  const filter = { ...batch, from: EARLIEST_DATE };
  await commitEachPage(
    database,
    ROWS_PER_COMMIT,
    (query) => selectUnchangedEntriesPage(database, filter, query),
    (entries) => {
      const paidEntries = entries.filter(
        ({ userId, startAt }) => startAt < getPeriodEnd(batch, userId),
      );
      markEntriesExported(database, paidEntries);
      if (entries[0]) reportFraction?.(getPeriodFraction(batch, entries[0].startAt));
    },
  );
  await database.commit(() => saveRecordsMarked(database, batch.id));
}
