import type { Client } from '@crewstamp/core';
import type { ListQuery, OfficeClient, Page } from '@crewstamp/core/office';
import { incrementSitesVersion } from './companies';
import { buildIndexClause, CANDIDATE_ROW_IDS } from '../search/candidates';
import type { Database } from '../database';
import { buildSearchText, selectPage } from '../pagination';
import { findSearchCandidates } from '../search/searchIndex';

const CLIENT_COLUMNS = `
  id, company_id AS companyId, name, external_ref AS externalRef,
  hourly_rate_minor AS hourlyRateMinor,
  (SELECT count(*) FROM sites WHERE client_id = clients.id) AS siteCount`;

export function findClientBy(
  database: Database,
  companyId: string,
  column: 'id' | 'external_ref',
  value: string,
): OfficeClient | undefined {
  return database.getRow(
    `SELECT ${CLIENT_COLUMNS} FROM clients WHERE company_id = @companyId AND ${column} = @value`,
    { companyId, value },
  );
}

export function findClientName(
  database: Database,
  companyId: string,
  id: string,
): string | undefined {
  return database.getRow<Pick<Client, 'name'>>(
    'SELECT name FROM clients WHERE company_id = @companyId AND id = @id',
    { companyId, id },
  )?.name;
}

export function selectAllClients(database: Database, companyId: string): Client[] {
  return database.getRows(
    'SELECT id, company_id AS companyId, name FROM clients WHERE company_id = @companyId ORDER BY search_text',
    { companyId },
  );
}

export function selectAllOfficeClients(database: Database, companyId: string): OfficeClient[] {
  return database.getRows(`SELECT ${CLIENT_COLUMNS} FROM clients WHERE company_id = @companyId`, {
    companyId,
  });
}

export function selectClientsPage(
  database: Database,
  companyId: string,
  query: ListQuery,
): Page<OfficeClient> {
  const candidates = findSearchCandidates(database, 'clients', query.search);
  return selectPage<OfficeClient>(database, query, {
    columns: CLIENT_COLUMNS,
    from: `clients ${buildIndexClause(candidates)}`,
    where: ['company_id = @companyId', candidates && `rowid IN ${CANDIDATE_ROW_IDS}`],
    parameters: { companyId, candidates },
    sortColumn: 'search_text',
    idColumn: 'id',
    searchColumns: ['search_text'],
  });
}

export function getClientSearchText(client: OfficeClient): string {
  return buildSearchText(client.name, client.externalRef);
}

export function saveClient(database: Database, client: OfficeClient): void {
  database.run(
    `INSERT INTO clients (id, company_id, name, external_ref, hourly_rate_minor, search_text)
     VALUES (@id, @companyId, @name, @externalRef, @hourlyRateMinor, @searchText)
     ON CONFLICT (id) DO UPDATE SET name = @name, external_ref = @externalRef,
       hourly_rate_minor = @hourlyRateMinor, search_text = @searchText`,
    { ...client, searchText: getClientSearchText(client) },
  );
  incrementSitesVersion(database, client.companyId);
}
