// An import commits on the main thread, where every millisecond delays punches. So a worker thread
// encodes the rows as one JSON array of arrays, and one statement per table writes them.
import type { OfficeClient, OfficeSite, Person } from '@crewstamp/core/office';
import { getClientSearchText } from './clients';
import { incrementSitesVersion } from './companies';
import type { Database } from './database';
import { getPersonSearchText } from './people';
import { getSiteSearchText } from './sites';
import { getLatestUpdatedAt, getWorkOrderSearchText, type StoredWorkOrder } from './workOrders';

/** Identifies the state of a company's records on which an import was planned. */
export interface RecordsVersion {
  /** Grows with every change to people, clients or sites. */
  directoryVersion: number;
  workOrdersUpdatedAt: string;
  lastWorkOrderRowId: number;
}

export interface EncodedRows {
  companyId: string;
  /** Each row starts with the id and the externalRef. */
  json: string;
}

export function getRecordsVersion(database: Database, companyId: string): RecordsVersion {
  return {
    directoryVersion: database.getValue(
      'SELECT people_version + sites_version FROM companies WHERE id = @companyId',
      { companyId },
    ),
    workOrdersUpdatedAt: getLatestUpdatedAt(database, companyId) ?? '',
    lastWorkOrderRowId: database.getValue('SELECT coalesce(max(rowid), 0) FROM work_orders'),
  };
}

/**
 * True when, since `version`, an order was created, or one changed that shares an id or externalRef
 * with `rows`. Other orders change all day as crews start and complete them, and do not count.
 */
export function hasConflictingWorkOrders(
  database: Database,
  rows: EncodedRows,
  version: RecordsVersion,
): boolean {
  return Boolean(
    database.getValue(
      `SELECT EXISTS (
         SELECT 1 FROM work_orders
         WHERE company_id = @companyId AND updated_at > @workOrdersUpdatedAt
           AND (+rowid > @lastWorkOrderRowId
             OR id IN (SELECT value ->> 0 FROM jsonb_each(@json))
             OR external_ref IN (SELECT value ->> 1 FROM jsonb_each(@json))))`,
      { ...rows, ...version },
    ),
  );
}

export function encodePerson(person: Person): unknown[] {
  return [
    person.id,
    person.externalRef,
    person.displayName,
    person.email,
    person.role,
    person.phone,
    person.language,
    person.timeZone,
    person.payrollNumber,
    person.firm,
    person.active,
    getPersonSearchText(person),
  ];
}

export function upsertEncodedPeople(database: Database, rows: EncodedRows): void {
  database.run(
    `INSERT INTO users (company_id, id, external_ref, display_name, email, role, phone, language,
       time_zone, payroll_number, firm, active, search_text)
     SELECT @companyId, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
       value ->> 5, value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11
     FROM jsonb_each(@json) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       external_ref = excluded.external_ref, display_name = excluded.display_name,
       email = excluded.email, role = excluded.role, phone = excluded.phone,
       language = excluded.language, time_zone = excluded.time_zone,
       payroll_number = excluded.payroll_number, firm = excluded.firm, active = excluded.active,
       search_text = excluded.search_text`,
    rows,
  );
}

export function encodeClient(client: OfficeClient): unknown[] {
  return [client.id, client.externalRef, client.name, getClientSearchText(client)];
}

export function upsertEncodedClients(database: Database, rows: EncodedRows): void {
  database.run(
    `INSERT INTO clients (company_id, id, external_ref, name, search_text)
     SELECT @companyId, value ->> 0, value ->> 1, value ->> 2, value ->> 3
     FROM jsonb_each(@json) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       external_ref = excluded.external_ref, name = excluded.name,
       search_text = excluded.search_text`,
    rows,
  );
  incrementSitesVersion(database, rows.companyId);
}

export function encodeSite(site: OfficeSite): unknown[] {
  return [
    site.id,
    site.externalRef,
    site.clientId,
    site.name,
    site.address,
    site.lat,
    site.lng,
    site.radiusM,
    site.siteToken,
    getSiteSearchText(site),
    site.active,
  ];
}

/** `now` becomes the deactivation time of a site that turns inactive. */
export function upsertEncodedSites(database: Database, rows: EncodedRows, now: string): void {
  database.run(
    `INSERT INTO sites (company_id, id, external_ref, client_id, name, address, lat, lng, radius_m,
       site_token, search_text, deactivated_at)
     SELECT @companyId, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
       value ->> 5, value ->> 6, value ->> 7, value ->> 8, value ->> 9, iif(value ->> 10, NULL, @now)
     FROM jsonb_each(@json) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       external_ref = excluded.external_ref, client_id = excluded.client_id, name = excluded.name,
       address = excluded.address, lat = excluded.lat, lng = excluded.lng,
       radius_m = excluded.radius_m, search_text = excluded.search_text,
       deactivated_at = iif(excluded.deactivated_at IS NULL, NULL, coalesce(deactivated_at, @now))`,
    { ...rows, now },
  );
  incrementSitesVersion(database, rows.companyId);
}

export function encodeWorkOrder(order: Omit<StoredWorkOrder, 'updatedAt'>): unknown[] {
  return [
    order.id,
    order.externalRef,
    order.siteId,
    order.assigneeId,
    order.title,
    order.description,
    order.contactNotes,
    order.startAt,
    order.endAt,
    order.status,
    order.startedAt,
    order.completedAt,
    order.cancelledAt,
    getWorkOrderSearchText(order),
  ];
}

/** The row at index `n` gets `firstUpdatedAt` plus `n` milliseconds as its `updatedAt`. */
export function upsertEncodedWorkOrders(
  database: Database,
  rows: EncodedRows,
  firstUpdatedAt: string,
): void {
  database.run(
    `INSERT INTO work_orders (company_id, id, external_ref, site_id, assignee_id, title, description,
       contact_notes, start_at, end_at, status, started_at, completed_at, cancelled_at, search_text,
       job_id, updated_at)
     SELECT @companyId, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
       value ->> 5, value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11,
       value ->> 12, value ->> 13, value ->> 0,
       strftime('%Y-%m-%dT%H:%M:%fZ', (@firstUpdatedAtMs + key) / 1000.0, 'unixepoch')
     FROM jsonb_each(@json) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       external_ref = excluded.external_ref, site_id = excluded.site_id,
       assignee_id = excluded.assignee_id, title = excluded.title,
       description = excluded.description, contact_notes = excluded.contact_notes,
       start_at = excluded.start_at, end_at = excluded.end_at, status = excluded.status,
       started_at = excluded.started_at, completed_at = excluded.completed_at,
       cancelled_at = excluded.cancelled_at, search_text = excluded.search_text,
       updated_at = excluded.updated_at`,
    { ...rows, firstUpdatedAtMs: Date.parse(firstUpdatedAt) },
  );
}
