import { SECOND_MS } from '@crewstamp/core';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors';

/** `points` requests per `duration` seconds. Many phones can share one IP address behind a NAT. */
const RATE_LIMITS = {
  requestsPerDevice: { points: 3000, duration: 60 },
  requestsPerOfficeCaller: { points: 30_000, duration: 60 },
  tilesPerKey: { points: 1200, duration: 60 },
  statusChecksPerDevice: { points: 120, duration: 60 },
  unknownDeviceChecksPerAddress: { points: 3000, duration: 60 },
  joinsPerJoinCode: { points: 1000, duration: 60 * 60 },
  signInAttemptsPerAccount: { points: 10, duration: 15 * 60 },
  messagesPerAccount: { points: 5, duration: 15 * 60 },
  messagesPerAddress: { points: 300, duration: 15 * 60 },
  failuresPerAddress: { points: 100, duration: 15 * 60 },
};

export type RateLimiters = Record<keyof typeof RATE_LIMITS, RateLimiterMemory>;

export function createRateLimiters(): RateLimiters {
  const limiters = Object.entries(RATE_LIMITS).map(([name, limit]) => [
    name,
    new RateLimiterMemory(limit),
  ]);
  return Object.fromEntries(limiters);
}

function createRateLimitError(limiter: RateLimiterMemory, usage: RateLimiterRes): ApiError {
  return new ApiError('RateLimited', {
    message: `The limit of ${limiter.points} requests in ${limiter.duration} seconds has been reached.`,
    retryAfterSeconds: Math.max(1, Math.ceil(usage.msBeforeNext / SECOND_MS)),
  });
}

/** Counts one request for `key`, and throws a 429 when it exceeds the limit. */
export async function consumeRateLimit(limiter: RateLimiterMemory, key: string): Promise<void> {
  await limiter.consume(key).catch((usage: RateLimiterRes) => {
    throw createRateLimitError(limiter, usage);
  });
}

/** Runs an unauthenticated `attempt`. An undefined result counts as a failure of `address`. */
export async function limitFailures<Result>(
  { failuresPerAddress }: RateLimiters,
  address: string,
  attempt: () => Promise<Result | undefined> | Result | undefined,
): Promise<Result | undefined> {
  const usage = await failuresPerAddress.get(address);
  if (usage?.remainingPoints === 0) throw createRateLimitError(failuresPerAddress, usage);
  const result = await attempt();
  if (result === undefined) await failuresPerAddress.penalty(address);
  return result;
}

/** Like `limitFailures`, and also counts the attempt against `accountKey` until one succeeds. */
export function limitSignInAttempts<Result>(
  limiters: RateLimiters,
  { address, accountKey }: { address: string; accountKey: string },
  attempt: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  return limitFailures(limiters, address, async () => {
    // Counted before the check, so that parallel attempts cannot exceed the limit.
    await consumeRateLimit(limiters.signInAttemptsPerAccount, accountKey);
    const result = await attempt();
    if (result !== undefined) await limiters.signInAttemptsPerAccount.reward(accountKey);
    return result;
  });
}
