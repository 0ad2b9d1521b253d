import type { OfficeClient, OfficeSite, Person } from '@crewstamp/core/office';
import type { ColumnEncoders } from './encodedRows';
import { getClientSearchText } from './company/clients';
import type { Database } from './database';
import { getPersonSearchText } from './company/people';
import { getSiteSearchText } from './company/sites';
import { getLatestUpdatedAt } from './workOrders/workOrders';

/** Identifies the state of a company's records on which an import was planned. */
export interface RecordsVersion {
  /** Grows with every change to people, clients or sites. */
  directoryVersion: number;
  workOrdersUpdatedAt: string;
  lastWorkOrderRowId: number;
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

export const PERSON_ENCODERS: ColumnEncoders<Person> = {
  external_ref: (person) => person.externalRef,
  display_name: (person) => person.displayName,
  email: (person) => person.email,
  role: (person) => person.role,
  phone: (person) => person.phone,
  language: (person) => person.language,
  time_zone: (person) => person.timeZone,
  payroll_number: (person) => person.payrollNumber,
  firm: (person) => person.firm,
  active: (person) => person.active,
  search_text: getPersonSearchText,
};

export const CLIENT_ENCODERS: ColumnEncoders<OfficeClient> = {
  external_ref: (client) => client.externalRef,
  name: (client) => client.name,
  search_text: getClientSearchText,
};

/** Omits `deactivated_at`, which is the time of the commit and not of the plan. */
export const SITE_ENCODERS: ColumnEncoders<OfficeSite> = {
  external_ref: (site) => site.externalRef,
  client_id: (site) => site.clientId,
  name: (site) => site.name,
  address: (site) => site.address,
  lat: (site) => site.lat,
  lng: (site) => site.lng,
  radius_m: (site) => site.radiusM,
  site_token: (site) => site.siteToken,
  search_text: getSiteSearchText,
};

/** A null `deactivatedAt` makes the sites active. */
export function saveSitesDeactivatedAt(
  database: Database,
  siteIds: readonly string[],
  deactivatedAt: string | null,
): void {
  database.run(
    'UPDATE sites SET deactivated_at = @deactivatedAt WHERE id IN (SELECT value FROM json_each(@siteIds))',
    { siteIds: JSON.stringify(siteIds), deactivatedAt },
  );
}
