import type { Session } from '../access/session';
import { createApiClient, type ApiClient } from '../api/client';
import { isRequestFailure } from '../api/requestFailure';
import type { FieldContext } from '../fieldContext';
import type { Queued } from '../store/records';

/** What one step of a run needs to exchange one user's data. */
export interface UserSync extends FieldContext, Session {
  api: ApiClient;
}

export type Verdict = Pick<Queued, 'syncState' | 'rejection'>;

export function createUserSync(context: FieldContext, session: Session): UserSync {
  return { ...context, ...session, api: createApiClient(context.platform, session.token) };
}

export function isPending(item: Queued | null | undefined): boolean {
  return item?.syncState === 'Pending';
}

/** Converts the refusal of one item into its verdict. Rethrows any other error, which ends the run. */
export function toRejectedVerdict(error: unknown): Verdict {
  if (!isRequestFailure(error, 'Refused')) throw error;
  const { code = null, fields } = error.details;
  return { syncState: 'Rejected', rejection: { code, fields } };
}
