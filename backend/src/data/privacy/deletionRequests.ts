import type { DeletionRequest } from '@crewstamp/core';
import type { DeletionRequestsQuery, OfficeDeletionRequest, Page } from '@crewstamp/core/office';
import type { Database } from '../database';
import { hasRows } from '../hasRows';
import { selectPage } from '../pagination';

const DELETION_REQUEST_COLUMNS = 'id, user_id AS userId, requested_at AS requestedAt, status';

// With 'floor', a month after 31 January ends on the last day of February.
const DUE_AT = "strftime('%Y-%m-%dT%H:%M:%fZ', requested_at, '+1 month', 'floor')";
const RETENTION_END =
  "strftime('%Y-%m-%dT%H:%M:%fZ', completed_at, retention_years || ' years', 'floor')";
const OFFICE_COLUMNS = `request.id, user_id AS userId, display_name AS userName, status,
  requested_at AS requestedAt, ${DUE_AT} AS dueAt, completed_at AS completedAt,
  coalesce(purged_at, ${RETENTION_END}) AS retainedUntil`;
const OFFICE_TABLES = `deletion_requests AS request
  JOIN users ON users.id = user_id
  JOIN companies ON companies.id = request.company_id`;

/** Not scoped, because phones choose the ids and a collision must be seen. Callers check the owner. */
export function findDeletionRequest(database: Database, id: string): DeletionRequest | undefined {
  return database.getRow(
    `SELECT ${DELETION_REQUEST_COLUMNS} FROM deletion_requests WHERE id = @id`,
    { id },
  );
}

export function findOpenDeletionRequest(
  database: Database,
  userId: string,
): DeletionRequest | undefined {
  return database.getRow(
    `SELECT ${DELETION_REQUEST_COLUMNS} FROM deletion_requests WHERE user_id = @userId AND status = 'Open'`,
    { userId },
  );
}

export function insertDeletionRequest(
  database: Database,
  companyId: string,
  request: DeletionRequest,
): void {
  database.run(
    `INSERT INTO deletion_requests (id, company_id, user_id, requested_at, status)
     VALUES (@id, @companyId, @userId, @requestedAt, @status)`,
    { ...request, companyId },
  );
}

export function findLatestDeletionRequest(
  database: Database,
  userId: string,
): DeletionRequest | undefined {
  return database.getRow(
    `SELECT ${DELETION_REQUEST_COLUMNS} FROM deletion_requests
     WHERE user_id = @userId ORDER BY requested_at DESC LIMIT 1`,
    { userId },
  );
}

export function findOfficeDeletionRequest(
  database: Database,
  companyId: string,
  id: string,
): OfficeDeletionRequest | undefined {
  return database.getRow(
    `SELECT ${OFFICE_COLUMNS} FROM ${OFFICE_TABLES}
     WHERE request.company_id = @companyId AND request.id = @id`,
    { companyId, id },
  );
}

export function selectDeletionRequestsPage(
  database: Database,
  companyId: string,
  query: DeletionRequestsQuery,
): Page<OfficeDeletionRequest> {
  return selectPage<OfficeDeletionRequest>(database, query, {
    columns: OFFICE_COLUMNS,
    from: OFFICE_TABLES,
    where: [
      'request.company_id = @companyId',
      query.status && 'status = @status',
      query.userId && 'user_id = @userId',
    ],
    parameters: { ...query, companyId },
    sortColumn: 'requested_at',
    idColumn: 'request.id',
    defaultOrder: 'desc',
    searchColumns: ['users.search_text'],
  });
}

export function markDeletionRequestDone(database: Database, id: string, now: string): void {
  database.run("UPDATE deletion_requests SET status = 'Done', completed_at = @now WHERE id = @id", {
    id,
    now,
  });
}

/** Lists the people, of all companies, whose retention period has ended and whose records remain. */
export function listPeopleToPurge(
  database: Database,
  now: string,
): { companyId: string; userId: string }[] {
  return database.getRows(
    `SELECT request.company_id AS companyId, user_id AS userId FROM ${OFFICE_TABLES}
     WHERE purged_at IS NULL AND ${RETENTION_END} <= @now`,
    { now },
  );
}

export function markPersonPurged(database: Database, userId: string, now: string): void {
  database.run('UPDATE deletion_requests SET purged_at = @now WHERE user_id = @userId', {
    userId,
    now,
  });
}

/** True when a request of any company was completed or purged at or after `since`. */
export function hasErasureSince(database: Database, since: string): boolean {
  return hasRows(
    database,
    'SELECT 1 FROM deletion_requests WHERE coalesce(purged_at, completed_at) >= @since',
    { since },
  );
}
