import { createHmac } from 'node:crypto';
import { DAY_MS, SECOND_MS, type TokenClaims, type TokenScope } from '@crewstamp/core';
import jwt from 'jsonwebtoken';
import type { ServerContext } from '../context';

/** A hand-over token has no lifetime, because a phone can stay offline for any length of time. */
const TOKEN_LIFETIMES_MS: Partial<Record<TokenScope, number>> = {
  phone: 30 * DAY_MS,
  office: 7 * DAY_MS,
};

export interface TokenSubject {
  userId: string;
  companyId: string;
  deviceId: string | null;
  sessionId: string;
}

function getEpochSeconds(context: ServerContext): number {
  return Math.floor(context.getTime() / SECOND_MS);
}

export function signToken(
  context: ServerContext,
  scope: TokenScope,
  { userId, companyId, deviceId, sessionId }: TokenSubject,
): string {
  const claims: TokenClaims = {
    sub: userId,
    companyId,
    deviceId,
    sessionId,
    scope,
    iat: getEpochSeconds(context),
  };
  const lifetimeMs = TOKEN_LIFETIMES_MS[scope];
  if (lifetimeMs) claims.exp = claims.iat + lifetimeMs / SECOND_MS;
  return jwt.sign(claims, context.signingKey, { algorithm: 'HS256' });
}

/** Returns null for a token that is malformed, forged or expired. */
export function verifyToken(context: ServerContext, token: string): TokenClaims | null {
  try {
    return jwt.verify(token, context.signingKey, {
      algorithms: ['HS256'],
      clockTimestamp: getEpochSeconds(context),
    }) as TokenClaims;
  } catch {
    return null;
  }
}

/** A keyed hash. `purpose` keeps a value that is computed for one use from serving another. */
export function computeMac(context: ServerContext, purpose: string, message: string): string {
  return createHmac('sha256', context.signingKey)
    .update(`${purpose}:${message}`)
    .digest('base64url');
}

/** The key in tile URLs. It is not a token, so it opens no other route. */
export function createTileKey(context: ServerContext, sessionId: string): string {
  return `${sessionId}.${computeMac(context, 'tiles', sessionId)}`;
}
