import {
  addFlags,
  type CountedPunch,
  type Punch,
  type PunchVerdict,
  type TimeRange,
} from '@crewstamp/core';
import type { Database } from '../database';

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

export function insertPunch(
  database: Database,
  punch: StoredPunch,
  { number, hash }: { number: number; hash: Buffer },
): void {
  database.run(
    `INSERT INTO punches (id, company_id, user_id, device_id, type, method, reason, at, claimed_at,
       server_at, site_id, work_order_id, in_punch_id, lat, lng, accuracy_m, distance_m, radius_m,
       note, lead_id, lead_name, flags, receipt_number, receipt_hash)
     VALUES (@id, @companyId, @userId, @deviceId, @type, @method, @reason, @at, @claimedAt,
       @serverAt, @siteId, @workOrderId, @inPunchId, @lat, @lng, @accuracyM, @distanceM, @radiusM,
       @note, @leadId, @leadName, @flags, @number, @hash)`,
    { leadId: null, leadName: null, ...punch, flags: JSON.stringify(punch.flags), number, hash },
  );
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
