import {
  deriveCodeChallenge,
  SIGN_IN_REFUSALS,
  tokenReplySchema,
  type Language,
  type TokenRequest,
} from '@crewstamp/core';
import { createApiClient } from '../api/client';
import type { FieldServices } from '../fieldServices';
import { createSecret, getInstallId } from './installId';
import { endSession, getSession, startSession } from './session';

const PENDING_SIGN_IN_KEY = 'pendingSignIn';

interface PendingSignIn {
  state: string;
  codeVerifier: string;
}

/** Returns the pending sign-in with `state`, once. One redirect can be reported by two routes. */
function takePendingSignIn(
  { platform, withTokenLock }: FieldServices,
  state: string | null,
): Promise<PendingSignIn | null> {
  return withTokenLock(async () => {
    const pending: PendingSignIn | null = JSON.parse(
      (await platform.secretStorage.getItem(PENDING_SIGN_IN_KEY)) ?? 'null',
    );
    if (pending?.state !== state) return null;
    await platform.secretStorage.removeItem(PENDING_SIGN_IN_KEY);
    return pending;
  });
}

async function exchangeCode(
  services: FieldServices,
  code: string,
  codeVerifier: string,
): Promise<void> {
  services.store.setState({ isSigningIn: true });
  try {
    const data: TokenRequest = { code, codeVerifier, installId: await getInstallId(services) };
    const tokens = await createApiClient(services.platform).requestJson(tokenReplySchema, {
      method: 'POST',
      url: '/auth/token',
      data,
    });
    await startSession(services, tokens);
    void services.sync.runNow();
  } finally {
    services.store.setState({ isSigningIn: false });
  }
}

/** Handles the sign-in page's redirect. Never rejects: a failure becomes `signInNotice`. */
export async function completeSignIn(services: FieldServices, redirectUrl: string): Promise<void> {
  if (!(await services.ensureLoaded())) return;
  try {
    const { searchParams } = new URL(redirectUrl);
    const pending = await takePendingSignIn(services, searchParams.get('state'));
    if (!pending) return;
    const code = searchParams.get('code');
    if (code) return await exchangeCode(services, code, pending.codeVerifier);
    const refusal = SIGN_IN_REFUSALS.find((candidate) => candidate === searchParams.get('error'));
    services.store.setState({ signInNotice: refusal ?? 'Failed' });
  } catch {
    services.store.setState({ signInNotice: 'Failed' });
  }
}

/** Opens the sign-in page. Call it directly from a tap, or a browser blocks the popup. */
export async function signIn(services: FieldServices, language: Language): Promise<void> {
  const { secretStorage, signInBrowser, serverUrl } = services.platform;
  const pending: PendingSignIn = {
    state: createSecret(services),
    codeVerifier: createSecret(services),
  };
  const query = new URLSearchParams({
    device: services.store.getState().deviceCode,
    redirect_uri: signInBrowser.redirectUri,
    state: pending.state,
    code_challenge: deriveCodeChallenge(pending.codeVerifier),
    language,
  });

  services.store.setState({ signInNotice: null });
  // Stored, and kept after a dismissal: Android can report one, or kill the app, while the user reads a code.
  await secretStorage.setItem(PENDING_SIGN_IN_KEY, JSON.stringify(pending));
  const redirectUrl = await signInBrowser.open(`${serverUrl}/auth/sign-in?${query}`);
  if (redirectUrl) await completeSignIn(services, redirectUrl);
}

/** Neither clocks out nor drops the queue, which is then delivered by hand-over. */
export async function signOut(services: FieldServices): Promise<void> {
  const session = await getSession(services);
  if (session) await endSession(services, session, null);
  void services.sync.requestRun();
}
