import {
  compareStrings,
  isScheduledWithin,
  LONG_SHIFT_MS,
  MAX_BREAK_MS,
  MAX_ENTRY_DURATION_MS,
  type CrewMember,
  type MemberPunch,
  type WorkOrder,
} from '@crewstamp/core';
import type { UserRecords } from '../store/records';
import { createRecordsSelector, selectServerState } from '../store/selectors';
import { getLocalDay, selectClockState, selectEntries } from './entries';

/**
 * `Unknown` covers a member who has clocked in on a phone that is offline. `Elsewhere` is clocked in
 * to other work than the job.
 */
export type MemberStatus = 'Unknown' | 'ClockedIn' | 'Elsewhere' | 'OnBreak' | 'Off';

export interface MemberState extends CrewMember {
  status: MemberStatus;
  /** The punch that `status` follows from. */
  punch?: Pick<MemberPunch, 'id' | 'at' | 'siteId' | 'workOrderId'>;
}

/** The server's punches of the members that the user leads, and the queued ones, oldest first. */
const selectMemberPunches = createRecordsSelector(
  [selectServerState, (records) => records.punches],
  (serverState, queuedPunches): MemberPunch[] => {
    const localPunches = Object.values(queuedPunches).flatMap(({ punch, syncState }) =>
      punch.memberId && syncState !== 'Rejected' ? [{ ...punch, memberId: punch.memberId }] : [],
    );
    // The Out of a switch precedes its In.
    return [...(serverState?.memberPunches ?? []), ...localPunches].sort(
      (left, right) => compareStrings(left.at, right.at) || compareStrings(right.type, left.type),
    );
  },
);

function isOnJob(
  { workOrderId, siteId }: Pick<MemberPunch, 'workOrderId' | 'siteId'>,
  member: CrewMember,
  order: WorkOrder,
): boolean {
  return workOrderId === null ? siteId === order.siteId : workOrderId === member.workOrderId;
}

function getMemberStatus(punch: MemberPunch, isJobPunch: boolean, nowMs: number): MemberStatus {
  const ageMs = nowMs - Date.parse(punch.at);
  if (punch.reason === 'Break') return ageMs <= MAX_BREAK_MS ? 'OnBreak' : 'Unknown';
  if (punch.type === 'Out')
    return isJobPunch && punch.at >= getLocalDay(nowMs).from ? 'Off' : 'Unknown';
  if (isJobPunch) return ageMs <= MAX_ENTRY_DURATION_MS ? 'ClockedIn' : 'Unknown';
  // A switch to this job must not end an entry that may have been forgotten.
  return ageMs <= LONG_SHIFT_MS ? 'Elsewhere' : 'Unknown';
}

/** What this phone knows of the clock of each member of the crew of `order`. */
export function getMemberStates(
  records: UserRecords,
  order: WorkOrder,
  nowMs: number,
): MemberState[] {
  function getOwnState(member: CrewMember): MemberState {
    const state = selectClockState(records, nowMs);
    if (state.status === 'Off') return { ...member, status: 'Off' };
    const { entry } = state;
    if (state.status === 'OnBreak')
      return { ...member, status: 'OnBreak', punch: { ...entry, at: state.since } };
    const status = isOnJob(entry, member, order) ? 'ClockedIn' : 'Elsewhere';
    return { ...member, status, punch: { ...entry, at: entry.startAt } };
  }

  function getOtherState(member: CrewMember): MemberState {
    const punch = selectMemberPunches(records)
      .filter(({ memberId }) => memberId === member.userId)
      .at(-1);
    const status = punch ? getMemberStatus(punch, isOnJob(punch, member, order), nowMs) : 'Unknown';
    return { ...member, status, punch };
  }

  return (order.crew ?? []).map((member) =>
    member.userId === records.userId ? getOwnState(member) : getOtherState(member),
  );
}

/**
 * Finds the lead who may have clocked the user in without this phone knowing: that of a job today
 * since whose start the user has not clocked out.
 */
export function findActiveLead(records: UserRecords, nowMs: number): CrewMember | undefined {
  const today = getLocalDay(nowMs);
  const hasClockedOut = ({ startAt }: WorkOrder): boolean =>
    selectEntries(records).some(
      ({ endAt, outReason }) =>
        endAt !== null && outReason !== 'Break' && endAt > startAt && endAt > today.from,
    );
  return Object.values(records.workOrders)
    .filter((order) => order.crew && isScheduledWithin(order, today) && !hasClockedOut(order))
    .flatMap(({ crew = [] }) => crew)
    .find(({ isLead, userId }) => isLead && userId !== records.userId);
}
