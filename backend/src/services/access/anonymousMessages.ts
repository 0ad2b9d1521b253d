import type { Language } from '@crewstamp/core';
import type { ServerContext } from '../context';
import { consumeRateLimit } from '../rateLimits';

/** An unauthenticated request for a code or a link. */
export interface MessageRequest {
  email: string;
  /** The requester's IP address. */
  address: string;
  language: Language;
}

/** Starts `send` without awaiting it, so that the reply does not reveal whether an account exists. */
export async function sendAnonymously(
  context: ServerContext,
  request: MessageRequest,
  send: () => Promise<void>,
): Promise<void> {
  await consumeRateLimit(context.rateLimiters.messagesPerAddress, request.address);
  await consumeRateLimit(context.rateLimiters.messagesPerAccount, request.email);
  send().catch((error: Error) =>
    context.logger.error({ reason: error.message }, 'sending a sign-in message failed'),
  );
}
