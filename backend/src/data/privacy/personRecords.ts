// The parts of a person's export that no list of the back office provides.
import type { ListQuery, Page } from '@crewstamp/core/office';
import type { Database } from '../database';
import { selectPage } from '../pagination';

export function selectPunchesPage(
  database: Database,
  userId: string,
  query: ListQuery,
): Page<object> {
  return selectPage<{ flags: string }, object>(
    database,
    query,
    {
      columns: `id, type, method, reason, at, claimed_at AS claimedAt, server_at AS serverAt,
        device_id AS deviceId, site_id AS siteId, work_order_id AS workOrderId,
        in_punch_id AS inPunchId, lat, lng, accuracy_m AS accuracyM, distance_m AS distanceM,
        radius_m AS radiusM, note, flags`,
      from: 'punches',
      where: ['user_id = @userId'],
      parameters: { userId },
      sortColumn: 'at',
      idColumn: 'id',
    },
    (row) => ({ ...row, flags: JSON.parse(row.flags) }),
  );
}

export function listRejectionsOfUser(database: Database, userId: string): object[] {
  return database
    .getRows<{ punch: string }>(
      `SELECT punch, reject_reason AS rejectReason, dismiss_reason AS dismissReason
       FROM rejected_punches WHERE user_id = @userId ORDER BY server_at`,
      { userId },
    )
    .map(({ punch, ...reasons }) => ({ ...JSON.parse(punch), ...reasons }));
}

export function listDevicesOfUser(database: Database, userId: string): object[] {
  return database.getRows(
    `SELECT id, code, name, status, registered_at AS registeredAt FROM devices
     WHERE last_user_id = @userId OR id IN (SELECT device_id FROM sessions WHERE user_id = @userId)`,
    { userId },
  );
}

export function listPhotosOfUser(
  database: Database,
  userId: string,
): { directory: string; id: string; sha256: string }[] {
  return database.getRows(
    `SELECT 'receipts/' || expense_id AS directory, photo.id, sha256
     FROM expenses CROSS JOIN receipt_photos AS photo ON expense_id = expenses.id
     WHERE user_id = @userId AND sha256 IS NOT NULL
     UNION ALL
     SELECT 'sign-offs/' || sign_off_id, photo.id, sha256
     FROM sign_offs CROSS JOIN sign_off_photos AS photo ON sign_off_id = sign_offs.id
     WHERE user_id = @userId AND sha256 IS NOT NULL`,
    { userId },
  );
}

export function listCorrectionHistory(database: Database, userId: string): object[] {
  return database
    .getRows<{ before: string; after: string }>(
      `SELECT id, entry_id AS entryId, kind, times_before AS before, times_after AS after, reason,
         actor_name AS actorName, at
       FROM corrections WHERE user_id = @userId ORDER BY sequence`,
      { userId },
    )
    .map((row) => ({ ...row, before: JSON.parse(row.before), after: JSON.parse(row.after) }));
}

export function listCorrectionRequestHistory(database: Database, userId: string): object[] {
  return database.getRows(
    `SELECT id, entry_id AS entryId, site_id AS siteId, start_at AS startAt, end_at AS endAt, reason,
       was_absent AS wasAbsent, requested_at AS requestedAt, status, answer, decided_at AS decidedAt
     FROM correction_requests WHERE user_id = @userId ORDER BY requested_at`,
    { userId },
  );
}
