import { getElapsedMs, MINUTE_MS } from '@crewstamp/core';
import type { ApiKey, CreatedApiKey, ListQuery, NewApiKey, Page } from '@crewstamp/core/office';
import {
  findApiKey,
  insertApiKey,
  saveApiKeyRevocation,
  saveApiKeyUse,
  selectApiKeysPage,
  type StoredApiKey,
} from '../../data/access/apiKeys';
import { recordAuditEvent } from '../audit';
import type { AdministratorCaller, OperatorCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { requireRecord } from '../errors';
import { createId, createSecret, hashSha256 } from '../identifiers';

export const API_KEY_PREFIX = 'csk_';

/** Returns the key, which is not stored and cannot be shown again. */
export function createApiKey(
  context: ServerContext,
  caller: AdministratorCaller | OperatorCaller,
  input: NewApiKey,
): Promise<CreatedApiKey> {
  const key = API_KEY_PREFIX + createSecret();
  const apiKey: StoredApiKey = {
    ...input,
    id: createId(),
    companyId: caller.companyId,
    keySuffix: key.slice(-4),
    createdAt: getNow(context),
    lastUsedAt: null,
    revokedAt: null,
  };
  return context.database.commit(() => {
    insertApiKey(context.database, { ...apiKey, keyHash: hashSha256(key) });
    recordAuditEvent(context, caller, {
      subject: { type: 'ApiKey', id: apiKey.id, name: input.name },
      after: input,
    });
    return { ...apiKey, key };
  });
}

export function listApiKeys(
  context: ServerContext,
  caller: AdministratorCaller,
  query: ListQuery,
): Page<ApiKey> {
  return selectApiKeysPage(context.database, caller.companyId, query);
}

/** Repeating a revocation changes nothing. */
export function revokeApiKey(
  context: ServerContext,
  caller: AdministratorCaller,
  id: string,
): Promise<ApiKey> {
  return context.database.commit(() => {
    const apiKey = requireRecord(findApiKey(context.database, caller.companyId, id));
    if (apiKey.revokedAt) return apiKey;
    const revokedAt = getNow(context);
    saveApiKeyRevocation(context.database, id, revokedAt);
    recordAuditEvent(context, caller, {
      subject: { type: 'ApiKey', id, name: apiKey.name },
      action: 'Revoked',
    });
    return { ...apiKey, revokedAt };
  });
}

/** Writes about once a minute for each key. The request does not wait for the commit. */
export function recordApiKeyUse(context: ServerContext, { id, lastUsedAt }: ApiKey): void {
  const now = getNow(context);
  if (lastUsedAt && getElapsedMs(lastUsedAt, now) < MINUTE_MS) return;
  context.database
    .commit(() => saveApiKeyUse(context.database, id, now))
    .catch((error: unknown) => context.logger.warn({ err: error }, 'saving lastUsedAt failed'));
}
