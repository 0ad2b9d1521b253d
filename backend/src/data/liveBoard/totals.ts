import { addToInstant, MAX_ENTRY_DURATION_MS, type TimeRange } from '@crewstamp/core';
import {
  MAX_DECISION_COUNT,
  type DecisionCounts,
  type SetupProgress,
} from '@crewstamp/core/office';
import type { Database } from '../database';
import { hasRows } from '../hasRows';
import { HAS_NO_OPEN_REQUEST } from '../time/reviewItems';

export function selectDecisionCounts(
  database: Database,
  companyId: string,
  now: string,
  replacementEntryIds: readonly string[],
): DecisionCounts {
  const countRows = (table: string, condition = 'TRUE'): number =>
    database.getValue(
      `SELECT count(*) FROM (
         SELECT 1 FROM ${table} WHERE company_id = @companyId AND ${condition} LIMIT @limit)`,
      {
        companyId,
        limit: MAX_DECISION_COUNT,
        replacementEntryIds: JSON.stringify(replacementEntryIds),
        overdueBefore: addToInstant(now, -MAX_ENTRY_DURATION_MS),
      },
    );

  const flaggedCount = countRows(
    'time_entries',
    `status = 'NeedsReview' AND ${HAS_NO_OPEN_REQUEST}`,
  );
  // The IN condition is that of the partial index, which SQLite does not infer.
  const countOverdueEntries = (): number =>
    countRows(
      'time_entries INDEXED BY time_entries_unresolved',
      `status IN ('Open', 'NeedsReview') AND status = 'Open' AND start_at < @overdueBefore
     AND ${HAS_NO_OPEN_REQUEST}`,
    );
  // That count also reads every flagged entry, so it is skipped when those reach the limit.
  const overdueCount = flaggedCount < MAX_DECISION_COUNT ? countOverdueEntries() : 0;

  return {
    pendingDevices: countRows('devices', "status = 'Pending'"),
    entriesToReview: Math.min(flaggedCount + overdueCount, MAX_DECISION_COUNT),
    rejectedPunches: countRows('rejected_punches', 'dismiss_reason IS NULL'),
    correctionRequests: countRows('correction_requests', "status = 'Open'"),
    submittedExpenses: countRows('expenses', "status = 'Submitted'"),
    openDeletionRequests: countRows('deletion_requests', "status = 'Open'"),
  };
}

export function selectSetupProgress(database: Database, companyId: string): SetupProgress {
  const hasCompanyRows = (table: string, condition = 'TRUE'): boolean =>
    hasRows(database, `SELECT 1 FROM ${table} WHERE company_id = @companyId AND ${condition}`, {
      companyId,
    });

  return {
    hasWorkers: hasCompanyRows('users', "role <> 'Admin'"),
    hasSites: hasCompanyRows('sites'),
    hasDevices: hasCompanyRows('devices', "status = 'Registered'"),
    hasWorkOrders: hasCompanyRows('work_orders'),
    hasTimeEntries: hasCompanyRows('time_entries'),
  };
}

/**
 * Sums the entries that start in `range`, of the people whose time zone is `timeZone`. An open entry
 * counts up to `now`, unless its clock-out is overdue.
 */
export function sumWorkedMinutes(
  database: Database,
  companyId: string,
  { range, timeZone, now }: { range: TimeRange; timeZone: string; now: string },
): number {
  return database.getValue(
    `SELECT total(iif(
       end_at IS NULL AND start_at BETWEEN @overdueBefore AND @now,
       (unixepoch(@now) - unixepoch(start_at)) / 60,
       minutes))
     FROM time_entries AS entry INDEXED BY time_entries_by_start
     CROSS JOIN users ON users.id = user_id
     WHERE entry.company_id = @companyId AND start_at >= @from AND start_at < @to
       AND coalesce(time_zone, (SELECT time_zone FROM companies WHERE id = @companyId)) = @timeZone`,
    {
      ...range,
      companyId,
      timeZone,
      now,
      overdueBefore: addToInstant(now, -MAX_ENTRY_DURATION_MS),
    },
  );
}
