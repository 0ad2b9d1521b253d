import type { CleanApproval, CleanApprovalReply } from '@crewstamp/core/office';
import { commitEachPage } from '../../data/batches';
import type { Database } from '../../data/database';
import { estimateCleanEntryCount, selectCleanEntriesPage } from '../../data/pay/entries';
import type { OfficeCaller } from '../callers';
import type { ServerContext } from '../context';
import { trackProgress } from '../tasks/progress';
import { approveEntries } from '../time/approval';
import { listReplacementEntryIds } from '../time/correctionRequests';
import { EARLIEST_DATE, getRangesByTimeZone } from '../time/entries';

const APPROVALS_PER_COMMIT = 20;

/** Omits the entries that an open request names by an earlier id. */
function omitReportedEntries(
  database: Database,
  companyId: string,
  entries: readonly { id: string }[],
): { id: string }[] {
  const reportedIds = listReplacementEntryIds(database, companyId);
  return entries.filter(({ id }) => !reportedIds.includes(id));
}

export function approveCleanEntries(
  context: ServerContext,
  caller: OfficeCaller,
  { from = EARLIEST_DATE, to, userId }: CleanApproval,
  progressId?: string,
): Promise<CleanApprovalReply> {
  const { database } = context;
  const { companyId } = caller;
  const ranges = getRangesByTimeZone(database, companyId, { from, to });
  const filter = { companyId, from, to, userId, ranges };

  return trackProgress({ companyId, progressId }, async (reportProgress) => {
    const totalCount = progressId ? estimateCleanEntryCount(database, filter) : 0;
    let approvedCount = 0;
    await commitEachPage(
      database,
      APPROVALS_PER_COMMIT,
      (query) => selectCleanEntriesPage(database, filter, query),
      (entries) => {
        const cleanEntries = omitReportedEntries(database, companyId, entries);
        const results = approveEntries(context, caller, cleanEntries);
        approvedCount += results.filter(({ errorCode }) => errorCode === null).length;
        reportProgress(approvedCount, totalCount);
      },
    );
    return { approvedCount };
  });
}
