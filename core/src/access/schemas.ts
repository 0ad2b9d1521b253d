import * as z from 'zod/mini';
import { LANGUAGES } from '../languages';
import { nameSchema } from '../validation/fields';
import { normalizeShortCode, SHORT_CODE_PATTERN } from './codes';

export const ROLES = ['Worker', 'Subcontractor', 'Admin'] as const;
export type Role = (typeof ROLES)[number];

const DEVICE_STATUSES = ['Unregistered', 'Pending', 'Registered', 'Revoked'] as const;
export type DeviceStatus = (typeof DEVICE_STATUSES)[number];

export const NATIVE_REDIRECT_URI = 'crewstamp://signed-in';
export const WEB_REDIRECT_PATH = '/app/signed-in';

/** Values of the `error` parameter with which the sign-in page can redirect. */
export const SIGN_IN_REFUSALS = ['OtherCompany', 'Administrator'] as const;
export type SignInRefusal = (typeof SIGN_IN_REFUSALS)[number];

export const shortCodeSchema = z
  .string()
  .check(z.overwrite(normalizeShortCode), z.regex(SHORT_CODE_PATTERN));
const installIdSchema = z.string().check(z.regex(/^[0-9a-f]{64}$/i));

export const deviceStatusQuerySchema = z.object({ code: shortCodeSchema });
export const deviceStatusReplySchema = z.object({ status: z.enum(DEVICE_STATUSES) });

export const joinRequestSchema = z.object({
  installId: installIdSchema,
  joinCode: shortCodeSchema,
  name: nameSchema,
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const tokenRequestSchema = z.object({
  code: z.string().check(z.maxLength(128)),
  codeVerifier: z.string().check(z.regex(/^[\w.~-]{43,128}$/)),
  installId: installIdSchema,
});
export type TokenRequest = z.infer<typeof tokenRequestSchema>;

export const tokenReplySchema = z.object({ token: z.string(), handoverToken: z.string() });
export type TokenReply = z.infer<typeof tokenReplySchema>;

export type TokenScope = 'phone' | 'handover' | 'office';

export interface TokenClaims {
  /** The user's id. */
  sub: string;
  companyId: string;
  deviceId: string | null;
  sessionId: string;
  scope: TokenScope;
  /** Epoch seconds. */
  iat: number;
  /** Epoch seconds. A hand-over token does not expire. */
  exp?: number;
}

export const languageChangeSchema = z.object({ language: z.enum(LANGUAGES) });
