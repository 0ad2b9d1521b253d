import type { CrewMember } from '@crewstamp/core';
import type { Database, WithIntegerBooleans } from './database';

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

/** Lists the other orders of each job of the user that ends after `endsAfter`. */
export function listCrewOrderIds(database: Database, userId: string, endsAfter: string): string[] {
  return database
    .getRows<{ id: string }>(
      `SELECT other.id FROM work_orders AS own JOIN work_orders AS other USING (job_id)
       WHERE own.assignee_id = @userId AND own.end_at > @endsAfter AND other.id <> own.id`,
      { userId, endsAfter },
    )
    .map(({ id }) => id);
}

export function saveOrderUpdatedAt(database: Database, id: string, updatedAt: string): void {
  database.run('UPDATE work_orders SET updated_at = @updatedAt WHERE id = @id', { id, updatedAt });
}
