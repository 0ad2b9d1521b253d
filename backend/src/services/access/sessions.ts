import type { Account } from '../../data/access/accounts';
import { deleteSecretsOfUser } from '../../data/access/oneTimeSecrets';
import {
  deleteSessionsUpTo,
  insertSession,
  signOutSession,
  signOutUser,
} from '../../data/access/sessions';
import type { PhoneCaller } from '../callers';
import { getNow, type ServerContext } from '../context';
import { createId } from '../identifiers';
import type { TokenSubject } from './tokens';

/** Must be called inside a commit. */
export function startSession(
  context: ServerContext,
  account: Pick<Account, 'id' | 'companyId'>,
  deviceId: string | null,
): TokenSubject {
  const sessionId = createId();
  insertSession(context.database, {
    id: sessionId,
    userId: account.id,
    deviceId,
    createdAt: getNow(context),
  });
  return { userId: account.id, companyId: account.companyId, deviceId, sessionId };
}

/** Invalidates the user's tokens, codes and links, except hand-over tokens. Must be called inside a commit. */
export function revokeCredentials(context: ServerContext, userId: string): void {
  signOutUser(context.database, userId);
  deleteSecretsOfUser(context.database, userId);
}

export function signOut({ database }: ServerContext, caller: { sessionId: string }): Promise<void> {
  return database.commit(() => signOutSession(database, caller.sessionId));
}

/** Ends both tokens of a phone that reports an empty queue. */
export function completeHandover({ database }: ServerContext, caller: PhoneCaller): Promise<void> {
  return database.commit(() => deleteSessionsUpTo(database, caller.sessionId));
}
