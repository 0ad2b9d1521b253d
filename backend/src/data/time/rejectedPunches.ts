import type { PunchRejectReason, RejectedPunch } from '@crewstamp/core';
import type { ListQuery, OfficeRejectedPunch, Page } from '@crewstamp/core/office';
import type { Database } from '../database';
import { selectPage } from '../pagination';
import { matchesNoName } from '../search/searchPlan';
import type { StoredPunch } from './punches';
import { TIME_ZONE } from './officeEntries';

/** A malformed punch keeps only the fields that were valid. */
export type PartialPunch = Partial<StoredPunch> &
  Pick<StoredPunch, 'id' | 'companyId' | 'userId' | 'serverAt'>;

export type StoredRejection =
  | { rejectReason: 'Malformed'; punch: PartialPunch }
  | { rejectReason: Exclude<PunchRejectReason, 'Malformed'>; punch: StoredPunch };

const REJECTED_PUNCH_COLUMNS = `
  rejected.id, punch ->> 'type' AS type, punch ->> 'method' AS method, punch ->> 'at' AS at,
  punch ->> 'siteId' AS siteId, punch ->> 'distanceM' AS distanceM, punch ->> 'radiusM' AS radiusM,
  punch ->> 'leadName' AS leadName, server_at AS serverAt, reject_reason AS rejectReason, dismiss_reason AS dismissReason`;

/** Keeps the first rejection of a punch that is sent again, and returns its `serverAt`. */
export function saveRejectedPunch(
  database: Database,
  punch: PartialPunch,
  rejectReason: PunchRejectReason,
): string {
  return database.getValue(
    `INSERT INTO rejected_punches (id, company_id, user_id, server_at, reject_reason, punch)
     VALUES (@id, @companyId, @userId, @serverAt, @rejectReason, @json)
     ON CONFLICT DO UPDATE SET server_at = server_at
     RETURNING server_at`,
    { ...punch, rejectReason, json: JSON.stringify(punch) },
  );
}

export function deleteRejectedPunch(database: Database, userId: string, id: string): void {
  database.run('DELETE FROM rejected_punches WHERE id = @id AND user_id = @userId', { id, userId });
}

export function saveDismissal(
  database: Database,
  { id, userId }: PartialPunch,
  reason: string,
): void {
  database.run(
    'UPDATE rejected_punches SET dismiss_reason = @reason WHERE id = @id AND user_id = @userId',
    { id, userId, reason },
  );
}

export function findRejection(
  database: Database,
  companyId: string,
  id: string,
): StoredRejection | undefined {
  const row = database.getRow<{ rejectReason: PunchRejectReason; punch: string }>(
    'SELECT reject_reason AS rejectReason, punch FROM rejected_punches WHERE id = @id AND company_id = @companyId',
    { companyId, id },
  );
  return row && { ...row, punch: JSON.parse(row.punch) };
}

export function listRejectedPunchesOfUser(
  database: Database,
  userId: string,
  since: string,
): RejectedPunch[] {
  return database.getRows(
    `SELECT ${REJECTED_PUNCH_COLUMNS} FROM rejected_punches AS rejected
     WHERE user_id = @userId AND server_at >= @since ORDER BY server_at`,
    { userId, since },
  );
}

export function selectRejectedPunchesPage(
  database: Database,
  companyId: string,
  query: ListQuery,
): Page<OfficeRejectedPunch> {
  if (matchesNoName(database, ['users', 'sites'], query.search))
    return { items: [], nextCursor: null };
  return selectPage<OfficeRejectedPunch>(database, query, {
    columns: `${REJECTED_PUNCH_COLUMNS}, user_id AS userId, display_name AS userName,
        sites.name AS siteName, ${TIME_ZONE} AS timeZone`,
    from: `rejected_punches AS rejected
        JOIN users ON users.id = user_id
        JOIN companies ON companies.id = rejected.company_id
        LEFT JOIN sites ON sites.id = punch ->> 'siteId'`,
    where: ['rejected.company_id = @companyId'],
    parameters: { companyId },
    sortColumn: 'server_at',
    idColumn: 'rejected.id',
    defaultOrder: 'desc',
    searchColumns: ['users.search_text', 'sites.search_text'],
  });
}
