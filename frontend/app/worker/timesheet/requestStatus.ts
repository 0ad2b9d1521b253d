import type { RequestView } from '../../../services/time/correctionRequests';

/** A request that the server refused is `Unsent` too, because the office has not declined it. */
export function getRequestStatus({
  syncState,
  status,
}: RequestView): RequestView['status'] | 'Unsent' {
  return syncState === 'Synced' ? status : 'Unsent';
}
