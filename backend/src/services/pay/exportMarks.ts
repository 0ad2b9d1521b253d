import { commitEach, commitEachPage, ROWS_PER_COMMIT } from '../../data/batches';
import { saveRecordsMarked, type ClosedBatch } from '../../data/pay/batches';
import { estimateEntryCount, selectUnchangedEntriesPage } from '../../data/pay/entries';
import { listRepaidExpenses, markExpenseRepaid } from '../../data/pay/ledger';
import { markEntriesExported } from '../../data/time/approvedTime';
import type { ServerContext } from '../context';
import { EARLIEST_DATE } from '../time/entries';
import { getPeriodEnd } from './pricing';

/** Sets what `batch` covers to `Exported`. No pay depends on that status, so this can be repeated. */
export async function markRecordsExported(
  { database }: ServerContext,
  batch: ClosedBatch,
  reportFraction?: (fraction: number) => void,
): Promise<void> {
  await commitEach(database, listRepaidExpenses(database, batch.id), ({ id }) =>
    markExpenseRepaid(database, id),
  );

  const filter = { ...batch, from: EARLIEST_DATE };
  const totalCount = Math.max(1, estimateEntryCount(database, filter, 'Approved'));
  let completedCount = 0;
  await commitEachPage(
    database,
    ROWS_PER_COMMIT,
    (query) => selectUnchangedEntriesPage(database, filter, query),
    (entries) => {
      const paidEntries = entries.filter(
        ({ userId, startAt }) => startAt < getPeriodEnd(batch, userId),
      );
      markEntriesExported(database, paidEntries);
      completedCount += entries.length;
      reportFraction?.(completedCount / totalCount);
    },
  );
  await database.commit(() => saveRecordsMarked(database, batch.id));
}
