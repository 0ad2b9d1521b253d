import type { Client } from '@crewstamp/core';
import type { ListQuery, OfficeClient, Page } from '@crewstamp/core/office';
import { incrementSitesVersion } from './companies';
import type { Database } from './database';
import { buildSearchText, selectPage } from './pagination';

const CLIENT_COLUMNS = `
  id, company_id AS companyId, name, external_ref AS externalRef,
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

export function selectAllClients(database: Database, companyId: string): Client[] {
  return database.getRows(
    'SELECT id, company_id AS companyId, name FROM clients WHERE company_id = @companyId ORDER BY search_text',
    { companyId },
  );
}

export function selectClientsPage(
  database: Database,
  companyId: string,
  query: ListQuery,
): Page<OfficeClient> {
  return selectPage<OfficeClient>(
    database,
    query,
    {
      columns: CLIENT_COLUMNS,
      from: 'clients',
      where: ['company_id = @companyId'],
      parameters: { companyId },
      sortColumn: 'search_text',
      idColumn: 'id',
      searchColumn: 'search_text',
    },
    (row) => row,
  );
}

export function saveClient(database: Database, client: OfficeClient): void {
  database.run(
    `INSERT INTO clients (id, company_id, name, external_ref, search_text)
     VALUES (@id, @companyId, @name, @externalRef, @searchText)
     ON CONFLICT (id) DO UPDATE SET name = @name, external_ref = @externalRef, search_text = @searchText`,
    { ...client, searchText: buildSearchText(client.name, client.externalRef) },
  );
  incrementSitesVersion(database, client.companyId);
}
