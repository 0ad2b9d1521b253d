import type { EntryStatus, EntryWithExtent, TimeRange } from '@crewstamp/core';
import type { Database } from '../database';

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

export function saveEntry(database: Database, companyId: string, entry: StoredEntry): void {
  database.run(
    `INSERT INTO time_entries (id, company_id, user_id, in_punch_id, out_punch_id, start_at, end_at,
       minutes, site_id, out_site_id, work_order_id, in_method, out_method, in_reason, out_reason,
       note, flags, correction, status, extent_from, extent_to, in_lead_name, out_lead_name)
     VALUES (@id, @companyId, @userId, @inPunchId, @outPunchId, @startAt, @endAt,
       @minutes, @siteId, @outSiteId, @workOrderId, @inMethod, @outMethod, @inReason, @outReason,
       @note, @flags, @correction, @status, @from, @to, @inLeadName, @outLeadName)
     ON CONFLICT (id) DO UPDATE SET
       start_at = @startAt, site_id = @siteId, work_order_id = @workOrderId, correction = @correction,
       out_punch_id = @outPunchId, end_at = @endAt, minutes = @minutes, out_site_id = @outSiteId,
       out_method = @outMethod, out_reason = @outReason, note = @note, flags = @flags,
       status = @status, extent_from = @from, extent_to = @to, out_lead_name = @outLeadName`,
    { companyId, ...entry, ...entry.extent, flags: JSON.stringify(entry.flags) },
  );
}

export function deleteEntry(database: Database, id: string): void {
  database.run('DELETE FROM time_entries WHERE id = @id', { id });
}
