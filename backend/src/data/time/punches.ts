import {
  addFlags,
  type CountedPunch,
  type Punch,
  type PunchVerdict,
  type TimeRange,
} from '@crewstamp/core';
import type { Database } from '../database';
import { insertBoundRows } from '../boundRows';

export interface StoredPunch
  extends
    CountedPunch,
    Pick<Punch, 'lat' | 'lng' | 'accuracyM'>,
    Pick<PunchVerdict, 'distanceM' | 'radiusM'> {
  companyId: string;
  userId: string;
  /** Set when the crew's lead made the punch. `deviceId` and the position are then the lead's. */
  leadId?: string | null;
  deviceId: string | null;
  serverAt: string;
}

export function findPunchSummary(
  database: Database,
  id: string,
): Pick<StoredPunch, 'id' | 'userId' | 'at' | 'serverAt' | 'inPunchId'> | undefined {
  return database.getRow(
    `SELECT id, user_id AS userId, at, server_at AS serverAt, in_punch_id AS inPunchId
     FROM punches WHERE id = @id`,
    { id },
  );
}

export function insertPunches(
  database: Database,
  punches: readonly { punch: StoredPunch; receipt: { number: number; hash: Buffer } }[],
): void {
  const rows = punches.map(({ punch, receipt }) => ({
    id: punch.id,
    company_id: punch.companyId,
    user_id: punch.userId,
    device_id: punch.deviceId,
    type: punch.type,
    method: punch.method,
    reason: punch.reason,
    at: punch.at,
    claimed_at: punch.claimedAt,
    server_at: punch.serverAt,
    site_id: punch.siteId,
    work_order_id: punch.workOrderId,
    in_punch_id: punch.inPunchId,
    lat: punch.lat,
    lng: punch.lng,
    accuracy_m: punch.accuracyM,
    distance_m: punch.distanceM,
    radius_m: punch.radiusM,
    note: punch.note,
    lead_id: punch.leadId ?? null,
    lead_name: punch.leadName ?? null,
    flags: JSON.stringify(punch.flags),
    receipt_number: receipt.number,
    receipt_hash: receipt.hash,
  }));
  insertBoundRows(database, 'punches', rows);
}

/** Lists the times of the In `inPunchId` and of every Out that names it. */
export function listLinkedPunchTimes(
  database: Database,
  userId: string,
  inPunchId: string,
): string[] {
  return database
    .getRows<{ at: string }>(
      `SELECT at FROM punches WHERE id = @inPunchId AND user_id = @userId
       UNION ALL
       SELECT at FROM punches INDEXED BY punches_by_in
       WHERE in_punch_id = @inPunchId AND user_id = @userId`,
      { userId, inPunchId },
    )
    .map(({ at }) => at);
}

export function listPunchesInRange(
  database: Database,
  userId: string,
  range: TimeRange,
): CountedPunch[] {
  return database
    .getRows<Omit<CountedPunch, 'flags'> & { flags: string; isNoteHandedOver: number | null }>(
      `SELECT id, type, method, reason, at, claimed_at AS claimedAt, site_id AS siteId,
         work_order_id AS workOrderId, in_punch_id AS inPunchId, punches.note, flags,
         lead_name AS leadName, punch_notes.note AS editedNote, handed_over AS isNoteHandedOver
       FROM punches LEFT JOIN punch_notes ON punch_id = id
       WHERE user_id = @userId AND at BETWEEN @from AND @to`,
      { userId, ...range },
    )
    .map(({ flags, isNoteHandedOver, ...columns }) => ({
      flags: addFlags(JSON.parse(flags), { HandedOver: Boolean(isNoteHandedOver) }),
      ...columns,
    }));
}

export function savePunchNote(
  database: Database,
  punchId: string,
  note: string,
  isHandover: boolean,
): void {
  database.run(
    'REPLACE INTO punch_notes (punch_id, note, handed_over) VALUES (@punchId, @note, @handedOver)',
    { punchId, note, handedOver: Number(isHandover) },
  );
}
