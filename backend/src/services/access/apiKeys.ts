import { insertApiKey, type StoredApiKey } from '../../data/access/apiKeys';
import { recordAuditEvent } from '../audit';
import type { AdministratorCaller, OperatorCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { createId, createSecret, hashSha256 } from '../identifiers';

export const API_KEY_PREFIX = 'csk_';

/** Returns the key, which is not stored and cannot be shown again. */
export function createApiKey(
  context: ServerContext,
  caller: AdministratorCaller | OperatorCaller,
  input: Pick<StoredApiKey, 'name' | 'access'>,
): Promise<{ id: string; key: string }> {
  const id = createId();
  const key = API_KEY_PREFIX + createSecret();
  return context.database.commit(() => {
    insertApiKey(context.database, {
      ...input,
      id,
      companyId: caller.companyId,
      keyHash: hashSha256(key),
      keySuffix: key.slice(-4),
      createdAt: getNow(context),
    });
    recordAuditEvent(context, caller, {
      subject: { type: 'ApiKey', id, name: input.name },
      after: input,
    });
    return { id, key };
  });
}
