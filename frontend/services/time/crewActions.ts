import { getActiveRecords } from '../fieldContext';
import type { FieldServices } from '../fieldServices';
import { getMemberStates, type MemberState, type MemberStatus } from './crewStates';
import { findGeofenceRefusal, toProofFields, type SiteProof } from './punchActions';
import { buildPunches, storePunches, type PunchDraft, type PunchOutcome } from './recordPunches';

export const CREW_ACTIONS = ['In', 'Out', 'Break', 'Resume'] as const;
export type CrewAction = (typeof CREW_ACTIONS)[number];

export interface CrewPunchRequest {
  action: CrewAction;
  /** The lead's own order of the job. */
  workOrderId: string;
  /** May include the lead. */
  memberIds: readonly string[];
  /** Required for `In` and `Out`. */
  proof?: SiteProof;
}

const ALLOWED_STATUSES: Record<CrewAction, readonly MemberStatus[]> = {
  In: ['Unknown', 'Off', 'OnBreak', 'Elsewhere'],
  Out: ['Unknown', 'ClockedIn'],
  Break: ['Unknown', 'ClockedIn'],
  Resume: ['OnBreak'],
};

export function allowsAction({ status }: MemberState, action: CrewAction): boolean {
  return ALLOWED_STATUSES[action].includes(status);
}

function buildDrafts(
  { status, punch, workOrderId }: MemberState,
  { action, proof }: CrewPunchRequest,
  jobSiteId: string,
): PunchDraft[] {
  const knownPunch = status === 'Unknown' ? undefined : punch;
  const fields: Omit<PunchDraft, 'type'> = proof
    ? { ...toProofFields(proof), workOrderId }
    : { method: 'Manual', siteId: knownPunch?.siteId ?? jobSiteId, workOrderId };
  const inDraft: PunchDraft = { ...fields, type: 'In' };
  const outDraft: PunchDraft = { ...fields, type: 'Out', inPunchId: knownPunch?.id };
  switch (action) {
    case 'In':
      return status === 'Elsewhere' ? [outDraft, inDraft] : [inDraft];
    case 'Out':
      return [outDraft];
    case 'Break':
      return [{ ...outDraft, reason: 'Break' }];
    case 'Resume':
      return [{ ...inDraft, reason: 'Resume' }];
  }
}

/**
 * Stores a punch at one instant for each of `memberIds` whose status allows the action. The lead's
 * own is an ordinary punch. Rejects when the storage is full.
 */
export function punchCrew(
  services: FieldServices,
  request: CrewPunchRequest,
): Promise<PunchOutcome> {
  const { action, workOrderId, memberIds, proof } = request;
  return services.withPunchLock(async () => {
    const refusal = proof && findGeofenceRefusal(proof);
    if (refusal) return refusal;

    const records = getActiveRecords(services);
    const order = records.workOrders[workOrderId];
    if (!order) return { result: 'CrewChanged' };
    const members = getMemberStates(records, order, services.platform.clock.getTime()).filter(
      (member) => memberIds.includes(member.userId) && allowsAction(member, action),
    );
    const drafts = members.flatMap((member) =>
      buildDrafts(member, request, order.siteId).map((draft) =>
        member.userId === records.userId ? draft : { ...draft, memberId: member.userId },
      ),
    );
    const punches = buildPunches(services, drafts);
    const punch = punches.at(-1);
    if (!punch) return { result: 'CrewChanged' };

    await storePunches(services, punches);
    return {
      result: 'Recorded',
      punch: { ...punch, workOrderId },
      crew: { names: members.map(({ name }) => name), punches },
    };
  });
}
