import { addToInstant, DAY_MS, HOUR_MS, type Language } from '@crewstamp/core';
import type { Invitation } from '@crewstamp/core/office';
import {
  findAccount,
  listAccountsByEmail,
  savePasswordHash,
  type Account,
} from '../../data/access/accounts';
import { findPasswordLink, insertPasswordLink } from '../../data/access/oneTimeSecrets';
import { recordAuditEvent } from '../audit';
import { createOperatorCaller, type OfficeCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { ApiError } from '../errors';
import { getTranslator } from '../i18n';
import { createSecret, hashSha256 } from '../identifiers';
import { assertMayManage, getPerson } from '../company/people';
import { limitFailures } from '../rateLimits';
import { sendAnonymously, type MessageRequest } from './anonymousMessages';
import { hashPassword } from './passwords';
import { revokeCredentials } from './sessions';

export const SET_PASSWORD_PATH = '/auth/set-password';
const LINK_LIFETIMES_MS = { invitation: 7 * DAY_MS, reset: HOUR_MS };

type LinkPurpose = keyof typeof LINK_LIFETIMES_MS;
export type LinkAccount = Pick<Account, 'id' | 'email' | 'companyName' | 'role'>;

/** Must be called inside a commit. */
function createLink(
  context: ServerContext,
  userId: string,
  purpose: LinkPurpose,
): Omit<Invitation, 'emailSent'> {
  const key = createSecret();
  const expiresAt = addToInstant(getNow(context), LINK_LIFETIMES_MS[purpose]);
  insertPasswordLink(context.database, { hash: hashSha256(key), userId, expiresAt });
  return { setupUrl: `${context.settings.publicUrl}${SET_PASSWORD_PATH}?key=${key}`, expiresAt };
}

/** Resolves to whether the SMTP server accepted the message. */
async function mailLink(
  context: ServerContext,
  account: Account,
  link: { url: string; purpose: LinkPurpose; language: Language },
): Promise<boolean> {
  if (!context.mailer) return false;
  const t = getTranslator(link.language);
  const values = { name: account.displayName, company: account.companyName, url: link.url };
  try {
    await context.mailer.sendMail({
      to: account.email,
      subject: t(`access.messages.${link.purpose}Subject`, values),
      text: t(`access.messages.${link.purpose}Body`, values),
    });
    return true;
  } catch (error) {
    context.logger.error({ err: error, purpose: link.purpose }, 'sending a password link failed');
    return false;
  }
}

export async function invitePerson(
  context: ServerContext,
  caller: OfficeCaller,
  userId: string,
  { sendEmail }: { sendEmail: boolean },
): Promise<Invitation> {
  const { account, link } = await context.database.commit(() => {
    assertMayManage(caller, getPerson(context, caller, userId));
    const account = findAccount(context.database, userId);
    if (!account)
      throw new ApiError('InvalidTransition', {
        message: 'A deactivated person cannot be invited.',
      });
    recordAuditEvent(context, caller, {
      subject: { type: 'Person', id: userId, name: account.displayName },
      action: 'Invited',
    });
    return { account, link: createLink(context, userId, 'invitation') };
  });
  const emailSent =
    sendEmail &&
    (await mailLink(context, account, {
      url: link.setupUrl,
      purpose: 'invitation',
      language: account.language,
    }));
  return { ...link, emailSent };
}

/** Creates, as the server's operator, a link for each company that `email` administers. */
export function inviteAdministrator(
  context: ServerContext,
  email: string,
): Promise<{ companyId: string; companyName: string; setupUrl: string }[]> {
  const accounts = listAccountsByEmail(context.database, email).filter(
    ({ role }) => role === 'Admin',
  );
  if (accounts.length === 0) {
    throw new ApiError('NotFound', { message: `No active administrator has the email ${email}.` });
  }
  return Promise.all(
    accounts.map(async ({ id, companyId, companyName }) => {
      const operator = createOperatorCaller(companyId);
      const { setupUrl } = await invitePerson(context, operator, id, { sendEmail: false });
      return { companyId, companyName, setupUrl };
    }),
  );
}

export function requestPasswordReset(
  context: ServerContext,
  request: MessageRequest,
): Promise<void> {
  return sendAnonymously(context, request, async () => {
    for (const account of listAccountsByEmail(context.database, request.email)) {
      const { setupUrl } = await context.database.commit(() =>
        createLink(context, account.id, 'reset'),
      );
      await mailLink(context, account, {
        url: setupUrl,
        purpose: 'reset',
        language: request.language,
      });
    }
  });
}

function findAccountByLinkKey(context: ServerContext, key: string): Account | undefined {
  const link = findPasswordLink(context.database, hashSha256(key), getNow(context));
  return link && findAccount(context.database, link.userId);
}

/** Returns the link's account, or undefined when the link is unknown, used or expired. */
export function checkPasswordLink(
  context: ServerContext,
  key: string,
  address: string,
): Promise<LinkAccount | undefined> {
  return limitFailures(context.rateLimiters, address, () => findAccountByLinkKey(context, key));
}

/** Resolves to false when the link was used while the password was being hashed. */
export async function setPasswordByLink(
  context: ServerContext,
  key: string,
  password: string,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return context.database.commit(() => {
    const account = findAccountByLinkKey(context, key);
    if (!account) return false;
    savePasswordHash(context.database, account.id, passwordHash);
    revokeCredentials(context, account.id);
    return true;
  });
}
