import type { CrewMember, MemberPunch, TimeRange } from '@crewstamp/core';
import type { Database, WithIntegerBooleans } from '../database';
import { hasRows } from '../hasRows';

export function listCrewMembers(database: Database, jobId: string): CrewMember[] {
  return database
    .getRows<WithIntegerBooleans<CrewMember>>(
      `SELECT assignee_id AS userId, work_orders.id AS workOrderId, display_name AS name,
         EXISTS (SELECT 1 FROM job_leads
                 WHERE job_id = @jobId AND user_id = assignee_id AND replaced_at IS NULL) AS isLead
       FROM work_orders JOIN users ON users.id = assignee_id
       WHERE job_id = @jobId AND status <> 'Cancelled'
       ORDER BY users.search_text`,
      { jobId },
    )
    .map((row) => ({ ...row, isLead: Boolean(row.isLead) }));
}

/** A null `leadId` only replaces the current lead. */
export function saveJobLead(
  database: Database,
  change: { jobId: string; leadId: string | null; at: string },
): void {
  database.run(
    'UPDATE job_leads SET replaced_at = @at WHERE job_id = @jobId AND replaced_at IS NULL',
    change,
  );
  if (change.leadId !== null)
    database.run('REPLACE INTO job_leads (job_id, user_id) VALUES (@jobId, @leadId)', change);
}

/** Lists the other orders of each job of these users that ends after `endsAfter`. */
export function listCrewOrderIds(
  database: Database,
  userIds: readonly string[],
  endsAfter: string,
): string[] {
  return database
    .getRows<{ id: string }>(
      `SELECT DISTINCT other.id FROM work_orders AS own JOIN work_orders AS other USING (job_id)
       WHERE own.assignee_id IN (SELECT value FROM json_each(@userIds))
         AND own.end_at > @endsAfter AND other.id <> own.id`,
      { userIds: JSON.stringify(userIds), endsAfter },
    )
    .map(({ id }) => id);
}

/** Selects the orders that were the user's, and not cancelled, until `@at` or later. */
const WAS_ASSIGNED = `(cancelled_at IS NULL OR cancelled_at >= @at)
  AND (assignee_id = @userId OR EXISTS (
    SELECT 1 FROM work_order_removals AS removal
    WHERE removal.user_id = @userId AND work_order_id = work_orders.id AND removed_at >= @at))`;

export function wasAssignedAt(
  database: Database,
  filter: { userId: string; workOrderId: string; at: string },
): boolean {
  return hasRows(
    database,
    `SELECT 1 FROM work_orders WHERE id = @workOrderId AND ${WAS_ASSIGNED}`,
    filter,
  );
}

export function wasLeadAt(
  database: Database,
  filter: { userId: string; jobId: string; at: string },
): boolean {
  return hasRows(
    database,
    `SELECT 1 FROM job_leads JOIN work_orders USING (job_id)
     WHERE job_id = @jobId AND job_leads.user_id = @userId
       AND (replaced_at IS NULL OR replaced_at >= @at) AND ${WAS_ASSIGNED}`,
    filter,
  );
}

/** Covers the members' entries within `range`, and only those on jobs that `leadId` leads. */
export function listMemberPunches(
  database: Database,
  leadId: string,
  range: TimeRange,
): MemberPunch[] {
  // CROSS JOIN fixes the join order, so a person who leads nothing costs one index lookup.
  return database.getRows(
    `SELECT coalesce(out_punch_id, entry.id) AS id, entry.user_id AS memberId,
       work_order_id AS workOrderId, entry.site_id AS siteId,
       iif(entry.end_at IS NULL, 'In', 'Out') AS type,
       iif(entry.end_at IS NULL, in_reason, out_reason) AS reason,
       coalesce(entry.end_at, entry.start_at) AS at
     FROM job_leads
       CROSS JOIN work_orders AS own INDEXED BY work_orders_by_job ON own.job_id = job_leads.job_id
       CROSS JOIN work_orders AS other ON other.job_id = own.job_id AND other.id <> own.id
       CROSS JOIN time_entries AS entry INDEXED BY time_entries_by_user
         ON entry.user_id = other.assignee_id AND work_order_id = other.id
     WHERE job_leads.user_id = @leadId AND replaced_at IS NULL
       AND own.assignee_id = @leadId AND own.status <> 'Cancelled'
       AND own.end_at >= @from AND own.start_at <= @to
       AND extent_to >= @from AND entry.status <> 'Voided'
     ORDER BY entry.start_at`,
    { leadId, ...range },
  );
}
