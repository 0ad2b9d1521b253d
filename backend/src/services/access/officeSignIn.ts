import type { OfficeSession, OfficeSignIn, OfficeSignInReply } from '@crewstamp/core/office';
import { listAccountsByEmail } from '../../data/access/accounts';
import type { AdministratorCaller } from '../callers';
import { getCompany } from '../company/companies';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { getPerson } from '../company/people';
import { limitSignInAttempts } from '../rateLimits';
import { filterByPassword } from './passwords';
import { startSession } from './sessions';
import { createTileKey, signToken } from './tokens';

export async function signInToOffice(
  context: ServerContext,
  { email, password, companyId }: OfficeSignIn,
  address: string,
): Promise<OfficeSignInReply> {
  const accountKey = `office:${email}`;
  const candidates = listAccountsByEmail(context.database, email).filter(
    (account) =>
      account.role === 'Admin' && (companyId === undefined || account.companyId === companyId),
  );
  const accounts = await limitSignInAttempts(
    context.rateLimiters,
    { address, accountKey },
    async () => {
      const matches = await filterByPassword(candidates, password);
      return matches.length > 0 ? matches : undefined;
    },
  );
  const account = accounts?.[0];
  if (!accounts || !account) throw new ApiError('InvalidCredentials');
  // A password that opens one company's account was still a failed guess at the others.
  if (accounts.length < candidates.length)
    await context.rateLimiters.signInAttemptsPerAccount.penalty(accountKey);

  if (accounts.length > 1)
    return {
      companies: accounts.map((match) => ({ id: match.companyId, name: match.companyName })),
    };
  const subject = await context.database.commit(() => startSession(context, account, null));
  return { token: signToken(context, 'office', subject) };
}

export function getOfficeSession(
  context: ServerContext,
  caller: AdministratorCaller,
): OfficeSession {
  return {
    person: getPerson(context, caller, caller.id),
    company: getCompany(context, caller),
    canSendEmail: context.mailer !== null,
    tileKey: createTileKey(context, caller.sessionId),
  };
}
