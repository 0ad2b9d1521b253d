import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface InboxMessage {
  to: string;
  from: string;
  subject: string;
  text: string;
}

export interface SmtpInbox {
  /** The value for `SMTP_URL`. */
  url: string;
  /** Oldest first. */
  messages: InboxMessage[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps each message in memory and relays none. */
export async function startSmtpInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ from, subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const message = { to: address, from: from?.text ?? '', subject, text };
          messages.push(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  // A client that resets its connection raises this event, which is fatal without a listener.
  server.on('error', (error) => console.warn(`SMTP inbox: ${error.message}`));

  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
