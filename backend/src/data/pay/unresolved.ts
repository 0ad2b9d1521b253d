import type { UnresolvedType } from '@crewstamp/core/office';
import type { Database } from '../database';
import { TIME_ZONE } from '../time/officeEntries';
import type { RangesByTimeZone } from './payees';

const PERIOD_END = `@ranges -> ${TIME_ZONE} ->> 'to'`;

/** Each table is joined to its person as `record`. */
const SOURCES: Record<UnresolvedType, { table: string; userColumn?: string; condition: string }> = {
  OpenEntries: {
    table: 'time_entries',
    condition: `status IN ('Open', 'NeedsReview') AND end_at IS NULL AND start_at < ${PERIOD_END}`,
  },
  EntriesToReview: {
    table: 'time_entries',
    condition: `status IN ('Open', 'NeedsReview') AND end_at IS NOT NULL AND start_at < ${PERIOD_END}`,
  },
  CorrectionRequests: {
    table: 'correction_requests',
    condition: `status = 'Open' AND start_at < ${PERIOD_END}`,
  },
  RejectedPunches: {
    table: 'rejected_punches',
    condition: `dismiss_reason IS NULL AND coalesce(punch ->> 'at', server_at) < ${PERIOD_END}`,
  },
  UnapprovedEntries: {
    table: 'time_entries',
    // The first term lets the planner use the partial index.
    condition: `status IN ('Closed', 'Approved') AND status = 'Closed' AND start_at < ${PERIOD_END}`,
  },
  UndecidedExpenses: {
    table: 'expenses',
    condition: "status = 'Submitted' AND paid_by = 'Worker' AND date <= @to",
  },
  UnsyncedPhones: {
    table: 'devices',
    userColumn: 'last_user_id',
    condition: `status = 'Registered' AND users.active
      AND last_sync_at < ${PERIOD_END} AND ${PERIOD_END} <= @now`,
  },
};

/** Counts each person's unresolved records up to the end of the date `to`. */
export function countUnresolvedByPerson(
  database: Database,
  type: UnresolvedType,
  filter: { companyId: string; to: string; now: string; ranges: RangesByTimeZone },
): { displayName: string; count: number }[] {
  const { table, userColumn = 'user_id', condition } = SOURCES[type];
  return database.getRows(
    `SELECT display_name AS displayName, count(*) AS count
     FROM ${table} AS record
     CROSS JOIN users ON users.id = record.${userColumn}
     CROSS JOIN companies ON companies.id = record.company_id
     WHERE record.company_id = @companyId AND ${condition}
     GROUP BY users.id ORDER BY users.search_text`,
    { ...filter, ranges: JSON.stringify(filter.ranges) },
  );
}
