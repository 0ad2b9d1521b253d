import { randomBytes } from 'node:crypto';
import {
  deriveCodeChallenge,
  deriveDeviceCode,
  NATIVE_REDIRECT_URI,
  type TokenReply,
} from '@crewstamp/core';
import { createHttpClient, readBody, type HttpClient, type HttpReply } from './httpClient';
import type { TestServer } from './servers/testServer';

export interface Credentials {
  email: string;
  password: string;
}

export interface DeviceIdentity {
  installId: string;
  code: string;
}

export interface PhoneSession extends TokenReply {
  /** Sends `token`. */
  http: HttpClient;
  /** Sends `handoverToken`. */
  handoverHttp: HttpClient;
}

export function createDeviceIdentity(): DeviceIdentity {
  const installId = randomBytes(32).toString('hex');
  return { installId, code: deriveDeviceCode(installId) };
}

/** Builds the path of the sign-in page as the app does. `overrides` replaces query parameters. */
export function buildAuthorizationRequest(
  deviceCode: string,
  overrides: Record<string, string> = {},
): { path: string; state: string; codeVerifier: string } {
  const state = randomBytes(8).toString('hex');
  const codeVerifier = randomBytes(32).toString('hex');
  const query = new URLSearchParams({
    device: deviceCode,
    redirect_uri: NATIVE_REDIRECT_URI,
    state,
    code_challenge: deriveCodeChallenge(codeVerifier),
    ...overrides,
  });
  return { path: `/auth/sign-in?${query}`, state, codeVerifier };
}

export function readRedirectParameters({ status, headers }: HttpReply): Record<string, string> {
  if (!headers.location) throw new Error(`Expected a redirect; got status ${status}`);
  return Object.fromEntries(new URL(headers.location).searchParams);
}

/** Submits the sign-in page and exchanges its authorization code. */
export async function signInPhone(
  server: Pick<TestServer, 'url' | 'http'>,
  { code: deviceCode, installId }: DeviceIdentity,
  { email, password }: Credentials,
): Promise<PhoneSession> {
  const { path, codeVerifier } = buildAuthorizationRequest(deviceCode);
  const { code } = readRedirectParameters(await server.http.postForm(path, { email, password }));
  const tokens = await readBody(
    server.http.post<TokenReply>('/auth/token', { code, codeVerifier, installId }),
  );
  return {
    ...tokens,
    http: createHttpClient(server.url, tokens.token),
    handoverHttp: createHttpClient(server.url, tokens.handoverToken),
  };
}
