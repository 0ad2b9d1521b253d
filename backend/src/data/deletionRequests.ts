import type { DeletionRequest } from '@crewstamp/core';
import type { Database } from './database';

const DELETION_REQUEST_COLUMNS = 'id, user_id AS userId, requested_at AS requestedAt, status';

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
