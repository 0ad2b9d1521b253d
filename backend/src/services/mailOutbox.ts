import { addToInstant, DAY_MS, getElapsedMs, HOUR_MS, SECOND_MS } from '@crewstamp/core';
import {
  deleteQueuedMail,
  insertQueuedMail,
  listDueMail,
  scheduleMailRetry,
  type QueuedMail,
} from '../data/mailOutbox';
import { getNow, type ServerContext } from './context';
import type { Mail } from './external/mailer';
import { createId } from './identifiers';

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
/** Bounds how long an undeliverable message keeps the address of an erased person. */
const MAX_MAIL_AGE_MS = 30 * DAY_MS;

/** Does nothing without `SMTP_URL`. Must be called inside the commit that the message reports. */
export function enqueueMail(context: ServerContext, mail: Mail): void {
  if (!context.mailer) return;
  insertQueuedMail(context.database, {
    ...mail,
    id: createId(),
    createdAt: getNow(context),
    attemptCount: 0,
  });
}

function recordFailure(context: ServerContext, mail: QueuedMail): void {
  const now = getNow(context);
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** mail.attemptCount, MAX_RETRY_DELAY_MS);
  if (getElapsedMs(mail.createdAt, now) > MAX_MAIL_AGE_MS)
    deleteQueuedMail(context.database, mail.id);
  else scheduleMailRetry(context.database, mail.id, addToInstant(now, delayMs));
}

export async function sendQueuedMail(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const { database, mailer } = context;
  if (!mailer) return;
  for (const mail of listDueMail(database, getNow(context))) {
    if (signal?.aborted) return;
    try {
      await mailer.sendMail({ to: mail.to, subject: mail.subject, text: mail.text });
      await database.commit(() => deleteQueuedMail(database, mail.id));
    } catch (error) {
      context.logger.warn({ err: error, mailId: mail.id }, 'sending queued mail failed');
      await database.commit(() => recordFailure(context, mail));
    }
  }
}
