import type { EntryStatus, EntryWithExtent, TimeRange } from '@crewstamp/core';
import type { Database } from '../database';
import { insertBoundRows } from '../boundRows';

export interface StoredEntry extends EntryWithExtent {
  userId: string;
  status: EntryStatus;
}

export type EntryRow = Omit<StoredEntry, 'flags' | 'extent'> & {
  flags: string;
  extentFrom: string;
  extentTo: string;
};

export const ENTRY_COLUMNS = `
  entry.id, entry.user_id AS userId, in_punch_id AS inPunchId, out_punch_id AS outPunchId,
  entry.start_at AS startAt, entry.end_at AS endAt, minutes, entry.site_id AS siteId,
  out_site_id AS outSiteId, work_order_id AS workOrderId, in_method AS inMethod,
  out_method AS outMethod, in_reason AS inReason, out_reason AS outReason, note, flags,
  in_lead_name AS inLeadName, out_lead_name AS outLeadName,
  correction, entry.status, extent_from AS extentFrom, extent_to AS extentTo`;

export function toStoredEntry({ flags, extentFrom, extentTo, ...columns }: EntryRow): StoredEntry {
  return { flags: JSON.parse(flags), extent: { from: extentFrom, to: extentTo }, ...columns };
}

export function findEntry(database: Database, userId: string, id: string): StoredEntry | undefined {
  const row = database.getRow<EntryRow>(
    `SELECT ${ENTRY_COLUMNS} FROM time_entries AS entry WHERE id = @id AND user_id = @userId`,
    { userId, id },
  );
  return row && toStoredEntry(row);
}

export function listEntriesByExtent(
  database: Database,
  userId: string,
  range: TimeRange,
): StoredEntry[] {
  return database
    .getRows<EntryRow>(
      `SELECT ${ENTRY_COLUMNS} FROM time_entries AS entry
       WHERE user_id = @userId AND extent_to >= @from AND extent_from <= @to`,
      { userId, ...range },
    )
    .map(toStoredEntry);
}

export function listRecentAndOpenEntries(
  database: Database,
  owner: { companyId: string; userId: string },
  since: string,
): StoredEntry[] {
  return database
    .getRows<EntryRow>(
      `SELECT ${ENTRY_COLUMNS} FROM time_entries AS entry
       WHERE user_id = @userId AND extent_to >= @since
       UNION
       SELECT ${ENTRY_COLUMNS} FROM time_entries AS entry INDEXED BY time_entries_open
       WHERE company_id = @companyId AND user_id = @userId AND end_at IS NULL
       ORDER BY startAt`,
      { ...owner, since },
    )
    .map(toStoredEntry);
}

export function saveEntries(
  database: Database,
  companyId: string,
  entries: readonly StoredEntry[],
): void {
  const rows = entries.map((entry) => ({
    id: entry.id,
    company_id: companyId,
    user_id: entry.userId,
    in_punch_id: entry.inPunchId,
    out_punch_id: entry.outPunchId,
    start_at: entry.startAt,
    end_at: entry.endAt,
    minutes: entry.minutes,
    site_id: entry.siteId,
    out_site_id: entry.outSiteId,
    work_order_id: entry.workOrderId,
    in_method: entry.inMethod,
    out_method: entry.outMethod,
    in_reason: entry.inReason,
    out_reason: entry.outReason,
    note: entry.note,
    flags: JSON.stringify(entry.flags),
    correction: entry.correction,
    status: entry.status,
    extent_from: entry.extent.from,
    extent_to: entry.extent.to,
    in_lead_name: entry.inLeadName,
    out_lead_name: entry.outLeadName,
  }));
  insertBoundRows(
    database,
    'time_entries',
    rows,
    `ON CONFLICT (id) DO UPDATE SET start_at = excluded.start_at, site_id = excluded.site_id,
       work_order_id = excluded.work_order_id, correction = excluded.correction,
       out_punch_id = excluded.out_punch_id, end_at = excluded.end_at, minutes = excluded.minutes,
       out_site_id = excluded.out_site_id, out_method = excluded.out_method,
       out_reason = excluded.out_reason, note = excluded.note, flags = excluded.flags,
       status = excluded.status, extent_from = excluded.extent_from, extent_to = excluded.extent_to,
       out_lead_name = excluded.out_lead_name`,
  );
}

export function deleteEntry(database: Database, id: string): void {
  database.run('DELETE FROM time_entries WHERE id = @id', { id });
}
