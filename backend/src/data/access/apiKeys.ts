import type { Database } from '../database';
import { buildSearchText } from '../pagination';

export interface StoredApiKey {
  id: string;
  companyId: string;
  name: string;
  access: 'ReadOnly' | 'ReadWrite';
}

export function insertApiKey(
  database: Database,
  apiKey: StoredApiKey & { keyHash: string; keySuffix: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO api_keys (id, company_id, name, key_hash, key_suffix, access, created_at, search_text)
     VALUES (@id, @companyId, @name, @keyHash, @keySuffix, @access, @createdAt, @searchText)`,
    { ...apiKey, searchText: buildSearchText(apiKey.name) },
  );
}

export function findActiveApiKey(database: Database, keyHash: string): StoredApiKey | undefined {
  return database.getRow(
    `SELECT id, company_id AS companyId, name, access
     FROM api_keys WHERE key_hash = @keyHash AND revoked_at IS NULL`,
    { keyHash },
  );
}
