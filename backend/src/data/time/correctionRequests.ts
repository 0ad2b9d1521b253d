import type { CorrectionRequest } from '@crewstamp/core';
import type { Database, WithIntegerBooleans } from '../database';

export interface StoredRequest extends CorrectionRequest {
  companyId: string;
  userId: string;
  handedOver: boolean;
  wasAbsent: boolean;
}

const REQUEST_COLUMNS = `
  id, entry_id AS entryId, site_id AS siteId, start_at AS startAt, end_at AS endAt, reason,
  requested_at AS requestedAt, status, answer, decided_by AS decidedBy, decided_at AS decidedAt,
  company_id AS companyId, user_id AS userId, handed_over AS handedOver, was_absent AS wasAbsent`;

type RequestRow = WithIntegerBooleans<StoredRequest>;

function toRequest(row: RequestRow): StoredRequest {
  return { ...row, handedOver: Boolean(row.handedOver), wasAbsent: Boolean(row.wasAbsent) };
}

export function findCorrectionRequest(database: Database, id: string): StoredRequest | undefined {
  const row = database.getRow<RequestRow>(
    `SELECT ${REQUEST_COLUMNS} FROM correction_requests WHERE id = @id`,
    { id },
  );
  return row && toRequest(row);
}

/** Lists the requests that are open, or were decided at or after `since`, oldest first. */
export function listCorrectionRequestsOfUser(
  database: Database,
  userId: string,
  since: string,
): CorrectionRequest[] {
  return database
    .getRows<RequestRow>(
      `SELECT ${REQUEST_COLUMNS} FROM correction_requests
     WHERE user_id = @userId AND (status = 'Open' OR decided_at >= @since) ORDER BY requested_at`,
      { userId, since },
    )
    .map(toRequest);
}

/** Lists the open requests whose `entryId` a late punch has replaced. */
export function listRequestsWithReplacedEntryId(
  database: Database,
  companyId: string,
): { userId: string; entryId: string }[] {
  return database.getRows(
    `SELECT user_id AS userId, entry_id AS entryId FROM correction_requests AS request
     WHERE company_id = @companyId AND status = 'Open' AND entry_id IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM time_entries WHERE time_entries.id = request.entry_id)`,
    { companyId },
  );
}

/** Only the decision of a stored request changes. */
export function saveCorrectionRequest(database: Database, request: StoredRequest): void {
  database.run(
    `INSERT INTO correction_requests (id, company_id, user_id, entry_id, site_id, start_at, end_at,
       reason, was_absent, handed_over, requested_at, status)
     VALUES (@id, @companyId, @userId, @entryId, @siteId, @startAt, @endAt,
       @reason, @wasAbsent, @handedOver, @requestedAt, @status)
     ON CONFLICT (id) DO UPDATE SET
       status = @status, answer = @answer, decided_by = @decidedBy, decided_at = @decidedAt`,
    { ...request, handedOver: Number(request.handedOver), wasAbsent: Number(request.wasAbsent) },
  );
}
