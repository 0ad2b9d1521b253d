import { addToInstant } from '@crewstamp/core';
import {
  buildEncodedTable,
  encodeRows,
  insertEncodedRows,
  updateEncodedRows,
  type ColumnEncoders,
  type ComputedColumns,
  type EncodedChanges,
  type EncodedRows,
} from '../encodedRows';
import type { Database } from '../database';
import { hasRows } from '../hasRows';
import type { RecordsVersion } from '../imports';
import { getWorkOrderSearchText, type StoredWorkOrder } from './workOrders';

export const WORK_ORDER_ENCODERS: ColumnEncoders<Omit<StoredWorkOrder, 'updatedAt'>> = {
  external_ref: (order) => order.externalRef,
  job_id: (order) => order.jobId,
  site_id: (order) => order.siteId,
  assignee_id: (order) => order.assigneeId,
  title: (order) => order.title,
  description: (order) => order.description,
  checklist: (order) => order.checklist ?? '',
  contact_notes: (order) => order.contactNotes,
  contact_phone: (order) => order.contactPhone ?? null,
  start_at: (order) => order.startAt,
  end_at: (order) => order.endAt,
  status: (order) => order.status,
  started_at: (order) => order.startedAt,
  completed_at: (order) => order.completedAt,
  cancelled_at: (order) => order.cancelledAt,
  search_text: getWorkOrderSearchText,
};

/** Counts up by one millisecond a row, because `updated_at` is unique within a company. */
const UPDATED_AT = `strftime('%Y-%m-%dT%H:%M:%fZ', (@firstUpdatedAtMs + row_index) / 1000.0, 'unixepoch')`;

function buildUpdatedAtColumn(firstUpdatedAt: string): ComputedColumns {
  return {
    expressions: { updated_at: UPDATED_AT },
    parameters: { firstUpdatedAtMs: Date.parse(firstUpdatedAt) },
  };
}

/**
 * True when, since `version`, an order was created, or one changed that shares an id or externalRef
 * with `changes`. Other orders change all day as crews start and complete them, and do not count.
 */
export function hasConflictingWorkOrders(
  database: Database,
  companyId: string,
  changes: EncodedChanges,
  version: RecordsVersion,
): boolean {
  const changedOrders = `work_orders WHERE company_id = @companyId AND updated_at > @workOrdersUpdatedAt`;
  const parameters = { ...version, companyId };
  if (
    hasRows(database, `SELECT 1 FROM ${changedOrders} AND +rowid > @lastWorkOrderRowId`, parameters)
  )
    return true;

  return [changes.created, changes.updated].some(({ columns, jsonb }) => {
    const keyColumns = columns.includes('external_ref') ? ['id', 'external_ref'] : ['id'];
    const conditions = keyColumns.map((key) => `${key} IN (SELECT ${key} FROM ${changedOrders})`);
    return hasRows(
      database,
      `SELECT 1 FROM ${buildEncodedTable(columns)} WHERE ${conditions.join(' OR ')}`,
      { ...parameters, jsonb },
    );
  });
}

/** Must run before the update, while the orders still have their previous assignees. */
function saveRemovals(database: Database, rows: EncodedRows, firstUpdatedAt: string): void {
  database.run(
    `INSERT INTO work_order_removals (user_id, work_order_id, removed_at)
     SELECT stored.assignee_id, stored.id, ${UPDATED_AT}
     FROM ${buildEncodedTable(rows.columns)} CROSS JOIN work_orders AS stored USING (id)
     WHERE stored.assignee_id <> encoded.assignee_id
     ON CONFLICT DO UPDATE SET removed_at = excluded.removed_at`,
    { jsonb: rows.jsonb, firstUpdatedAtMs: Date.parse(firstUpdatedAt) },
  );
}

/** The orders get consecutive values of `updatedAt`, from `firstUpdatedAt` on. */
export function saveWorkOrderChanges(
  database: Database,
  companyId: string,
  { created, updated }: EncodedChanges,
  firstUpdatedAt: string,
): void {
  if (updated.columns.includes('assignee_id')) saveRemovals(database, updated, firstUpdatedAt);
  updateEncodedRows(database, 'work_orders', updated, buildUpdatedAtColumn(firstUpdatedAt));
  const nextUpdatedAt = addToInstant(firstUpdatedAt, updated.rowCount);
  insertEncodedRows(
    database,
    'work_orders',
    companyId,
    created,
    buildUpdatedAtColumn(nextUpdatedAt),
  );
}

/** Changes nothing but `updatedAt`, as `saveWorkOrderChanges` does. */
export function touchWorkOrders(
  database: Database,
  ids: readonly string[],
  firstUpdatedAt: string,
): void {
  const rows = encodeRows(
    database,
    ids.map((id) => ({ id })),
  );
  updateEncodedRows(database, 'work_orders', rows, buildUpdatedAtColumn(firstUpdatedAt));
}
