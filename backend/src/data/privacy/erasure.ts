import type { AuditSubjectType } from '@crewstamp/core/office';
import { buildBatchClause } from '../batches';
import type { Database } from '../database';

/** Erases one batch of a person's rows, and returns its row count. Repeating a step is harmless. */
type ErasureStep = (database: Database, userId: string) => number;

function defineDeletion(table: string, condition = 'user_id = @userId'): ErasureStep {
  const sql = `DELETE FROM ${table} ${buildBatchClause(table, condition)}`;
  return (database, userId) => database.run(sql, { userId });
}

/** `condition` must be false for a row after `assignments`, or the step never ends. */
function defineRedaction(table: string, assignments: string, condition: string): ErasureStep {
  const sql = `UPDATE ${table} SET ${assignments} ${buildBatchClause(table, condition)}`;
  return (database, userId) => database.run(sql, { userId });
}

/** Returns a condition: `column` holds the id of one of the person's rows in `table`. */
function buildOwnerCondition(column: string, table: string): string {
  return `${column} IN (SELECT id FROM ${table} WHERE user_id = @userId)`;
}

/** Matches `subjectType` too, because phones choose their ids and can repeat another record's. */
function defineAuditDeletion(subjectType: AuditSubjectType, table: string): ErasureStep {
  return defineDeletion(
    'audit_events',
    `subject_type = '${subjectType}' AND ${buildOwnerCondition('subject_id', table)}`,
  );
}

/** Run in this order when a deletion request is completed. */
export const ERASURE_STEPS: readonly ErasureStep[] = [
  // A crew punch holds the position and device of its lead.
  defineRedaction(
    'punches',
    'lat = NULL, lng = NULL, accuracy_m = NULL, device_id = NULL',
    '(user_id = @userId OR lead_id = @userId) AND coalesce(lat, lng, accuracy_m, device_id) IS NOT NULL',
  ),
  defineRedaction(
    'rejected_punches',
    "punch = json_replace(punch, '$.lat', NULL, '$.lng', NULL, '$.accuracyM', NULL, '$.deviceId', NULL)",
    "@userId IN (user_id, punch ->> 'leadId') AND coalesce(punch ->> 'lat', punch ->> 'deviceId') IS NOT NULL",
  ),
  defineRedaction(
    'audit_events',
    "changes = json_remove(changes, '$.email', '$.phone')",
    "subject_id = @userId AND coalesce(changes -> 'email', changes -> 'phone') IS NOT NULL",
  ),
  // A device's name usually names its holder.
  defineRedaction(
    'audit_events',
    "changes = json_remove(changes, '$.name')",
    "subject_id IN (SELECT id FROM devices WHERE last_user_id = @userId) AND changes -> 'name' IS NOT NULL",
  ),
  defineRedaction(
    'devices',
    'last_user_id = NULL, name = NULL, search_text = lower(code)',
    'last_user_id = @userId',
  ),
  // A session that can hand over stays, because its phone can hold hours that were never sent.
  defineDeletion('sessions', 'user_id = @userId AND NOT can_hand_over'),
  // A pending payload is still owed to the company, and holds no position or contact details.
  defineDeletion('webhook_deliveries', "user_id = @userId AND status <> 'Pending'"),
];

/** Run in this order when the retention period ends. A row precedes the rows that it refers to. */
export const PURGE_STEPS: readonly ErasureStep[] = [
  // The next download writes each file again, from the remaining lines.
  defineDeletion(
    'payroll_files',
    'batch_id IN (SELECT batch_id FROM payroll_lines WHERE user_id = @userId)',
  ),
  defineDeletion('payroll_lines'),
  defineDeletion('travel_marks'),
  defineDeletion('past_roles'),
  defineDeletion('payroll_changes'),

  defineAuditDeletion('Punch', 'punches'),
  // A merged entry is gone, but it had the id of a punch. An added entry has no punch.
  defineAuditDeletion('TimeEntry', 'punches'),
  defineAuditDeletion('TimeEntry', 'time_entries'),
  defineAuditDeletion('CorrectionRequest', 'correction_requests'),
  defineDeletion('correction_requests'),
  defineDeletion('corrections'),
  defineDeletion('approved_time'),
  defineDeletion('billing_queue'),
  // A statement keeps its charges, which name nobody.
  defineDeletion('statement_entries'),
  defineDeletion('time_entries'),
  defineDeletion('punch_notes', buildOwnerCondition('punch_id', 'punches')),
  // `erasePunches` deletes the punches after these steps, and keeps their receipts.
  defineDeletion('rejected_punches'),

  defineAuditDeletion('Expense', 'expenses'),
  defineDeletion('receipt_photos', buildOwnerCondition('expense_id', 'expenses')),
  defineDeletion('expenses'),

  defineDeletion('sign_off_photos', buildOwnerCondition('sign_off_id', 'sign_offs')),
  defineDeletion('sign_offs'),

  // An order stays, and so does its history, without the name of this assignee.
  ...['before', 'after'].map((side) =>
    defineRedaction(
      'audit_events',
      `changes = json_replace(changes, '$.assigneeId.${side}', NULL, '$.assigneeName.${side}', NULL)`,
      `changes ->> '$.assigneeId.${side}' = @userId AND subject_id IN (
         SELECT id FROM work_orders WHERE assignee_id = @userId
         UNION ALL SELECT work_order_id FROM work_order_removals WHERE user_id = @userId)`,
    ),
  ),

  defineDeletion('webhook_deliveries'),
  defineAuditDeletion('DeletionRequest', 'deletion_requests'),
  defineDeletion('audit_events', 'subject_id = @userId'),
  defineRedaction(
    'audit_events',
    "actor_id = NULL, actor_name = '', search_text = lower(subject_name)",
    'actor_id = @userId',
  ),
];

/** Deletes the remaining sessions of the people who were erased before `cutoff`. */
export function deleteSessionsOfErasedPeople(database: Database, cutoff: string): void {
  database.run(
    `DELETE FROM sessions
     WHERE user_id IN (SELECT user_id FROM deletion_requests WHERE completed_at < @cutoff)`,
    { cutoff },
  );
}

export function deletePasswordHash(database: Database, userId: string): void {
  database.run('UPDATE users SET password_hash = NULL WHERE id = @userId', { userId });
}
