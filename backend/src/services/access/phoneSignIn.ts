import {
  addToInstant,
  deriveCodeChallenge,
  MINUTE_MS,
  NATIVE_REDIRECT_URI,
  WEB_REDIRECT_PATH,
  type SignInRefusal,
  type TokenReply,
  type TokenRequest,
} from '@crewstamp/core';
import { findAccount, listAccountsByEmail, type Account } from '../../data/access/accounts';
import {
  consumeAuthorizationCode,
  insertAuthorizationCode,
} from '../../data/access/oneTimeSecrets';
import { saveDeviceSync } from '../../data/company/devices';
import { getNow, type ServerContext } from '../context';
import { bindInstallId, requireRegisteredDevice } from '../company/deviceActivation';
import { ApiError, createFieldError } from '../errors';
import { createSecret, hashSha256 } from '../identifiers';
import { limitFailures, limitSignInAttempts } from '../rateLimits';
import { redeemOneTimeCode } from './oneTimeCodes';
import { filterByPassword } from './passwords';
import { startSession } from './sessions';
import { signToken } from './tokens';

const AUTHORIZATION_CODE_LIFETIME_MS = 5 * MINUTE_MS;

const REFUSAL_DESCRIPTIONS: Record<SignInRefusal, string> = {
  OtherCompany: 'This device belongs to another company.',
  Administrator: 'Administrators sign in to the back office.',
};

interface AuthorizationParameters {
  deviceCode: string;
  redirectUri: string;
  state: string;
  codeChallenge: string;
}

export interface Authorization extends AuthorizationParameters {
  /** The company of the device. */
  companyId: string;
}

export type Credentials = { email: string; address: string } & (
  { password: string } | { code: string }
);

/** Throws unless the device is registered and `redirectUri` is on the allowlist. */
export function checkAuthorization(
  context: ServerContext,
  parameters: AuthorizationParameters,
): Authorization {
  const redirectUris = [NATIVE_REDIRECT_URI, context.settings.publicUrl + WEB_REDIRECT_PATH];
  if (!redirectUris.includes(parameters.redirectUri))
    throw createFieldError('redirect_uri', 'Invalid');
  return {
    ...parameters,
    companyId: requireRegisteredDevice(context, parameters.deviceCode).companyId,
  };
}

/**
 * Returns the account in the device's company. Without one, returns the accounts in other
 * companies, whose credentials lead only to the `OtherCompany` refusal.
 */
export function listCandidateAccounts(
  context: ServerContext,
  companyId: string,
  email: string,
): Account[] {
  const accounts = listAccountsByEmail(context.database, email);
  const ownAccount = accounts.find((account) => account.companyId === companyId);
  return ownAccount ? [ownAccount] : accounts;
}

async function findMatchingAccount(
  context: ServerContext,
  companyId: string,
  credentials: Credentials,
): Promise<Account | undefined> {
  const accounts = listCandidateAccounts(context, companyId, credentials.email);
  if ('code' in credentials) return redeemOneTimeCode(context, accounts[0], credentials.code);
  return (await filterByPassword(accounts, credentials.password))[0];
}

function findRefusal(account: Account, companyId: string): SignInRefusal | null {
  if (account.companyId !== companyId) return 'OtherCompany';
  return account.role === 'Admin' ? 'Administrator' : null;
}

/** Returns the address to redirect to, or undefined when the credentials are wrong. */
export async function authorizePhone(
  context: ServerContext,
  authorization: Authorization,
  credentials: Credentials,
): Promise<string | undefined> {
  const { companyId, redirectUri, state } = authorization;
  const account = await limitSignInAttempts(
    context.rateLimiters,
    { address: credentials.address, accountKey: `${companyId}:${credentials.email}` },
    () => findMatchingAccount(context, companyId, credentials),
  );
  if (!account) return undefined;

  const error = findRefusal(account, companyId);
  if (error) {
    return `${redirectUri}?${new URLSearchParams({ error, error_description: REFUSAL_DESCRIPTIONS[error], state })}`;
  }

  const code = createSecret();
  const expiresAt = addToInstant(getNow(context), AUTHORIZATION_CODE_LIFETIME_MS);
  await context.database.commit(() =>
    insertAuthorizationCode(context.database, {
      ...authorization,
      hash: hashSha256(code),
      userId: account.id,
      expiresAt,
    }),
  );
  return `${redirectUri}?${new URLSearchParams({ code, state })}`;
}

export async function exchangeAuthorizationCode(
  context: ServerContext,
  request: TokenRequest,
  address: string,
): Promise<TokenReply> {
  const { database } = context;
  // A separate commit, so that the code stays consumed when the checks below fail.
  const grant = await limitFailures(context.rateLimiters, address, () =>
    database.commit(() =>
      consumeAuthorizationCode(database, hashSha256(request.code), getNow(context)),
    ),
  );
  if (grant?.codeChallenge !== deriveCodeChallenge(request.codeVerifier))
    throw new ApiError('InvalidGrant');

  const subject = await database.commit(() => {
    const account = findAccount(database, grant.userId);
    if (!account) throw new ApiError('InvalidGrant');
    const device = requireRegisteredDevice(context, grant.deviceCode);
    bindInstallId(context, device, request.installId);
    saveDeviceSync(database, { deviceId: device.id, userId: account.id, at: getNow(context) });
    return startSession(context, account, device.id);
  });
  return {
    token: signToken(context, 'phone', subject),
    handoverToken: signToken(context, 'handover', subject),
  };
}
