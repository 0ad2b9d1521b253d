import { SECOND_MS } from '@crewstamp/core';
import { findActiveApiKey } from '../../data/access/apiKeys';
import { findSessionState } from '../../data/access/sessions';
import type { AdministratorCaller, ApiKeyCaller, PhoneCaller } from '../callers';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { hashSha256 } from '../identifiers';
import { API_KEY_PREFIX, recordApiKeyUse } from './apiKeys';
import { verifyToken } from './tokens';

export type BearerCaller = PhoneCaller | AdministratorCaller | ApiKeyCaller;

function authenticateApiKey(context: ServerContext, key: string): ApiKeyCaller {
  const apiKey = findActiveApiKey(context.database, hashSha256(key));
  if (!apiKey) throw new ApiError('Unauthenticated');
  recordApiKeyUse(context, apiKey);
  const { id, companyId, name, access } = apiKey;
  return { type: 'ApiKey', id, companyId, name, isReadOnly: access === 'ReadOnly' };
}

function authenticateToken(
  context: ServerContext,
  token: string,
): PhoneCaller | AdministratorCaller {
  const claims = verifyToken(context, token);
  const session = claims && findSessionState(context.database, claims.sessionId);
  if (!claims || session?.companyId !== claims.companyId) throw new ApiError('Unauthenticated');

  const { sub: userId, companyId, deviceId, sessionId } = claims;
  const isSignedIn = session.signedIn && session.userIsActive;

  if (deviceId === null) {
    if (!isSignedIn || session.role !== 'Admin') throw new ApiError('Unauthenticated');
    return { type: 'Administrator', id: userId, name: session.displayName, companyId, sessionId };
  }

  const isHandover = claims.scope === 'handover';
  if (!isHandover && session.deviceStatus !== 'Registered') throw new ApiError('DeviceRevoked');
  const isValid = isHandover ? session.canHandOver : isSignedIn && session.role !== 'Admin';
  if (!isValid) throw new ApiError('Unauthenticated');
  return {
    type: 'Phone',
    companyId,
    userId,
    deviceId,
    sessionId,
    isHandover,
    token,
    tokenIssuedAtMs: claims.iat * SECOND_MS,
    lastSyncAt: session.lastSyncAt,
  };
}

/** Identifies the caller from the database's current state, so that every revocation acts at once. */
export function authenticateBearer(context: ServerContext, bearer: string): BearerCaller {
  return bearer.startsWith(API_KEY_PREFIX)
    ? authenticateApiKey(context, bearer)
    : authenticateToken(context, bearer);
}
