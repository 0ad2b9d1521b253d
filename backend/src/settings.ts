import path from 'node:path';
import { describeFieldErrors, validateInput } from '@crewstamp/core';
import * as z from 'zod/mini';

export interface Settings {
  host: string;
  port: number;
  /** The origin at which users reach the server. */
  publicUrl: string;
  dataDirectory: string;
  mail: { smtpUrl: string; from: string } | null;
  smsUrl: string | null;
  tileUrl: string;
  /** Express's `trust proxy`: a number of hops, or a list of addresses and subnets. */
  trustProxy: number | string;
  allowPrivateWebhooks: boolean;
  logLevel: string;
}

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  HOST: z._default(z.string(), '127.0.0.1'),
  PORT: z._default(z.pipe(z.coerce.number(), z.int().check(z.gte(0), z.lte(65_535))), 3000),
  PUBLIC_URL: z.optional(httpUrlSchema.check(z.regex(/^https?:\/\/[^/?#]+\/?$/))),
  DATA_DIR: z._default(z.string(), 'data'),
  SMTP_URL: z.optional(z.url({ protocol: /^smtps?$/ })),
  MAIL_FROM: z.optional(z.string().check(z.includes('@'))),
  SMS_URL: z.optional(httpUrlSchema),
  TILE_URL: z._default(
    httpUrlSchema.check(z.includes('{z}'), z.includes('{x}'), z.includes('{y}')),
    'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  ),
  TRUST_PROXY: z._default(z.string(), '0'),
  ALLOW_PRIVATE_WEBHOOKS: z._default(z.stringbool(), false),
  LOG_LEVEL: z._default(z.enum(['debug', 'info', 'warn', 'error', 'silent']), 'info'),
});

/** `true` counts as one hop. Express would trust every hop, which lets a client choose its address. */
function parseTrustProxy(value: string): number | string {
  if (value === 'true') return 1;
  if (value === 'false') return 0;
  return /^\d+$/.test(value) ? Number(value) : value;
}

export function readSettings(environment: NodeJS.Dict<string>): Settings {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value);
  const result = validateInput(environmentSchema, Object.fromEntries(nonEmptyVariables));
  if (!result.isValid) throw new Error(`Invalid settings: ${describeFieldErrors(result.fields)}`);

  const variables = result.value;
  const publicUrl = new URL(variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`);
  const from = variables.MAIL_FROM ?? `Crewstamp <no-reply@${publicUrl.hostname}>`;
  return {
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: publicUrl.origin,
    dataDirectory: path.resolve(variables.DATA_DIR),
    mail: variables.SMTP_URL ? { smtpUrl: variables.SMTP_URL, from } : null,
    smsUrl: variables.SMS_URL ?? null,
    tileUrl: variables.TILE_URL,
    trustProxy: parseTrustProxy(variables.TRUST_PROXY),
    allowPrivateWebhooks: variables.ALLOW_PRIVATE_WEBHOOKS,
    logLevel: variables.LOG_LEVEL,
  };
}
