import type { ListQuery, OfficeRejectedPunch, Page } from '@crewstamp/core/office';
import { findPunchSummary } from '../../data/time/punches';
import {
  findRejection,
  saveDismissal,
  selectRejectedPunchesPage,
} from '../../data/time/rejectedPunches';
import { recordAuditEvent } from '../audit';
import type { OfficeCaller } from '../callers';
import type { ServerContext } from '../context';
import { ApiError, requireRecord } from '../errors';
import { getPerson } from '../company/people';
import { acceptPunches } from './punchIntake';

export function listRejectedPunches(
  context: ServerContext,
  caller: OfficeCaller,
  query: ListQuery,
): Page<OfficeRejectedPunch> {
  return selectRejectedPunchesPage(context.database, caller.companyId, query);
}

/** Must be called inside a commit. */
export function acceptRejectedPunch(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): void {
  const { database } = context;
  const { punch, rejectReason } = requireRecord(findRejection(database, caller.companyId, id));
  if (rejectReason === 'Malformed')
    throw new ApiError('InvalidTransition', {
      message: 'A malformed punch cannot be reinstated.',
    });
  if (findPunchSummary(database, id)) throw new ApiError('Conflict');
  acceptPunches(context, [punch]);
  recordAuditEvent(context, caller, {
    subject: { type: 'Punch', id, name: getPerson(context, caller, punch.userId).displayName },
    action: 'Reinstated',
  });
}

/** The punch stays on record, and can still be reinstated. Must be called inside a commit. */
export function dismissRejectedPunch(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
  reason: string,
): void {
  const { punch } = requireRecord(findRejection(context.database, caller.companyId, id));
  saveDismissal(context.database, punch, reason);
  recordAuditEvent(context, caller, {
    subject: { type: 'Punch', id, name: getPerson(context, caller, punch.userId).displayName },
    action: 'Dismissed',
    after: { reason },
  });
}

export function reinstatePunch(
  context: ServerContext,
  caller: OfficeCaller,
  id: string,
): Promise<void> {
  return context.database.commit(() => acceptRejectedPunch(context, caller, id));
}
