// An import commits on the main thread, where every millisecond delays punches. So a worker thread
// encodes the rows as one JSON array of arrays, and one statement per table writes them.
import type { OfficeClient, OfficeSite, Person } from '@crewstamp/core/office';
import { getClientSearchText } from './company/clients';
import { incrementSitesVersion } from './company/companies';
import type { Database } from './database';
import { getPersonSearchText } from './company/people';
import { getSiteSearchText } from './company/sites';
import {
  getLatestUpdatedAt,
  getWorkOrderSearchText,
  type StoredWorkOrder,
} from './workOrders/workOrders';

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

type ImportedWorkOrder = Omit<StoredWorkOrder, 'updatedAt'>;

const WORK_ORDER_ENCODERS = {
  id: (order) => order.id,
  external_ref: (order) => order.externalRef,
  site_id: (order) => order.siteId,
  assignee_id: (order) => order.assigneeId,
  title: (order) => order.title,
  description: (order) => order.description,
  contact_notes: (order) => order.contactNotes,
  start_at: (order) => order.startAt,
  end_at: (order) => order.endAt,
  status: (order) => order.status,
  started_at: (order) => order.startedAt,
  completed_at: (order) => order.completedAt,
  cancelled_at: (order) => order.cancelledAt,
  search_text: getWorkOrderSearchText,
} satisfies Record<string, (order: ImportedWorkOrder) => string | null>;

export type WorkOrderColumn = keyof typeof WORK_ORDER_ENCODERS;
const ENCODED_COLUMNS = Object.keys(WORK_ORDER_ENCODERS) as WorkOrderColumn[];

export function encodeWorkOrder(order: ImportedWorkOrder): unknown[] {
  return ENCODED_COLUMNS.map((column) => WORK_ORDER_ENCODERS[column](order));
}

/** Lists the columns in which at least one existing order changes. */
export function listChangedColumns(
  changes: readonly { before?: ImportedWorkOrder; after: ImportedWorkOrder }[],
): WorkOrderColumn[] {
  return ENCODED_COLUMNS.filter((column) => {
    const encodeColumn = WORK_ORDER_ENCODERS[column];
    return changes.some(
      ({ before, after }) => before && encodeColumn(before) !== encodeColumn(after),
    );
  });
}

/**
 * The row at index `n` gets `firstUpdatedAt` plus `n` milliseconds as its `updatedAt`. An update sets
 * only `changedColumns`, because SQLite rewrites the indexes of every column that it sets.
 */
export function upsertEncodedWorkOrders(
  database: Database,
  rows: EncodedRows,
  firstUpdatedAt: string,
  changedColumns: readonly WorkOrderColumn[],
): void {
  const values = ENCODED_COLUMNS.map((_, index) => `value ->> '$[${index}]'`);
  const assignments = [...changedColumns, 'updated_at'].map((name) => `${name} = excluded.${name}`);
  database.run(
    `INSERT INTO work_orders (company_id, ${ENCODED_COLUMNS.join()}, job_id, updated_at)
     SELECT @companyId, ${values.join()}, value ->> 0,
       strftime('%Y-%m-%dT%H:%M:%fZ', (@firstUpdatedAtMs + key) / 1000.0, 'unixepoch')
     FROM jsonb_each(@json) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    { ...rows, firstUpdatedAtMs: Date.parse(firstUpdatedAt) },
  );
}
