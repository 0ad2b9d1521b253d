import {
  addToInstant,
  DAY_MS,
  isScheduledWithin,
  type MemberPunch,
  type Punch,
  type PunchRejectReason,
  type TimeRange,
} from '@crewstamp/core';
import { listMemberPunches, wasAssignedAt, wasLeadAt } from '../../data/workOrders/crews';
import type { Database } from '../../data/database';
import { findWorkOrderBy } from '../../data/workOrders/workOrders';
import type { PhoneCaller } from '../callers';

/** A lead acts for the crew from a day before the job until a day after it. */
function getLeadWindow(at: string): TimeRange {
  return { from: addToInstant(at, -DAY_MS), to: addToInstant(at, DAY_MS) };
}

export function listCurrentMemberPunches(
  database: Database,
  leadId: string,
  now: string,
): MemberPunch[] {
  return listMemberPunches(database, leadId, getLeadWindow(now));
}

/** Judges by the time of the punch, because an offline lead cannot know of later changes to the job. */
export function findCrewRejectReason(
  database: Database,
  caller: PhoneCaller,
  member: { id: string; active: boolean },
  { workOrderId, at }: Punch,
): PunchRejectReason | null {
  const order = workOrderId && findWorkOrderBy(database, caller.companyId, 'id', workOrderId);
  if (!order) return 'UnknownWorkOrder';
  const isLead =
    isScheduledWithin(order, getLeadWindow(at)) &&
    wasLeadAt(database, { userId: caller.userId, jobId: order.jobId, at });
  if (!isLead) return 'NotCrewLead';
  const isMember =
    member.active && wasAssignedAt(database, { userId: member.id, workOrderId: order.id, at });
  return isMember ? null : 'NotOnCrew';
}
