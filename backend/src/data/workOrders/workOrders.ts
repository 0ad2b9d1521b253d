import type { TimeRange, WorkOrder } from '@crewstamp/core';
import type { Database } from '../database';
import { hasRows } from '../hasRows';
import { buildSearchText } from '../pagination';

export interface StoredWorkOrder extends WorkOrder {
  companyId: string;
  jobId: string;
  hourlyRateMinor: number | null;
  startedAt: string | null;
  completedAt: string | null;
}

export const WORK_ORDER_COLUMNS = `
  work_orders.id, work_orders.company_id AS companyId, work_orders.external_ref AS externalRef,
  site_id AS siteId, client_id AS clientId, assignee_id AS assigneeId, title, description,
  contact_notes AS contactNotes, start_at AS startAt, end_at AS endAt, status,
  started_at AS startedAt, completed_at AS completedAt, cancelled_at AS cancelledAt,
  updated_at AS updatedAt, job_id AS jobId, work_orders.hourly_rate_minor AS hourlyRateMinor, contact_phone AS contactPhone, checklist`;
export const WORK_ORDER_TABLES = 'work_orders JOIN sites ON sites.id = site_id';

export function findWorkOrderBy(
  database: Database,
  companyId: string,
  column: 'id' | 'external_ref',
  value: string,
): StoredWorkOrder | undefined {
  return database.getRow(
    `SELECT ${WORK_ORDER_COLUMNS} FROM ${WORK_ORDER_TABLES}
     WHERE work_orders.company_id = @companyId AND work_orders.${column} = @value`,
    { companyId, value },
  );
}

export function listWorkOrdersStartingAt(
  database: Database,
  assigneeId: string,
  startAt: string,
): StoredWorkOrder[] {
  return database.getRows(
    `SELECT ${WORK_ORDER_COLUMNS} FROM ${WORK_ORDER_TABLES}
     WHERE assignee_id = @assigneeId AND start_at = @startAt`,
    { assigneeId, startAt },
  );
}

/** Lists the user's orders at the site that overlap `range` and are not cancelled. */
export function listPlannedOrderIds(
  database: Database,
  { userId, siteId }: { userId: string; siteId: string },
  range: TimeRange,
): string[] {
  return database
    .getRows<{ id: string }>(
      `SELECT id FROM work_orders INDEXED BY work_orders_by_assignee_and_start
       WHERE assignee_id = @userId AND site_id = @siteId AND status <> 'Cancelled'
         AND start_at < @to AND end_at > @from`,
      { userId, siteId, ...range },
    )
    .map(({ id }) => id);
}

/** True when the order is assigned to the user, or was before it was given to someone else. */
export function wasEverAssigned(database: Database, userId: string, workOrderId: string): boolean {
  return hasRows(
    database,
    `SELECT 1 FROM work_orders WHERE id = @workOrderId AND assignee_id = @userId
     UNION ALL
     SELECT 1 FROM work_order_removals WHERE work_order_id = @workOrderId AND user_id = @userId`,
    { userId, workOrderId },
  );
}

/** Lists the user's orders that changed after `since` and end after `endsAfter`, by `updatedAt`. */
export function listChangedWorkOrders(
  database: Database,
  filter: { userId: string; since: string; endsAfter: string },
): StoredWorkOrder[] {
  return database.getRows(
    `SELECT ${WORK_ORDER_COLUMNS} FROM ${WORK_ORDER_TABLES}
     WHERE assignee_id = @userId AND updated_at > @since AND end_at >= @endsAfter
     ORDER BY updated_at`,
    filter,
  );
}

export function listSiteOrderIds(
  database: Database,
  siteIds: readonly string[],
  endsAfter: string,
): string[] {
  return database
    .getRows<{ id: string }>(
      `SELECT id FROM work_orders
       WHERE site_id IN (SELECT value FROM json_each(@siteIds)) AND end_at >= @endsAfter`,
      { siteIds: JSON.stringify(siteIds), endsAfter },
    )
    .map(({ id }) => id);
}

export function listWorkOrderRemovals(
  database: Database,
  userId: string,
  since: string,
): { id: string; removedAt: string }[] {
  return database.getRows(
    `SELECT id, removed_at AS removedAt
     FROM work_order_removals JOIN work_orders ON id = work_order_id
     WHERE user_id = @userId AND removed_at > @since AND assignee_id <> @userId`,
    { userId, since },
  );
}

export function saveWorkOrderRemoval(
  database: Database,
  removal: { userId: string; workOrderId: string; removedAt: string },
): void {
  database.run(
    'REPLACE INTO work_order_removals (user_id, work_order_id, removed_at) VALUES (@userId, @workOrderId, @removedAt)',
    removal,
  );
}

export function getLatestUpdatedAt(database: Database, companyId: string): string | null {
  return database.getValue(
    'SELECT max(updated_at) FROM work_orders WHERE company_id = @companyId',
    { companyId },
  );
}

export function getWorkOrderSearchText(order: Pick<WorkOrder, 'title' | 'externalRef'>): string {
  return buildSearchText(order.title, order.externalRef);
}

export function saveWorkOrder(database: Database, order: StoredWorkOrder): void {
  database.run(
    `INSERT INTO work_orders (id, company_id, external_ref, site_id, assignee_id, title, description,
       contact_notes, start_at, end_at, status, started_at, completed_at, cancelled_at, updated_at,
       search_text, job_id, hourly_rate_minor, contact_phone, checklist)
     VALUES (@id, @companyId, @externalRef, @siteId, @assigneeId, @title, @description,
       @contactNotes, @startAt, @endAt, @status, @startedAt, @completedAt, @cancelledAt, @updatedAt,
       @searchText, @jobId, @hourlyRateMinor, @contactPhone, @checklist)
     ON CONFLICT (id) DO UPDATE SET
       external_ref = @externalRef, site_id = @siteId, assignee_id = @assigneeId, title = @title,
       description = @description, contact_notes = @contactNotes, start_at = @startAt,
       end_at = @endAt, status = @status, started_at = @startedAt, completed_at = @completedAt,
       cancelled_at = @cancelledAt, updated_at = @updatedAt, search_text = @searchText,
       hourly_rate_minor = @hourlyRateMinor,
       contact_phone = @contactPhone, checklist = @checklist`,
    { contactPhone: null, checklist: '', ...order, searchText: getWorkOrderSearchText(order) },
  );
}
