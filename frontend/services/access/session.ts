import { SECOND_MS, type TokenClaims, type TokenReply } from '@crewstamp/core';
import { jwtDecode } from 'jwt-decode';
import type { FieldContext } from '../fieldContext';
import type { SignInNotice } from '../store/fieldState';

const TOKEN_KEY = 'token';

export interface Session {
  userId: string;
  token: string;
}

function getHandoverTokenKey(userId: string): string {
  return `handoverToken.${userId}`;
}

function activateUser({ store, recordStore }: FieldContext, userId: string): void {
  store.setState(({ users }) => ({
    signedInUserId: userId,
    signInNotice: null,
    users: { ...users, [userId]: recordStore.getRecords(userId) },
  }));
}

/** Runs `change` only if `key` still holds `expectedValue`. */
function changeIfCurrent(
  context: FieldContext,
  key: string,
  expectedValue: string,
  change: () => Promise<void>,
): Promise<void> {
  return context.withTokenLock(async () => {
    if ((await context.platform.secretStorage.getItem(key)) === expectedValue) await change();
  });
}

/** Signs the user out. Their records and their hand-over token stay. */
export function endSession(
  context: FieldContext,
  { token }: Session,
  signInNotice: SignInNotice | null,
): Promise<void> {
  return changeIfCurrent(context, TOKEN_KEY, token, async () => {
    await context.platform.secretStorage.removeItem(TOKEN_KEY);
    context.store.setState({ signedInUserId: null, signInNotice });
  });
}

/** Returns the current session. An expired one is ended, which opens Sign-in. */
export async function getSession(context: FieldContext): Promise<Session | null> {
  const token = await context.platform.secretStorage.getItem(TOKEN_KEY);
  if (token === null) return null;
  const { sub: userId, exp = 0 } = jwtDecode<TokenClaims>(token);
  if (exp * SECOND_MS > context.platform.clock.getTime()) return { userId, token };
  await endSession(context, { userId, token }, 'SessionExpired');
  return null;
}

export async function restoreSession(context: FieldContext): Promise<void> {
  const session = await getSession(context);
  if (session) activateUser(context, session.userId);
}

export function startSession(
  context: FieldContext,
  { token, handoverToken }: TokenReply,
): Promise<void> {
  const { secretStorage } = context.platform;
  const userId = jwtDecode<TokenClaims>(token).sub;
  return context.withTokenLock(async () => {
    // In this order, a crash cannot leave a signed-in user without a way to hand over.
    await secretStorage.setItem(getHandoverTokenKey(userId), handoverToken);
    await secretStorage.setItem(TOKEN_KEY, token);
    activateUser(context, userId);
  });
}

export function renewSession(
  context: FieldContext,
  { token }: Session,
  renewedToken: string,
): Promise<void> {
  return changeIfCurrent(context, TOKEN_KEY, token, () =>
    context.platform.secretStorage.setItem(TOKEN_KEY, renewedToken),
  );
}

/** Returns null for the signed-in user, whose queue is delivered normally. */
export function getHandoverToken(context: FieldContext, userId: string): Promise<string | null> {
  return context.withTokenLock(async () =>
    context.store.getState().signedInUserId === userId
      ? null
      : context.platform.secretStorage.getItem(getHandoverTokenKey(userId)),
  );
}

export async function hasHandoverToken({ platform, store }: FieldContext): Promise<boolean> {
  const keys = Object.keys(store.getState().users).map(getHandoverTokenKey);
  const tokens = await Promise.all(keys.map((key) => platform.secretStorage.getItem(key)));
  return tokens.some((token) => token !== null);
}

/** Runs `cleanUp` and deletes the token, unless the user has signed in again meanwhile. */
export function discardHandoverToken(
  context: FieldContext,
  { userId, token }: Session,
  cleanUp: () => Promise<void>,
): Promise<void> {
  const key = getHandoverTokenKey(userId);
  return changeIfCurrent(context, key, token, async () => {
    await cleanUp();
    await context.platform.secretStorage.removeItem(key);
  });
}
