import type { ApiKey, ListQuery, Page } from '@crewstamp/core/office';
import type { Database } from '../database';
import { buildSearchText, selectPage } from '../pagination';

export interface StoredApiKey extends ApiKey {
  companyId: string;
}

const API_KEY_COLUMNS = `id, company_id AS companyId, name, access, key_suffix AS keySuffix,
  created_at AS createdAt, last_used_at AS lastUsedAt, revoked_at AS revokedAt`;

export function insertApiKey(database: Database, apiKey: StoredApiKey & { keyHash: string }): void {
  database.run(
    `INSERT INTO api_keys (id, company_id, name, key_hash, key_suffix, access, created_at, search_text)
     VALUES (@id, @companyId, @name, @keyHash, @keySuffix, @access, @createdAt, @searchText)`,
    { ...apiKey, searchText: buildSearchText(apiKey.name) },
  );
}

export function findActiveApiKey(database: Database, keyHash: string): StoredApiKey | undefined {
  return database.getRow(
    `SELECT ${API_KEY_COLUMNS} FROM api_keys WHERE key_hash = @keyHash AND revoked_at IS NULL`,
    { keyHash },
  );
}

export function findApiKey(
  database: Database,
  companyId: string,
  id: string,
): StoredApiKey | undefined {
  return database.getRow(
    `SELECT ${API_KEY_COLUMNS} FROM api_keys WHERE company_id = @companyId AND id = @id`,
    { companyId, id },
  );
}

export function selectApiKeysPage(
  database: Database,
  companyId: string,
  query: ListQuery,
): Page<ApiKey> {
  return selectPage<ApiKey>(database, query, {
    columns: API_KEY_COLUMNS,
    from: 'api_keys',
    where: ['company_id = @companyId'],
    parameters: { companyId },
    sortColumn: 'created_at',
    idColumn: 'id',
    defaultOrder: 'desc',
    searchColumns: ['search_text'],
  });
}

export function saveApiKeyRevocation(database: Database, id: string, revokedAt: string): void {
  database.run('UPDATE api_keys SET revoked_at = @revokedAt WHERE id = @id', { id, revokedAt });
}

export function saveApiKeyUse(database: Database, id: string, usedAt: string): void {
  database.run('UPDATE api_keys SET last_used_at = @usedAt WHERE id = @id', { id, usedAt });
}
