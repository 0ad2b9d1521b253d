import type { TimeRange } from '@crewstamp/core';
import type { Database } from '../database';
import { hasRows } from '../hasRows';
import type { StoredEntry } from './entries';

const ENTRY_IDS = '(SELECT value FROM json_each(@entryIds))';

export function saveApprovedTime(
  database: Database,
  entry: StoredEntry & { companyId: string },
  approvedAt: string,
): void {
  database.run(
    `INSERT INTO approved_time (entry_id, company_id, user_id, start_at, end_at, minutes, site_id,
       out_site_id, work_order_id, out_reason, withdrawn, revision, approved_at)
     VALUES (@id, @companyId, @userId, @startAt, @endAt, @minutes, @siteId,
       @outSiteId, @workOrderId, @outReason, 0, 1, @approvedAt)
     ON CONFLICT (entry_id) DO UPDATE SET
       start_at = @startAt, end_at = @endAt, minutes = @minutes, site_id = @siteId,
       out_site_id = @outSiteId, work_order_id = @workOrderId, out_reason = @outReason,
       withdrawn = 0, revision = revision + 1, approved_at = @approvedAt`,
    { ...entry, approvedAt },
  );
}

export function withdrawApprovedTime(database: Database, entryIds: readonly string[]): void {
  database.run(
    `UPDATE approved_time SET withdrawn = 1, revision = revision + 1
     WHERE entry_id IN ${ENTRY_IDS} AND NOT withdrawn`,
    { entryIds: JSON.stringify(entryIds) },
  );
}

export function hasApprovedTime(database: Database, entryIds: readonly string[]): boolean {
  return hasRows(
    database,
    `SELECT 1 FROM approved_time WHERE entry_id IN ${ENTRY_IDS} AND NOT withdrawn`,
    { entryIds: JSON.stringify(entryIds) },
  );
}

export function overlapsApprovedTime(
  database: Database,
  userId: string,
  range: TimeRange,
  ignoredEntryIds: readonly string[],
): boolean {
  if (range.to <= range.from) return false;
  // Approved rows never overlap each other, so the one that starts last also ends last.
  const latestRow = database.getRow<{ endAt: string }>(
    `SELECT end_at AS endAt FROM approved_time
     WHERE user_id = @userId AND start_at < @to AND end_at > start_at AND NOT withdrawn
       AND entry_id NOT IN ${ENTRY_IDS}
     ORDER BY start_at DESC LIMIT 1`,
    { userId, to: range.to, entryIds: JSON.stringify(ignoredEntryIds) },
  );
  return latestRow !== undefined && latestRow.endAt > range.from;
}

/** Skips an entry that is no longer `Approved`, or whose approved time has left `revision`. */
export function markEntriesExported(
  database: Database,
  entries: readonly { entryId: string; revision: number }[],
): void {
  database.run(
    `UPDATE time_entries SET status = 'Exported'
     WHERE status = 'Approved' AND id IN (
       SELECT entry_id FROM json_each(@entries)
       CROSS JOIN approved_time ON entry_id = value ->> 'entryId'
       WHERE revision = value ->> 'revision' AND NOT withdrawn)`,
    { entries: JSON.stringify(entries) },
  );
}
