import type { Request } from 'express';
import { authenticateBearer, type BearerCaller } from '../services/access/authenticate';
import type { ServerContext } from '../services/context';
import { ApiError } from '../services/errors';
import { consumeRateLimit } from '../services/rateLimits';
import type { Route } from './route';

function isPermitted(caller: BearerCaller, { access, method, revealsSecret }: Route): boolean {
  switch (caller.type) {
    case 'Phone':
      return access === 'upload' || (access === 'phone' && !caller.isHandover);
    case 'Administrator':
      return access === 'office' || access === 'administrator';
    case 'ApiKey':
      return access === 'office' && (!caller.isReadOnly || (method === 'get' && !revealsSecret));
  }
}

/** Returns the caller, or throws when the caller may not use `route`. */
export async function authorizeRequest(
  context: ServerContext,
  route: Route,
  request: Request,
): Promise<BearerCaller | null> {
  if (route.access === 'public') return null;
  const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!bearer) throw new ApiError('Unauthenticated');

  const caller = authenticateBearer(context, bearer);
  if (!isPermitted(caller, route)) throw new ApiError('Forbidden');
  if (caller.type === 'Phone')
    await consumeRateLimit(context.rateLimiters.requestsPerDevice, caller.deviceId);
  else await consumeRateLimit(context.rateLimiters.requestsPerOfficeCaller, caller.id);
  return caller;
}
