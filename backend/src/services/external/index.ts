import type { Settings } from '../../settings';
import { createSmtpMailer, type Mailer } from './mailer';
import { createSmsGateway, type SmsSender } from './smsSender';
import { createHttpTileSource, type TileSource } from './tileSource';
import { createHttpWebhookSender, type WebhookSender } from './webhookSender';

/** What the server reaches outside itself. An entry point passes the implementations in. */
export interface ExternalServices {
  /** Returns epoch milliseconds. */
  getTime(): number;
  mailer: Mailer | null;
  smsSender: SmsSender | null;
  tileSource: TileSource;
  webhookSender: WebhookSender;
}

export function createExternalServices(settings: Settings): ExternalServices {
  return {
    getTime: Date.now,
    mailer: settings.mail && createSmtpMailer(settings.mail),
    smsSender: settings.smsUrl === null ? null : createSmsGateway(settings.smsUrl),
    tileSource: createHttpTileSource(settings),
    webhookSender: createHttpWebhookSender(settings),
  };
}
