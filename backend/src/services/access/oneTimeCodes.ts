import { randomInt } from 'node:crypto';
import { addToInstant, MINUTE_MS } from '@crewstamp/core';
import type { Account } from '../../data/access/accounts';
import {
  countOneTimeCodeAttempt,
  deleteOneTimeCode,
  replaceOneTimeCode,
} from '../../data/access/oneTimeSecrets';
import { getNow, type ServerContext } from '../context';
import { getTranslator } from '../i18n';
import { sendAnonymously, type MessageRequest } from './anonymousMessages';
import { computeMac } from './tokens';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const CODE_DIGIT_COUNT = 6;
const MAX_ATTEMPT_COUNT = 5;

export type CodeChannel = 'email' | 'sms';

/** Keyed, because an unkeyed hash of six digits is trivial to reverse. */
function hashCode(context: ServerContext, userId: string, code: string): string {
  return computeMac(context, 'one-time-code', `${userId}:${code}`);
}

export function requestOneTimeCode(
  context: ServerContext,
  account: Account | undefined,
  request: MessageRequest & { channel: CodeChannel },
): Promise<void> {
  return sendAnonymously(context, request, async () => {
    const recipient = request.channel === 'email' ? account?.email : account?.phone;
    if (!account || !recipient) return;

    const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
    const expiresAt = addToInstant(getNow(context), CODE_LIFETIME_MS);
    await context.database.commit(() =>
      replaceOneTimeCode(context.database, {
        userId: account.id,
        hash: hashCode(context, account.id, code),
        expiresAt,
      }),
    );

    const t = getTranslator(request.language);
    const message = { to: recipient, text: t('access.messages.codeBody', { code }) };
    if (request.channel === 'sms') await context.smsSender?.sendSms(message);
    else
      await context.mailer?.sendMail({
        ...message,
        subject: t('access.messages.codeSubject', { code }),
      });
  });
}

/** Returns `account` when `code` is its current code, which is then deleted. */
export function redeemOneTimeCode(
  context: ServerContext,
  account: Account | undefined,
  code: string,
): Promise<Account | undefined> {
  return context.database.commit(() => {
    if (!account) return undefined;
    const stored = countOneTimeCodeAttempt(context.database, account.id, getNow(context));
    if (!stored || stored.attemptCount > MAX_ATTEMPT_COUNT) return undefined;
    if (stored.hash !== hashCode(context, account.id, code.replace(/\s/g, ''))) return undefined;
    deleteOneTimeCode(context.database, account.id);
    return account;
  });
}
